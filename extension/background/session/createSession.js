import { ACCOUNT_PREFIX, createApi, createLibrary, createVisitQueue } from '@hopword/client';
import { createCacheSync } from './createCacheSync.js';
import { createKeywordCache } from './createKeywordCache.js';
import { createResolver } from './createResolver.js';

/**
 * One user's access to one workspace. `connection` is `{ serverUrl, userId, workspaceId }`, with an
 * `accessToken` unless `httpAdapter` adds it. `onAccessLost()` reports a revoked token or an ended
 * membership. The optional `getInitialPage()` fills an empty library in place of its first request.
 */
export function createSession({
  connection,
  httpAdapter,
  storage,
  cacheStorage,
  getInitialPage,
  onAccessLost,
}) {
  const { serverUrl, userId, workspaceId, accessToken } = connection;
  const keyPrefix = `${ACCOUNT_PREFIX}${userId}/extension/${workspaceId}/`;
  const workspaceKey = `${keyPrefix}workspace`;
  let hasInitialPage = Boolean(getInitialPage);
  let library;
  let libraryLoaded;
  let isClosed = false;

  const reportAccessLost = () => isClosed || onAccessLost();
  const tokens = { accessToken };
  const serverApi = createApi({
    serverUrl,
    httpAdapter,
    tokens,
    onSessionExpired: reportAccessLost,
  });

  async function pullChanges(id, cursor) {
    if (hasInitialPage && cursor === undefined) {
      hasInitialPage = false;
      return getInitialPage();
    }
    try {
      const page = await serverApi.pullChanges(id, cursor);
      if (!isClosed) await cacheStorage.write({ [workspaceKey]: page.workspace });
      return page;
    } catch (error) {
      if (error.code === 'not_found') reportAccessLost();
      throw error;
    }
  }

  const api = { ...serverApi, pullChanges };
  const visitQueue = createVisitQueue({ api, storage, userId });
  const keywordCache = createKeywordCache({ storage: cacheStorage, keyPrefix });

  async function openLibrary() {
    if (!library) {
      library = createLibrary({ api, storage: cacheStorage, visitQueue, userId, workspaceId });
      if (isClosed) library.close();
      libraryLoaded = hasInitialPage ? library.pull() : library.cacheLoaded;
    }
    await libraryLoaded;
    return library;
  }

  const cacheSync = createCacheSync({ api, workspaceId, openLibrary, keywordCache });

  return {
    serverUrl,
    keywordCache,
    openLibrary,
    ...cacheSync,
    resolveGoPath: createResolver({ keywordCache, cacheSync }),
    flushVisits: visitQueue.flushVisits,
    isClosed: () => isClosed,

    /** Resolves to the Workspace of the last pull, or to null before the first. */
    async loadWorkspace() {
      const [workspace] = await cacheStorage.read([workspaceKey]);
      return workspace;
    },

    /** Goes straight to the queue, since a redirect must not wait for the library to load. */
    recordVisit(linkId) {
      const visitedAt = new Date().toISOString();
      return visitQueue.enqueueVisit({
        id: crypto.randomUUID(),
        linkId,
        visitedAt,
        source: 'browser',
      });
    },

    close() {
      isClosed = true;
      visitQueue.close();
      keywordCache.close();
      library?.close();
    },
  };
}
