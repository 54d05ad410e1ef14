import { randomUUID } from 'node:crypto';
import { createMemoryStorage, createMemoryTokenStorage } from '../../test/fakeApi';
import { createFakePlatformServices } from './createFakePlatformServices';

export const SERVER_URL = 'https://go.example.test';

/** A service's `subscribe`, with the `listeners` through which a test emits system events. */
function createEventSource() {
  const listeners = new Set();
  return {
    listeners,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** One phone's services, connected to the fake API `server`. */
export function createFakeServices(server) {
  return {
    appVersion: '1.0.0',
    defaultServerUrl: SERVER_URL,
    deviceName: 'Test phone',
    httpAdapter: server.httpAdapter,
    createSocket: server.createSocket,
    createId: () => randomUUID(),
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    appearance: { setColorScheme: jest.fn() },
    backButton: { ...createEventSource(), exitApp: jest.fn() },
    browser: { openUniversalLink: jest.fn(async () => {}), openInBrowser: jest.fn(async () => {}) },
    clipboard: { copyText: jest.fn(async () => {}) },
    deepLinks: { ...createEventSource(), getInitialUrl: jest.fn(async () => null) },
    dialogs: { requestConfirmation: jest.fn(async () => true) },
    haptics: { playImpact: jest.fn() },
    lifecycle: createEventSource(),
    network: createEventSource(),
    sharing: { shareText: jest.fn(async () => {}) },
    singleSignOn: {
      getRedirectUri: () => 'com.hopword.app://sso',
      createPkcePair: async () => ({ codeVerifier: 'verifier', codeChallenge: 'challenge' }),
      openAuthSession: jest.fn(async () => null),
    },
    splashScreen: { hide: jest.fn() },
    ...createFakePlatformServices(),
  };
}
