import pLimit from 'p-limit';
import { rethrowUnexpectedError } from '../errors.js';

/** Link writes. Each shows its result at once, and reverts and throws if the server refuses. */
export function createLinkMutations({ api, workspaceId, state, puller }) {
  const queuesByLink = new Map();

  /** Writes to one link reach the server in the order that the user made them. */
  function enqueueWrite(linkId, write) {
    if (!queuesByLink.has(linkId)) queuesByLink.set(linkId, pLimit(1));
    return queuesByLink.get(linkId)(write);
  }

  async function writeWithResponse(changes, write) {
    const removeOptimisticChanges = state.addOptimisticChanges(changes);
    try {
      const link = await enqueueWrite(changes.id, write);
      state.mergeRecord(link);
      return link;
    } finally {
      removeOptimisticChanges();
    }
  }

  /** For writes that only a pull can confirm: the optimistic state stays until one has. */
  async function writeUntilPulled(linkId, removeOptimisticState, write) {
    try {
      await enqueueWrite(linkId, write);
    } catch (error) {
      removeOptimisticState();
      throw error;
    }
    puller.runAfterNextPull(removeOptimisticState);
    puller.pull().catch(rethrowUnexpectedError);
  }

  return {
    /** `input.id` must stay the same across retries. */
    async createLink(input) {
      const link = await api.createLink({ ...input, workspaceId });
      state.mergeRecord(link);
      return link;
    },

    updateLink: (id, changes) =>
      writeWithResponse({ ...changes, id }, () => api.updateLink(id, changes)),

    deleteLink(id) {
      const removeChanges = state.addOptimisticChanges({ id, deletedAt: new Date().toISOString() });
      return writeUntilPulled(id, removeChanges, () => api.deleteLink(id));
    },

    restoreLink(link) {
      const removeChanges = state.addOptimisticChanges({ ...link, deletedAt: null });
      return writeUntilPulled(link.id, removeChanges, () => api.restoreLink(link.id));
    },

    setFavorite(linkId, isFavorite) {
      const removeFavorite = state.addOptimisticFavorite({ linkId, isFavorite });
      return writeUntilPulled(linkId, removeFavorite, () => api.setFavorite(linkId, isFavorite));
    },
  };
}
