import pLimit from 'p-limit';
import { getRequestedGoPath } from '../../utils/goRequests.js';

// How long after its redirect a navigation's content script may still claim it.
const CLAIM_TIMEOUT_MS = 3_000;

/**
 * Safari cannot hold a request, so the page for `go/wiki` loads while the keyword is resolved.
 * - When the target is known first, `tabs.update` cancels that page.
 * - When a search page starts first, its content script claims the target and replaces the page.
 * - A page that did commit may remain in history, so the next navigation to it is not redirected
 *   here: it may be Back. If it was typed again, the content script still claims it.
 *
 * Returns the content script's message handlers.
 */
export function interceptNavigations({ browser, router }) {
  const navigationsByTab = new Map();
  const getHistoryKey = ({ tabId, url }) => `committed/${tabId}/${url}`;
  // Each handler awaits storage, and must see the effects of the events before it.
  const runInOrder = pLimit(1);

  async function redirectTab(tabId, navigation) {
    const url = await navigation.targetUrl;
    const isPending = () => navigationsByTab.get(tabId) === navigation;
    if (!isPending()) return;
    setTimeout(() => isPending() && navigationsByTab.delete(tabId), CLAIM_TIMEOUT_MS);
    await browser.tabs.update(tabId, { url });
  }

  async function handleBeforeNavigate({ tabId, url }) {
    navigationsByTab.delete(tabId);
    if (getRequestedGoPath(url) === null) return;

    const historyKey = getHistoryKey({ tabId, url });
    if ((await browser.storage.session.get(historyKey))[historyKey]) {
      await browser.storage.session.remove(historyKey);
      return;
    }
    const navigation = { url, targetUrl: router.getTargetUrl(url) };
    navigationsByTab.set(tabId, navigation);
    redirectTab(tabId, navigation);
  }

  async function handleCommitted({ tabId, url }) {
    if (!findNavigation(tabId, url)) return;
    await browser.storage.session.set({ [getHistoryKey({ tabId, url })]: true });
  }

  /** Compares go paths, since an engine may redirect to another of its URLs. */
  function findNavigation(tabId, url) {
    const navigation = navigationsByTab.get(tabId);
    return navigation && getRequestedGoPath(navigation.url) === getRequestedGoPath(url)
      ? navigation
      : null;
  }

  function takeNavigation(tabId, url) {
    const navigation = findNavigation(tabId, url);
    navigationsByTab.delete(tabId);
    return navigation;
  }

  async function claimNavigation({ url }, sender) {
    const navigation = await runInOrder(takeNavigation, sender.tab.id, url);
    return navigation?.targetUrl ?? router.getTargetUrl(url);
  }

  const listenToTopFrame = (event, handler) =>
    event.addListener((details) => details.frameId === 0 && runInOrder(handler, details));
  listenToTopFrame(browser.webNavigation.onBeforeNavigate, handleBeforeNavigate);
  listenToTopFrame(browser.webNavigation.onCommitted, handleCommitted);

  return { claimNavigation };
}
