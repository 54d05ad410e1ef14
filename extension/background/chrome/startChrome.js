import escapeHtml from 'escape-html';
import { getSearchUrlPattern, INTERCEPT_PATH, SEARCH_ENGINES } from '../../utils/goRequests.js';
import { listenToOmnibox } from '../listenToOmnibox.js';
import { startWithStoredAccount } from '../startWithStoredAccount.js';

/** The rules are dynamic because they contain the extension's id, which the build cannot know. */
async function installRedirectRules(browser) {
  const conditions = [
    { regexFilter: '^https?://go/.*' },
    ...SEARCH_ENGINES.map((engine) => ({
      regexFilter: getSearchUrlPattern(engine),
      requestDomains: engine.hosts.map((host) => host.replace('*.', '')),
    })),
  ];
  const redirect = { regexSubstitution: `${browser.runtime.getURL(INTERCEPT_PATH)}\\0` };
  const oldRules = await browser.declarativeNetRequest.getDynamicRules();
  await browser.declarativeNetRequest.updateDynamicRules({
    removeRuleIds: oldRules.map((rule) => rule.id),
    addRules: conditions.map((condition, index) => ({
      id: index + 1,
      action: { type: 'redirect', redirect },
      condition: { ...condition, resourceTypes: ['main_frame'], isUrlFilterCaseSensitive: false },
    })),
  });
}

/** Chrome searches for `go/wiki` until its history has a visit to the host `go`. */
async function visitGoHost({ tabs }) {
  const { id } = await tabs.create({ url: 'https://go/', active: false });
  await new Promise((resolve) => {
    tabs.onUpdated.addListener(function handleUpdate(tabId, { status }) {
      if (tabId !== id || status !== 'complete') return;
      tabs.onUpdated.removeListener(handleUpdate);
      resolve();
    });
  });
  await tabs.remove(id);
}

/** Answers the rules' target with an HTTP redirect, which loads no page and adds no history entry. */
function serveInterceptedRequests({ browser, serviceWorker, router }) {
  const urlPrefix = browser.runtime.getURL(INTERCEPT_PATH);
  serviceWorker.addEventListener('fetch', (event) => {
    const { url, destination } = event.request;
    // A site could otherwise use a frame to observe where a keyword leads.
    if (!url.startsWith(urlPrefix) || destination !== 'document') return;
    event.respondWith(router.getTargetUrl(url.slice(urlPrefix.length)).then(Response.redirect));
  });
}

export function startChrome({ browser, serviceWorker, ...services }) {
  const { account, router } = startWithStoredAccount({
    browser,
    browserName: 'Chrome',
    ...services,
  });
  serveInterceptedRequests({ browser, serviceWorker, router });
  // Chrome parses a suggestion's description as XML.
  listenToOmnibox({ browser, account, escapeDescription: escapeHtml });

  browser.runtime.onInstalled.addListener(async ({ reason }) => {
    if (browser.extension.inIncognitoContext) return;
    await installRedirectRules(browser);
    if (reason !== 'install') return;
    await visitGoHost(browser);
    await browser.runtime.openOptionsPage();
  });
}
