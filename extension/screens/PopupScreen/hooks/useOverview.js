import { getUrlError, normalizePageTitle } from '@hopword/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { browser } from '../../../utils/browser.js';
import { sendMessage } from '../../../utils/sendMessage.js';

/** The active tab's `{ url, title }`, or null when a go link cannot point to it. */
async function getCurrentPage() {
  const [tab] = await browser.tabs.query({ active: true, currentWindow: true });
  if (!tab?.url || getUrlError(tab.url)) return null;
  return { url: tab.url, title: normalizePageTitle(tab.title ?? '') };
}

async function loadOverview() {
  const page = await getCurrentPage();
  return { ...(await sendMessage('getOverview', { pageUrl: page?.url })), page };
}

/** The cached overview at once, and again after the library has been refreshed from the server. */
export function useOverview() {
  const queryClient = useQueryClient();
  const { data: overview, error } = useQuery({
    queryKey: ['library', 'overview'],
    queryFn: loadOverview,
  });

  async function reloadLinks() {
    // Invalidation alone would let a first load that is still running deliver older links.
    await queryClient.cancelQueries({ queryKey: ['library'] });
    await queryClient.invalidateQueries({ queryKey: ['library'] });
  }

  const refresh = useQuery({
    queryKey: ['refresh'],
    queryFn: () =>
      sendMessage('refreshLibrary')
        .then(() => true)
        .finally(reloadLinks),
  });

  return {
    overview,
    error,
    reloadLinks,
    refreshError: refresh.error,
    retryRefresh: () => refresh.refetch(),
  };
}
