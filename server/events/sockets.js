// A socket with more unsent bytes than this is terminated. Its client reconnects and pulls.
const MAX_BUFFERED_BYTES = 1024 * 1024;

const CLOSE_CODES = {
  server_stopping: 1001,
  server_unavailable: 1013,
  malformed_message: 4400,
  invalid_token: 4401,
  not_found: 4404,
};

/** `reason` is a key of CLOSE_CODES. */
export function closeSocket(socket, reason) {
  socket.close(CLOSE_CODES[reason], reason);
}

export function terminateIfSlow(socket) {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
}

/** Serializes `event` once for all of `sockets`. */
export function sendEvent(sockets, event) {
  const payload = Buffer.from(JSON.stringify(event));
  for (const socket of sockets) {
    socket.send(payload, { binary: false });
    terminateIfSlow(socket);
  }
}
