import { randomInt } from 'node:crypto';
import dgram from 'node:dgram';
import { once } from 'node:events';
import getPort from 'get-port';
import { LOOPBACK_HOST } from './network.js';

// Below the ephemeral range, so that neither `listen(0)` nor an outgoing connection takes one.
const MIN_PORT = 20_000;
const MAX_PORT = 32_767;

/** Binds the UDP port with this number, as a lock between processes that lasts until exit. */
async function lockPort(port) {
  const socket = dgram.createSocket('udp4').unref();
  try {
    await once(socket.bind(port, LOOPBACK_HOST), 'listening');
    return true;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    socket.close();
    return false;
  }
}

/**
 * Returns a free TCP port that no other test receives, even while nothing listens on it. Use it for
 * a port that must be known before listening, must refuse connections, or is listened on twice.
 */
export async function findFreePort() {
  const port = randomInt(MIN_PORT, MAX_PORT + 1);
  const isReserved =
    (await lockPort(port)) && (await getPort({ host: LOOPBACK_HOST, port })) === port;
  return isReserved ? port : findFreePort();
}
