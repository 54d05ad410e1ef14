import { once } from 'node:events';
import { WebSocket } from 'ws';
import { waitUntil } from './waitUntil.js';

/** Opens a workspace's socket without authenticating. `options` are those of ws. */
export async function connectEventSocket(server, workspace, options) {
  const url = `${server.url.replace(/^http/, 'ws')}/workspaces/${workspace.id}/events`;
  const socket = new WebSocket(url, options);
  const events = [];
  let closeCode;
  socket.on('message', (data) => events.push(JSON.parse(data)));
  socket.on('close', (code) => (closeCode = code));
  await once(socket, 'open');

  return {
    socket,
    events,
    sendMessage: (message) => socket.send(JSON.stringify(message)),
    waitForEvent: (type) => waitUntil(() => events.find((event) => event.type === type)),
    /** Resolves to the close code. */
    waitForClose: () => waitUntil(() => closeCode),
  };
}

/** Opens and authenticates a socket. Its `events` start after `ready`. */
export async function subscribeToEvents(server, user, workspace, options) {
  const client = await connectEventSocket(server, workspace, options);
  client.sendMessage({ type: 'auth', accessToken: user.accessToken });
  await client.waitForEvent('ready');
  client.events.shift();
  return client;
}
