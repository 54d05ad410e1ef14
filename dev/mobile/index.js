import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import App from '../../mobile/App';
import { createPreviewServices } from './previewServices';
import './preview.css';

// The bottom sheet calls this, and react-native-web has it only under its former name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const services = createPreviewServices();

registerRootComponent(() => <App services={services} />);
