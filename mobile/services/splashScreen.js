import * as SplashScreen from 'expo-splash-screen';

/** Keeps the splash screen up until `hide()`. */
export function createSplashScreen() {
  SplashScreen.preventAutoHideAsync();
  return { hide: SplashScreen.hide };
}
