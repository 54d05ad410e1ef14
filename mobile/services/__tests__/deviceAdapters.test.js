import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { addNetworkStateListener } from 'expo-network';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { browser } from '../browser';
import { deepLinks } from '../deepLinks';
import { haptics } from '../haptics';
import { network } from '../network';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  dismissBrowser: jest.fn(),
  openBrowserAsync: jest.fn(),
  getCustomTabsSupportingBrowsersAsync: async () => ({ browserPackages: [] }),
}));

describe('network', () => {
  const wifiState = { type: 'WIFI', isConnected: true, isInternetReachable: true };

  it.each([
    ['ignores a repeated state', {}, 1],
    ['reports another type', { type: 'CELLULAR' }, 2],
    ['reports a change of reachability', { isInternetReachable: false }, 2],
  ])('%s', (_title, changes, expectedCallCount) => {
    const onChange = jest.fn();
    network.subscribe(onChange);
    const [emitState] = addNetworkStateListener.mock.lastCall;

    emitState(wifiState);
    emitState({ ...wifiState, ...changes });

    expect(onChange).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('deepLinks', () => {
  const url = 'app://filter/recent';

  async function emitUrl() {
    const onUrl = jest.fn();
    deepLinks.subscribe(onUrl);
    const [, listener] = Linking.addEventListener.mock.lastCall;
    listener({ url });
    await jest.runAllTimersAsync();
    return onUrl;
  }

  it('delivers a URL only after the in-app browser has closed', async () => {
    let finishDismissal;
    WebBrowser.dismissBrowser.mockReturnValue(
      new Promise((resolve) => {
        finishDismissal = resolve;
      }),
    );

    const onUrl = await emitUrl();
    expect(onUrl).not.toHaveBeenCalled();
    finishDismissal();
    await jest.runAllTimersAsync();

    expect(onUrl).toHaveBeenCalledWith(url);
  });

  it('delivers a URL when no in-app browser is open', async () => {
    WebBrowser.dismissBrowser.mockRejectedValue({ code: 'ERR_WEB_BROWSER_NOT_OPEN' });

    expect(await emitUrl()).toHaveBeenCalledWith(url);
  });
});

describe('browser', () => {
  it('lowercases the scheme and nothing else', async () => {
    await browser.openInBrowser('HTTPS://Docs.example.test/A:B');

    expect(WebBrowser.openBrowserAsync.mock.lastCall[0]).toBe('https://Docs.example.test/A:B');
  });
});

describe('haptics', () => {
  it("uses the platform's own touch feedback", () => {
    const expectedFunction = Platform.select({
      ios: Haptics.impactAsync,
      android: Haptics.performAndroidHapticsAsync,
    });

    haptics.playImpact();

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  });
});
