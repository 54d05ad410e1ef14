import { findLinkByKeyword, resolveKeyword, searchLibrary } from '@hopword/core';
import { getLibraryPrefix } from '../storageKeys.js';
import { createLibraryState } from './createLibraryState.js';
import { createLinkMutations } from './createLinkMutations.js';
import { createPuller } from './createPuller.js';
import { createTagMutations } from './createTagMutations.js';
import { createUsage } from './createUsage.js';

/**
 * One user's copy of one workspace. It loads its cache at once and makes no request until asked.
 * Each library has its own store, so a response that arrives after `close()` affects nothing.
 *
 * Options: `api`, `storage`, `visitQueue`, `createId`, `userId`, `workspaceId`, and the optional
 * listeners `onWorkspaceReceived(workspace)` and `onMembershipLost()`.
 */
export function createLibrary({ storage, userId, ...options }) {
  const keyPrefix = getLibraryPrefix(userId, options.workspaceId);
  const state = createLibraryState({ storage, keyPrefix });
  const cacheLoaded = state.loadCache();
  const puller = createPuller({ ...options, state, cacheLoaded });
  const context = { ...options, state, puller };

  /** React passes the `links` and `tags` that it is rendering. */
  function searchLinks(query, { links, tags } = state.store.getState()) {
    const searchIndex = state.getSearchIndex(tags);
    return searchLibrary({ links, searchIndex, keywordIndex: state.getKeywordIndex() }, query);
  }

  return {
    workspaceId: options.workspaceId,
    store: state.store,
    cacheLoaded,
    pull: puller.pull,
    getCursor: () => state.replica.getPosition().cursor,
    mergeRecord: state.mergeRecord,
    close: state.close,
    resolveKeyword: (goPath) => resolveKeyword(state.getKeywordIndex(), goPath),
    findLinkByKeyword: (keyword) => findLinkByKeyword(state.getKeywordIndex(), keyword),
    searchLinks,
    ...createUsage(context),
    ...createLinkMutations(context),
    ...createTagMutations(context),
  };
}
