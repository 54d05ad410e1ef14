import { createCoalescedTask } from '../utils/createCoalescedTask.js';
import { pullChanges } from './pullChanges.js';

/** Runs pulls one at a time, after `cacheLoaded`, and commits their results to `state`. */
export function createPuller({ api, workspaceId, state, cacheLoaded, ...listeners }) {
  const pullCallbacks = new Set();

  const pull = createCoalescedTask(async () => {
    await cacheLoaded;
    const callbacks = [...pullCallbacks];
    const startCursor = state.replica.getPosition().cursor;
    let cacheSaved;

    function commitPull({ changedIds, isFullReload, lists, workspace }) {
      if (isFullReload) {
        cacheSaved = state.commitReload({ ...lists, useCountCursor: undefined });
      } else if (state.replica.getPosition().cursor !== startCursor) {
        cacheSaved = state.commitChanges(changedIds, lists);
      }
      listeners.onWorkspaceReceived?.(workspace);
      for (const callback of callbacks) {
        pullCallbacks.delete(callback);
        callback();
      }
    }

    try {
      await pullChanges({ api, workspaceId, replica: state.replica, onApplied: commitPull });
    } catch (error) {
      if (state.store.getState().status === 'loading') state.store.setState({ status: 'failed' });
      if (error.code === 'not_found') listeners.onMembershipLost?.();
      throw error;
    }
    await cacheSaved;
  });

  return {
    pull,
    /** Calls `callback` after the first successful pull that starts from now on. */
    runAfterNextPull: (callback) => pullCallbacks.add(callback),
  };
}
