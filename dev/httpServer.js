import { once } from 'node:events';

/** Makes `httpServer` listen, and returns its `url` and a `close` that ends every connection. */
export async function startListening(httpServer, { host = '127.0.0.1', port = 0 }) {
  const sockets = new Set();
  httpServer.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(httpServer.listen(port, host), 'listening');
  return {
    url: `http://${host}:${httpServer.address().port}`,
    async close() {
      sockets.forEach((socket) => socket.destroy());
      await once(httpServer.close(), 'close');
    },
  };
}
