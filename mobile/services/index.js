import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { appearance } from './appearance';
import { backButton } from './backButton';
import { browser } from './browser';
import { deepLinks } from './deepLinks';
import { dialogs } from './dialogs';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { network } from './network';
import { createPlatformServices } from './platformServices';
import { sharing } from './sharing';
import { singleSignOn } from './singleSignOn';
import { createSplashScreen } from './splashScreen';
import { tokenStorage } from './tokenStorage';

export function createServices() {
  return {
    appVersion: Constants.expoConfig.version,
    defaultServerUrl: Constants.expoConfig.extra.serverUrl,
    deviceName: Constants.deviceName ?? Platform.select({ ios: 'iPhone', android: 'Android' }),
    httpAdapter: 'xhr',
    createSocket: (url) => new WebSocket(url),
    createId: randomUUID,
    storage: AsyncStorage,
    tokenStorage,
    appearance,
    backButton,
    browser,
    clipboard: { copyText: Clipboard.setStringAsync },
    deepLinks,
    dialogs,
    haptics,
    lifecycle,
    network,
    sharing,
    singleSignOn,
    splashScreen: createSplashScreen(),
    ...createPlatformServices(),
  };
}
