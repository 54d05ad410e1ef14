import { setTimeout as delay } from 'node:timers/promises';
import { readRevisionState } from '../services/revisions.js';
import { readChanges, readSessionMemberships } from './readChanges.js';
import { closeSocket, sendEvent } from './sockets.js';

const RETRY_DELAY_MS = 1_000;

function isAdmitted(subscriber) {
  return Boolean(subscriber.membershipId);
}

/**
 * Sends one workspace's changes to this process's sockets. Admitting a socket and delivering events
 * are steps of one serial loop, so no change or removal falls between the two.
 */
export function createWorkspaceFeed({ db, logger, workspaceId, onEmpty }) {
  // Each is `{ socket, sessionId, membershipId }`; `membershipId` is null until it is admitted.
  const subscribers = new Set();
  let deliveredState = null;
  let isRefreshing = false;
  let isRefreshRequested = false;
  let isAccessCheckRequested = false;

  function listSockets(predicate) {
    return [...subscribers].filter(predicate).map(({ socket }) => socket);
  }

  /** Closes the sockets whose session or membership ended, and admits the other new ones. */
  async function checkAccess(candidates) {
    const sessionIds = candidates.map(({ sessionId }) => sessionId);
    const membershipIds = await readSessionMemberships(db, workspaceId, sessionIds);
    for (const subscriber of candidates) {
      const { socket, sessionId } = subscriber;
      const membershipId = membershipIds.get(sessionId);
      if (!membershipIds.has(sessionId)) closeSocket(socket, 'invalid_token');
      else if (!membershipId) closeSocket(socket, 'not_found');
      else if (!isAdmitted(subscriber)) sendEvent([socket], { type: 'ready' });
      subscriber.membershipId = membershipId;
    }
  }

  function deliverChanges({ events, changedMemberships }) {
    // Memberships come first, so that a removed member receives nothing that followed the removal.
    for (const { id, isActive, hasNewRole, hasNewFavorites } of changedMemberships) {
      const sockets = listSockets(({ membershipId }) => membershipId === id);
      if (!isActive) {
        for (const socket of sockets) closeSocket(socket, 'not_found');
        continue;
      }
      if (hasNewRole) sendEvent(sockets, { type: 'workspace.changed' });
      if (hasNewFavorites) sendEvent(sockets, { type: 'favorite.changed' });
    }
    const admittedSockets = listSockets(isAdmitted);
    for (const event of events) sendEvent(admittedSockets, event);
  }

  async function refreshOnce({ checksAccess }) {
    const state = await readRevisionState(db, workspaceId, deliveredState);
    if (!state) {
      for (const { socket } of subscribers) closeSocket(socket, 'not_found');
      return;
    }
    if (checksAccess || state.hasDiverged) await checkAccess([...subscribers].filter(isAdmitted));
    deliverChanges(await readChanges(db, workspaceId, { since: deliveredState, state }));
    deliveredState = state;
    await checkAccess([...subscribers].filter((subscriber) => !isAdmitted(subscriber)));
  }

  /** Delivers what changed. Calls during a refresh share one further refresh. It never rejects. */
  async function requestRefresh() {
    isRefreshRequested = true;
    if (isRefreshing) return;
    isRefreshing = true;
    while (isRefreshRequested && subscribers.size > 0) {
      const checksAccess = isAccessCheckRequested;
      isRefreshRequested = false;
      isAccessCheckRequested = false;
      try {
        await refreshOnce({ checksAccess });
      } catch (error) {
        logger.warn({ error, workspaceId }, 'Reading the changes for sockets failed');
        isRefreshRequested = true;
        isAccessCheckRequested = true;
        await delay(RETRY_DELAY_MS, undefined, { ref: false });
      }
    }
    isRefreshing = false;
  }

  return {
    requestRefresh,

    /** A refresh that also rechecks every session and membership. */
    requestFullRefresh() {
      isAccessCheckRequested = true;
      requestRefresh();
    },

    addSubscriber({ socket, sessionId }) {
      const subscriber = { socket, sessionId, membershipId: null };
      subscribers.add(subscriber);
      socket.once('close', () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) onEmpty();
      });
      requestRefresh();
    },

    closeSession(endedSessionId) {
      for (const { socket, sessionId } of subscribers) {
        if (sessionId === endedSessionId) closeSocket(socket, 'invalid_token');
      }
    },
  };
}
