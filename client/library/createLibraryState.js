import { compareNames } from '@hopword/core';
import { createStore } from 'zustand/vanilla';
import { createLibraryCache } from './createLibraryCache.js';
import { createLinkCollection } from './createLinkCollection.js';
import { createReplica } from './createReplica.js';

/** `status` is 'loading' until the cache or a pull has filled the store, then 'ready'; or 'failed'. */
export function createLibraryStore(linksById = new Map()) {
  return createStore(() => ({
    status: 'loading',
    links: [],
    linksById,
    tags: [],
    classifications: [],
    favoriteIds: new Set(),
    recentVisits: [],
  }));
}

/** Keeps one workspace's replica, cache and zustand store consistent with each other. */
export function createLibraryState({ storage, keyPrefix }) {
  const replica = createReplica();
  const collection = createLinkCollection(replica.records);
  const store = createLibraryStore(collection.linksById);
  const optimisticFavorites = new Set();
  let metadata = { tags: [], classifications: [], favoriteLinkIds: [], recentVisits: [] };
  const getMetadata = () => metadata;
  const cache = createLibraryCache({ storage, keyPrefix, replica, getMetadata });

  function computeFavoriteIds() {
    const favoriteIds = new Set(metadata.favoriteLinkIds);
    for (const { linkId, isFavorite } of optimisticFavorites) {
      if (isFavorite) favoriteIds.add(linkId);
      else favoriteIds.delete(linkId);
    }
    return favoriteIds;
  }

  function publishState(links, metadataChanges) {
    metadata = { ...metadata, ...metadataChanges };
    const { tags, classifications, favoriteLinkIds, recentVisits } = metadataChanges;
    store.setState({
      links,
      ...(replica.getPosition().cursor && { status: 'ready' }),
      ...(tags && { tags: [...tags].sort(compareNames) }),
      ...(classifications && { classifications: [...classifications].sort(compareNames) }),
      ...(favoriteLinkIds && { favoriteIds: computeFavoriteIds() }),
      ...(recentVisits && { recentVisits }),
    });
  }

  /** Adds `entry` to `entries` and returns the function that removes it; both call `publish`. */
  function addOptimisticEntry(entries, entry, publish) {
    entries.add(entry);
    publish();
    return () => {
      entries.delete(entry);
      publish();
    };
  }

  /** Publishes and stores the replica's records with `changedIds`. Resolves once they are stored. */
  function commitChanges(changedIds, metadataChanges = {}) {
    publishState(collection.updateLinks(changedIds), metadataChanges);
    return cache.saveChanges(changedIds);
  }

  return {
    store,
    replica,
    getMetadata,
    getKeywordIndex: collection.getKeywordIndex,
    getSearchIndex: collection.getSearchIndex,
    commitChanges,
    close: cache.close,

    async loadCache() {
      const snapshot = await cache.loadSnapshot();
      if (!snapshot) return;
      const earlierRecords = replica.getUnconfirmedRecords();
      replica.replaceRecords(snapshot.records, snapshot.position);
      earlierRecords.forEach(replica.mergeRecord);
      publishState(collection.rebuildLinks(), snapshot.metadata);
    },

    commitReload(metadataChanges) {
      publishState(collection.rebuildLinks(), metadataChanges);
      return cache.saveAll();
    },

    mergeRecord(record) {
      if (replica.mergeRecord(record)) commitChanges([record.id]);
    },

    addOptimisticChanges: (changes) =>
      addOptimisticEntry(collection.optimisticChanges, changes, () =>
        store.setState({ links: collection.updateLinks([changes.id]) }),
      ),

    addOptimisticFavorite: (favorite) =>
      addOptimisticEntry(optimisticFavorites, favorite, () =>
        store.setState({ favoriteIds: computeFavoriteIds() }),
      ),
  };
}
