import { Appearance } from 'react-native';

export const appearance = {
  /** Makes the keyboard, dialogs and system bars follow the scheme chosen in Settings. */
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
