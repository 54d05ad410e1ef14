import { rethrowUnexpectedError } from './errors.js';
import { getVisitPrefix } from './storageKeys.js';
import { createCoalescedTask } from './utils/createCoalescedTask.js';

const PERMANENT_REFUSAL_CODES = ['validation_failed', 'permission_denied', 'not_found'];

/**
 * Keeps one user's visits until the server has them. Each visit has its own storage key, so that
 * browser tabs which share the storage cannot overwrite each other's.
 */
export function createVisitQueue({ api, storage, userId }) {
  const keyPrefix = getVisitPrefix(userId);
  const pendingVisits = new Map();
  let isClosed = false;

  const loadedVisits = storage.readByPrefix(keyPrefix).then((visits) => {
    for (const visit of visits) if (visit) pendingVisits.set(visit.id, visit);
  });

  /** Resolves to false when the visit must be sent again later. */
  async function sendVisit({ linkId, ...body }) {
    try {
      await api.recordVisit(linkId, body);
      return true;
    } catch (error) {
      rethrowUnexpectedError(error);
      return PERMANENT_REFUSAL_CODES.includes(error.code);
    }
  }

  const flushVisits = createCoalescedTask(async () => {
    await loadedVisits;
    for (const visit of pendingVisits.values()) {
      if (isClosed || !(await sendVisit(visit))) return;
      pendingVisits.delete(visit.id);
      await storage.remove([keyPrefix + visit.id]);
    }
  });

  return {
    flushVisits,
    /** Resolves once the visit is stored; sending continues in the background. */
    async enqueueVisit(visit) {
      if (isClosed) return;
      pendingVisits.set(visit.id, visit);
      await storage.write({ [keyPrefix + visit.id]: visit });
      flushVisits();
    },
    close() {
      isClosed = true;
    },
  };
}
