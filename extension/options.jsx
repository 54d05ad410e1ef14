import { renderScreen } from './components/renderScreen.jsx';
import { OptionsScreen } from './screens/OptionsScreen/index.jsx';

renderScreen(<OptionsScreen />);
