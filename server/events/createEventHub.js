import { idField, splitOnce } from '@hopword/core';
import { WebSocketServer } from 'ws';
import { hasTrustedOrigin, readCredentials } from '../middleware/authentication.js';
import { findCaller } from '../services/authentication.js';
import { REVISION_CHANNEL } from '../services/revisions.js';
import { SESSION_ENDED_CHANNEL } from '../services/sessions.js';
import { createWorkspaceFeed } from './createWorkspaceFeed.js';
import { handleSocketMessages } from './handleSocketMessages.js';
import { closeSocket } from './sockets.js';
import { startNotificationListener } from './startNotificationListener.js';

const EVENTS_PATH = /^\/workspaces\/([^/?]+)\/events(?:\?|$)/;
const MAX_MESSAGE_BYTES = 4 * 1024;
// How long a client has to acknowledge a close before its connection is destroyed.
const CLOSE_TIMEOUT_MS = 2_000;

/** Serves `/workspaces/:id/events`. PostgreSQL's NOTIFY reports every process's writes. */
export function createEventHub({
  db,
  settings,
  logger,
  authTimeoutMs = 10_000,
  heartbeatIntervalMs = 30_000,
  probeIntervalMs = 5_000,
}) {
  const socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_MESSAGE_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
  });
  socketServer.shouldHandle = (request) => EVENTS_PATH.test(request.url);
  const feedsByWorkspaceId = new Map();
  const socketsAwaitingPong = new WeakSet();
  let heartbeatTimer;
  let stopListener;

  function getOrCreateFeed(workspaceId) {
    if (!feedsByWorkspaceId.has(workspaceId)) {
      const onEmpty = () => feedsByWorkspaceId.delete(workspaceId);
      feedsByWorkspaceId.set(
        workspaceId,
        createWorkspaceFeed({ db, logger, workspaceId, onEmpty }),
      );
    }
    return feedsByWorkspaceId.get(workspaceId);
  }

  function readHeaderToken(request) {
    const credentials = readCredentials(request);
    if (credentials?.isCookie && !hasTrustedOrigin(request, settings)) return undefined;
    return credentials?.token;
  }

  async function subscribeSocket(socket, { token, workspaceId }) {
    try {
      const caller = token && (await findCaller(db, token));
      if (socket.readyState !== socket.OPEN) return;
      if (!caller) closeSocket(socket, 'invalid_token');
      else if (!workspaceId) closeSocket(socket, 'not_found');
      else getOrCreateFeed(workspaceId).addSubscriber({ socket, sessionId: caller.sessionId });
    } catch (error) {
      logger.warn({ error }, 'Authenticating a socket failed');
      closeSocket(socket, 'server_unavailable');
    }
  }

  function acceptSocket(socket, request) {
    const workspaceId = idField.safeParse(EVENTS_PATH.exec(request.url)[1]).data;
    const headerToken = readHeaderToken(request);
    socket.on('pong', () => socketsAwaitingPong.delete(socket));
    handleSocketMessages(socket, {
      authTimeoutMs,
      onAuth: (accessToken) =>
        subscribeSocket(socket, { token: accessToken ?? headerToken, workspaceId }),
    });
  }

  function refreshAllFeeds() {
    for (const feed of feedsByWorkspaceId.values()) feed.requestFullRefresh();
  }

  function runHeartbeat() {
    for (const socket of socketServer.clients) {
      if (socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        socketsAwaitingPong.add(socket);
        socket.ping();
      }
    }
    // No notification announces that a session has expired.
    refreshAllFeeds();
  }

  const handlers = {
    [REVISION_CHANNEL](payload) {
      const [workspaceId] = splitOnce(payload, ':');
      feedsByWorkspaceId.get(workspaceId)?.requestRefresh();
    },
    [SESSION_ENDED_CHANNEL](sessionId) {
      for (const feed of feedsByWorkspaceId.values()) feed.closeSession(sessionId);
    },
  };

  return {
    start(httpServer) {
      httpServer.on('upgrade', (request, connection, head) => {
        socketServer.handleUpgrade(request, connection, head, acceptSocket);
      });
      heartbeatTimer = setInterval(runHeartbeat, heartbeatIntervalMs);
      stopListener = startNotificationListener({
        db,
        logger,
        handlers,
        onConnect: refreshAllFeeds,
        probeIntervalMs,
      });
    },

    /** Refuses new sockets, and resolves once the open ones have closed. */
    async close() {
      clearInterval(heartbeatTimer);
      stopListener?.();
      for (const socket of socketServer.clients) closeSocket(socket, 'server_stopping');
      await new Promise((resolve) => socketServer.close(resolve));
    },
  };
}
