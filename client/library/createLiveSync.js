import { rethrowUnexpectedError } from '../errors.js';
import { createEventSocket } from './createEventSocket.js';

const POLL_INTERVAL_MS = 5_000;

/** Keeps a library current: by socket, and by polling while the socket or the server is down. */
export function createLiveSync({ library, api, visitQueue, createSocket, isOffline }) {
  let pollTimer = null;
  let hasFailed = false;
  let needsUsage = true;

  async function synchronize() {
    try {
      await library.pull();
      if (needsUsage) await library.refreshUsage();
      hasFailed = false;
      needsUsage = false;
    } catch (error) {
      rethrowUnexpectedError(error);
      hasFailed = true;
    }
  }

  function handleEvent(event) {
    if (event.type === 'link.updated' || event.type === 'link.deleted') {
      library.mergeRecord(event.link);
    } else {
      synchronize();
    }
  }

  const socket = createEventSocket({
    api,
    workspaceId: library.workspaceId,
    createSocket,
    onEvent: handleEvent,
    // The pull refreshes an expired token, or reports the ended session or membership.
    onAccessLost: synchronize,
  });

  function pollIfNeeded() {
    if (!socket.isReady() || hasFailed || isOffline()) synchronize();
    visitQueue.flushVisits();
  }

  function refresh() {
    needsUsage = true;
    return synchronize();
  }

  function stop() {
    clearInterval(pollTimer);
    socket.disconnect();
  }

  function start() {
    stop();
    socket.connect();
    pollTimer = setInterval(pollIfNeeded, POLL_INTERVAL_MS);
    return refresh();
  }

  return { start, stop, refresh };
}
