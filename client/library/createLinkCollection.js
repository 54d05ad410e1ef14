import {
  addToKeywordIndex,
  compareKeywords,
  createKeywordIndex,
  createSearchIndex,
  insertSorted,
  removeFromKeywordIndex,
} from '@hopword/core';

// Above this many changes, sorting once is faster than inserting each link.
const MAX_INCREMENTAL_CHANGES = 500;

/**
 * The links that the user sees: the replica's `records` with optimistic changes applied. An update
 * returns a new array in keyword order, in which unchanged links keep their identity. `linksById`
 * is updated in place, because copying it would cost more than the update.
 */
export function createLinkCollection(records) {
  const linksById = new Map();
  const optimisticChanges = new Set();
  let sortedLinks = [];
  // Each index is built at its first use, and then kept up to date.
  let keywordIndex = null;
  let searchIndex = null;

  function computeLink(id) {
    let link = records.get(id);
    for (const changes of optimisticChanges) {
      if (changes.id === id) link = { ...link, ...changes };
    }
    // Partial changes to a record that no longer exists do not form a link.
    return link?.createdAt && !link.deletedAt ? link : undefined;
  }

  function replaceLink(id) {
    const oldLink = linksById.get(id);
    if (oldLink) {
      linksById.delete(id);
      sortedLinks.splice(sortedLinks.indexOf(oldLink), 1);
      if (keywordIndex) removeFromKeywordIndex(keywordIndex, oldLink);
    }
    const link = computeLink(id);
    if (link) {
      linksById.set(id, link);
      insertSorted(sortedLinks, link, compareKeywords);
      if (keywordIndex) addToKeywordIndex(keywordIndex, link);
    }
    searchIndex?.replaceLink(oldLink, link);
  }

  function rebuildLinks() {
    linksById.clear();
    keywordIndex = null;
    searchIndex = null;
    records.forEach((record, id) => {
      if (!record.deletedAt) linksById.set(id, record);
    });
    sortedLinks = Array.from(linksById.values()).sort(compareKeywords);
    for (const { id } of optimisticChanges) replaceLink(id);
    return sortedLinks;
  }

  function updateLinks(ids) {
    if (ids.length > MAX_INCREMENTAL_CHANGES) return rebuildLinks();
    if (ids.length > 0) sortedLinks = sortedLinks.slice();
    ids.forEach(replaceLink);
    return sortedLinks;
  }

  return {
    linksById,
    optimisticChanges,
    rebuildLinks,
    updateLinks,
    getKeywordIndex: () => (keywordIndex ??= createKeywordIndex(sortedLinks)),
    getSearchIndex(tags) {
      if (searchIndex?.tags !== tags) searchIndex = createSearchIndex({ links: sortedLinks, tags });
      return searchIndex;
    },
  };
}
