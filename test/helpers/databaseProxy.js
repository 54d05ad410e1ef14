import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';
import { LOOPBACK_HOST } from './network.js';
import { findFreePort } from './ports.js';

function getSocketAddress(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** Starts a TCP proxy to PostgreSQL that can simulate outages. Connect through its `url`. */
export async function startDatabaseProxy(databaseUrl) {
  const sockets = new Set();
  let isDroppingTraffic = false;

  function trackSocket(socket) {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
    return socket;
  }

  const tcpServer = net.createServer({ noDelay: true }, (downstream) => {
    trackSocket(downstream);
    if (isDroppingTraffic) return;
    const upstream = trackSocket(net.connect(getSocketAddress(databaseUrl)));
    downstream.on('close', () => upstream.destroy());
    downstream.pipe(upstream).pipe(downstream);
  });
  const port = await findFreePort();
  await once(tcpServer.listen(port, LOOPBACK_HOST), 'listening');

  const url = new URL(databaseUrl);
  url.host = `${LOOPBACK_HOST}:${port}`;
  url.searchParams.delete('host');

  function refuseConnections() {
    for (const socket of sockets) socket.destroy();
    return new Promise((resolve) => tcpServer.close(resolve));
  }

  return {
    url: url.href,

    /** Acts as a stopped database: open connections close, and new ones are refused. */
    refuseConnections,

    /** Acts as a network partition. Connections that are open during it never recover. */
    dropTraffic() {
      isDroppingTraffic = true;
      for (const socket of sockets) socket.unpipe();
    },

    async restoreConnections() {
      isDroppingTraffic = false;
      if (!tcpServer.listening) await once(tcpServer.listen(port, LOOPBACK_HOST), 'listening');
    },

    close: refuseConnections,
  };
}
