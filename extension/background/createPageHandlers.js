import { rethrowUnexpectedError } from '@hopword/client';
import { AppError, canCreateLink, filterLinks, findLinksByUrl } from '@hopword/core';
import { searchLinks } from './searchLinks.js';

const MAX_LISTED_LINKS = 30;
const MAX_POPUP_SUGGESTIONS = 5;
const SUGGESTION_FILTER_IDS = ['recent', 'favorites', 'top'];

/** The first filter that has links other than `pageLinks`, or null. */
function findSuggestions(libraryState, pageLinks) {
  for (const filterId of SUGGESTION_FILTER_IDS) {
    const links = filterLinks(filterId, libraryState).filter((link) => !pageLinks.includes(link));
    if (links.length > 0) return { filterId, links: links.slice(0, MAX_POPUP_SUGGESTIONS) };
  }
  return null;
}

/** The messages of the popup and the redirect page, in every browser. */
export function createPageHandlers({ account, router }) {
  async function requireSession() {
    const session = await account.getSession();
    if (!session) throw new AppError('invalid_token', 'The extension has no session');
    return session;
  }

  return {
    routeGoPath: ({ goPath }) => router.routeGoPath(goPath),
    getTargetUrl: ({ goPath }) => router.getTargetUrl(`http://go/${goPath}`),

    /** What the popup shows for `pageUrl`, from the cache alone. */
    async getOverview({ pageUrl }) {
      const { signInMethod } = account;
      const session = await account.getSession();
      if (!session) return { isSignedIn: false, signInMethod };
      const libraryState = (await session.openLibrary()).store.getState();
      const workspace = await session.loadWorkspace();
      const pageLinks = pageUrl ? findLinksByUrl(libraryState.links, pageUrl) : [];
      return {
        isSignedIn: true,
        signInMethod,
        serverUrl: session.serverUrl,
        workspaceName: workspace?.name,
        canCreate: !workspace || canCreateLink({ workspace, membership: { role: workspace.role } }),
        isLoaded: libraryState.status === 'ready',
        linkCount: libraryState.links.length,
        pageLinks: pageLinks.slice(0, MAX_LISTED_LINKS),
        suggestions: findSuggestions(libraryState, pageLinks.slice(0, MAX_LISTED_LINKS)),
      };
    },

    async refreshLibrary() {
      const library = await (await account.getSession())?.pullLibrary();
      await library?.refreshUsage();
    },

    searchLinks: async ({ query }) => searchLinks(await requireSession(), query, MAX_LISTED_LINKS),

    async createLink(input) {
      const session = await requireSession();
      const library = await session.openLibrary();
      const link = await library.createLink(input);
      // Until the keyword cache has the link, a shorter keyword could still match its path.
      await session.pullLibrary().catch(rethrowUnexpectedError);
      return link;
    },
  };
}
