import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import App from '../../mobile/App';
import { createPreviewServices } from './previewServices';
import './preview.css';

const services = createPreviewServices();

registerRootComponent(() => <App services={services} />);
