import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';
import { createPreviewPlatformServices } from './previewPlatformServices';
import { singleSignOn } from './previewSingleSignOn';

const TOKENS_KEY = 'previewTokens';

const doNothing = () => {};

function addListener(target, eventName, listener) {
  target.addEventListener(eventName, listener);
  return () => target.removeEventListener(eventName, listener);
}

// The address `/#app://filter/favorites` stands in for that deep link.
const getDeepLinkUrl = () => location.hash.slice(1) || null;

/** Browser stand-ins for the phone's services. */
export function createPreviewServices() {
  return {
    appVersion: 'preview',
    defaultServerUrl: location.origin,
    deviceName: 'Phone preview',
    httpAdapter: 'xhr',
    createSocket: (url) => new WebSocket(url),
    createId: () => createUuid(),
    storage: AsyncStorage,
    tokenStorage: {
      loadTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
      saveTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
      clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
    },
    appearance: { setColorScheme: doNothing },
    backButton: {
      subscribe: (onPress) =>
        addListener(window, 'keydown', ({ key }) => key === 'Escape' && onPress()),
      exitApp: doNothing,
    },
    browser: {
      openUniversalLink: async (url) => window.open(url, '_blank', 'noreferrer'),
      openInBrowser: async (url) => window.open(url, '_blank', 'noreferrer'),
    },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    deepLinks: {
      getInitialUrl: async () => getDeepLinkUrl(),
      subscribe: (onUrl) => addListener(window, 'hashchange', () => onUrl(getDeepLinkUrl())),
    },
    dialogs: {
      requestConfirmation: async ({ title, message = '' }) =>
        window.confirm(`${title}\n${message}`),
    },
    haptics: { playImpact: doNothing },
    lifecycle: {
      subscribe: ({ onForeground, onBackground }) =>
        addListener(document, 'visibilitychange', () =>
          (document.hidden ? onBackground : onForeground)?.(),
        ),
    },
    network: {
      subscribe(onChange) {
        const removers = ['online', 'offline'].map((name) => addListener(window, name, onChange));
        return () => removers.forEach((removeListener) => removeListener());
      },
    },
    sharing: { shareText: async ({ message }) => window.prompt('Share', message) },
    singleSignOn,
    splashScreen: { hide: doNothing },
    ...createPreviewPlatformServices(),
  };
}
