/** Fake WebSockets that speak the protocol of the server's event socket. */
export function createSocketHub({ database, settings }) {
  const connections = new Set();

  function closeConnection(connection, code) {
    connections.delete(connection);
    connection.socket.onclose?.({ code });
  }

  function deliverEvent({ socket }, event) {
    socket.onmessage?.({ data: JSON.stringify(event) });
  }

  function getAccessCloseCode({ session, workspaceId }) {
    if (!database.tables.sessions.some(({ id }) => id === session?.id)) return 4401;
    return database.findMembership(session.userId, workspaceId) ? null : 4404;
  }

  function receiveMessage(connection, { type, accessToken }) {
    if (settings.areSocketsSilent) return;
    if (type === 'ping') return deliverEvent(connection, { type: 'pong' });
    connection.session = database.tables.sessions.find((row) => row.accessToken === accessToken);
    const closeCode = getAccessCloseCode(connection);
    if (closeCode) closeConnection(connection, closeCode);
    else deliverEvent(connection, { type: 'ready' });
  }

  function createSocket(url) {
    const socket = {
      send: (text) => Promise.resolve().then(() => receiveMessage(connection, JSON.parse(text))),
      close: () => connections.delete(connection),
    };
    const connection = { socket, workspaceId: url.split('/').at(-2) };
    connections.add(connection);
    Promise.resolve().then(() => {
      if (settings.isOffline || settings.areSocketsRefused) closeConnection(connection, 1006);
      else socket.onopen?.();
    });
    return socket;
  }

  const listAuthenticatedConnections = () => [...connections].filter(({ session }) => session);

  return {
    createSocket,
    countSockets: () => listAuthenticatedConnections().length,
    dropSockets: () => [...connections].forEach((connection) => closeConnection(connection, 1006)),

    /** With `userId`, only that user's sockets receive the event. */
    emitEvent(workspaceId, event, userId) {
      for (const connection of listAuthenticatedConnections()) {
        const isRecipient = !userId || connection.session.userId === userId;
        if (connection.workspaceId === workspaceId && isRecipient) deliverEvent(connection, event);
      }
    },

    closeUnauthorizedSockets() {
      for (const connection of listAuthenticatedConnections()) {
        const closeCode = getAccessCloseCode(connection);
        if (closeCode) closeConnection(connection, closeCode);
      }
    },
  };
}
