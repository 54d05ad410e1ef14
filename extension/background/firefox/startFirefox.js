import { getRequestedGoPath } from '../../utils/goRequests.js';
import { listenToOmnibox } from '../listenToOmnibox.js';
import { startWithStoredAccount } from '../startWithStoredAccount.js';

export function startFirefox({ browser, ...services }) {
  const { account, router } = startWithStoredAccount({
    browser,
    browserName: 'Firefox',
    ...services,
  });
  // Firefox for Android has no omnibox API.
  if (browser.omnibox) listenToOmnibox({ browser, account });

  // Firefox holds the request until this resolves, so it reaches neither the network nor history.
  async function redirectRequest({ url }) {
    return getRequestedGoPath(url) === null ? {} : { redirectUrl: await router.getTargetUrl(url) };
  }

  const filter = { urls: browser.runtime.getManifest().host_permissions, types: ['main_frame'] };
  browser.webRequest.onBeforeRequest.addListener(redirectRequest, filter, ['blocking']);
  browser.runtime.onInstalled.addListener(({ reason }) => {
    if (reason === 'install') browser.runtime.openOptionsPage();
  });
}
