import pLimit from 'p-limit';

/**
 * Wraps `task` so that runs never overlap, and calls made during a run share one later run.
 * The returned promise always belongs to a run that starts after the call.
 */
export function createCoalescedTask(task) {
  const runExclusively = pLimit(1);
  let queuedRun = null;
  return () => {
    queuedRun ??= runExclusively(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
