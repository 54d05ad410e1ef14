import { rethrowUnexpectedError } from '@hopword/client';
import { buildDeepLink } from '@hopword/core';
import { getRedirectPageUrl, getRequestedGoPath } from '../utils/goRequests.js';

const PHONE_SYSTEMS = ['android', 'ios'];

/** Decides where a request for a go link leads. */
export function createRouter({ browser, account }) {
  const signedOutRoute = { status: 'signed_out', signInMethod: account.signInMethod };

  async function getCreateRoute(session, keyword) {
    const workspace = await session.loadWorkspace();
    const query = new URLSearchParams({ keyword, ...(workspace && { workspace: workspace.slug }) });
    const dashboardUrl = `${session.serverUrl}/app/create?${query}`;
    // Safari on an iPad can report macOS, but it always comes with the app.
    const { os } = await browser.runtime.getPlatformInfo();
    const hasApp = account.signInMethod === 'app' || PHONE_SYSTEMS.includes(os);
    if (!hasApp) return { status: 'redirect', url: dashboardUrl };
    return {
      status: 'unknown',
      keyword,
      dashboardUrl,
      appUrl: buildDeepLink('create', { keyword }),
    };
  }

  async function findRoute(session, goPath) {
    const { status, link, destination, keyword } = await session.resolveGoPath(goPath);
    if (session.isClosed()) return signedOutRoute;
    if (status === 'unknown') return getCreateRoute(session, keyword);
    // A destination that is itself a search for a go link would be intercepted again.
    if (status === 'alias_loop' || getRequestedGoPath(destination) !== null) {
      const dashboardUrl = `${session.serverUrl}/app/?link=${link.id}`;
      return { status: 'alias_loop', keyword: link.keyword, dashboardUrl };
    }
    await session.recordVisit(link.id);
    return { status: 'redirect', url: destination };
  }

  /**
   * Resolves to `{ status: 'redirect', url }` and queues the visit, or to a route that the redirect
   * page explains: 'unknown', 'alias_loop' or 'signed_out'. Throws when a miss cannot be checked.
   */
  async function routeGoPath(goPath) {
    const session = await account.getSession();
    if (!session) return signedOutRoute;
    if (!goPath) return { status: 'redirect', url: `${session.serverUrl}/app/` };
    try {
      return await findRoute(session, goPath);
    } catch (error) {
      if (session.isClosed()) return signedOutRoute;
      throw error;
    }
  }

  /** Resolves to the URL that replaces `requestUrl`: its destination, or the redirect page. */
  async function getTargetUrl(requestUrl) {
    const route = await routeGoPath(getRequestedGoPath(requestUrl)).catch(rethrowUnexpectedError);
    return route?.url ?? getRedirectPageUrl(browser, requestUrl);
  }

  return { routeGoPath, getTargetUrl };
}
