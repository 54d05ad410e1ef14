import * as z from 'zod';
import { parseJson } from '../parseJson.js';
import { closeSocket, sendEvent, terminateIfSlow } from './sockets.js';

const authMessageSchema = z.object({ type: z.literal('auth'), accessToken: z.string().nullish() });
const pingMessageSchema = z.object({ type: z.literal('ping') });

// ws reports a protocol violation as an `error` event, and closes the socket with its code itself.
function ignoreProtocolError() {}

/** Enforces the client's side of the protocol: one `auth` message in time, and then only pings. */
export function handleSocketMessages(socket, { authTimeoutMs, onAuth }) {
  const authTimer = setTimeout(() => closeSocket(socket, 'invalid_token'), authTimeoutMs);
  let expectedSchema = authMessageSchema;

  socket.on('message', (data) => {
    if (socket.readyState !== socket.OPEN) return;
    const { data: message } = expectedSchema.safeParse(parseJson(data.toString()));
    if (!message) {
      closeSocket(socket, 'malformed_message');
    } else if (message.type === 'ping') {
      sendEvent([socket], { type: 'pong' });
    } else {
      clearTimeout(authTimer);
      expectedSchema = pingMessageSchema;
      onAuth(message.accessToken);
    }
  });
  // ws answers each protocol ping, whether or not the client reads the answers.
  socket.on('ping', () => terminateIfSlow(socket));
  socket.on('error', ignoreProtocolError);
  socket.once('close', () => clearTimeout(authTimer));
}
