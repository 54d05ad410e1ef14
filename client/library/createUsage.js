import { MAX_RECENT_VISITS } from '@hopword/core';

/** Keeps the newest entry of each link, newest first. On equal times, the earlier entry wins. */
function mergeRecentVisits(visits) {
  const visitsByLink = new Map();
  for (const visit of visits) {
    const known = visitsByLink.get(visit.linkId);
    if (!known || visit.lastVisitedAt > known.lastVisitedAt) visitsByLink.set(visit.linkId, visit);
  }
  return [...visitsByLink.values()]
    .sort((first, second) => Date.parse(second.lastVisitedAt) - Date.parse(first.lastVisitedAt))
    .slice(0, MAX_RECENT_VISITS);
}

/** Use counts and the user's recent visits, which no revision or event covers. */
export function createUsage({ api, workspaceId, state, visitQueue, createId }) {
  const { replica, store } = state;

  function commitUsage(useCounts, metadataChanges) {
    const changedIds = Object.keys(useCounts).filter((id) =>
      replica.raiseUseCount(id, useCounts[id]),
    );
    return state.commitChanges(changedIds, metadataChanges);
  }

  function addRecentVisits(newVisits) {
    const { recentVisits, linksById } = store.getState();
    const currentVisits = recentVisits.filter((visit) => linksById.has(visit.linkId));
    return mergeRecentVisits([...newVisits, ...currentVisits]);
  }

  return {
    /** Updates the local figures at once, and resolves when the visit is stored for sending. */
    recordVisit(linkId, source) {
      const visitedAt = new Date().toISOString();
      const previousVisit = store.getState().recentVisits.find((visit) => visit.linkId === linkId);
      const visitCount = (previousVisit?.visitCount ?? 0) + 1;
      const visitStored = visitQueue.enqueueVisit({ id: createId(), linkId, visitedAt, source });
      commitUsage(
        { [linkId]: (replica.records.get(linkId)?.useCount ?? 0) + 1 },
        { recentVisits: addRecentVisits([{ linkId, lastVisitedAt: visitedAt, visitCount }]) },
      );
      return visitStored;
    },

    async refreshUsage() {
      await visitQueue.flushVisits();
      const [{ recentVisits }, { useCounts, cursor }] = await Promise.all([
        api.listRecentVisits(workspaceId),
        api.getUseCounts(workspaceId, state.getMetadata().useCountCursor),
      ]);
      await commitUsage(useCounts, {
        recentVisits: addRecentVisits(recentVisits),
        useCountCursor: cursor,
      });
    },

    /** Fetches one link with its current use count. */
    async reloadLink(linkId) {
      const link = await api.getLink(linkId);
      state.mergeRecord(link);
      commitUsage({ [linkId]: link.useCount });
      return link;
    },
  };
}
