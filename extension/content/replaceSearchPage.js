import { getRequestedGoPath } from '../utils/goRequests.js';

/** Replaces a search for `go/...` with its target, which leaves no history entry for Back. */
export async function replaceSearchPage(window, sendMessage) {
  const url = window.location.href;
  const [navigation] = window.performance.getEntriesByType('navigation');
  if (getRequestedGoPath(url) === null || navigation?.type === 'back_forward') return;
  // The engine's scripts must not run, since they could observe the destination.
  window.stop();
  window.location.replace(await sendMessage('claimNavigation', { url }));
}
