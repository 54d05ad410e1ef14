import { renderScreen } from './components/renderScreen.jsx';
import { PopupScreen } from './screens/PopupScreen/index.jsx';

renderScreen(<PopupScreen />);
