// Address-bar suggestions open through this page, so it loads React only to show a notice.
import { getRequestedGoPath, getRequestUrl } from './utils/goRequests.js';
import { sendMessage } from './utils/sendMessage.js';

const PROGRESS_DELAY_MS = 400;

const goPath = getRequestedGoPath(getRequestUrl(location.href)) ?? '';

async function showRoute(route) {
  const { renderRedirectScreen } = await import('./screens/RedirectScreen/index.jsx');
  renderRedirectScreen({ goPath, route });
}

function isFirstLoad() {
  return performance.getEntriesByType('navigation')[0]?.type !== 'back_forward';
}

async function followRoute() {
  const progressTimer = setTimeout(showRoute, PROGRESS_DELAY_MS, { status: 'pending' });
  const route = await sendMessage('routeGoPath', { goPath }).catch((error) => ({
    status: 'failed',
    error,
  }));
  clearTimeout(progressTimer);

  // Replacing this page keeps it out of history, so Back returns to the page before the go link.
  if (route.status === 'redirect') return location.replace(route.url);
  await showRoute(route);
  if (route.status === 'unknown' && isFirstLoad()) location.assign(route.appUrl);
}

// A navigation from this page to another go link changes only the fragment.
addEventListener('hashchange', () => location.reload());
followRoute();
