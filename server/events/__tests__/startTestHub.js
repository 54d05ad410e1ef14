import { once } from 'node:events';
import http from 'node:http';
import { onTestFinished } from 'vitest';
import { LOOPBACK_HOST } from '../../../test/helpers/index.js';
import { createLogger } from '../../logger.js';
import { createEventHub } from '../createEventHub.js';

/** Serves only sockets, beside a test `server`, until the test ends. `options` go to the hub. */
export async function startTestHub({ db, settings }, options) {
  const logger = createLogger({ logLevel: 'silent' });
  const httpServer = http.createServer().listen(0, LOOPBACK_HOST);
  await once(httpServer, 'listening');
  const eventHub = createEventHub({ db, settings, logger, ...options });
  eventHub.start(httpServer);
  onTestFinished(async () => {
    await eventHub.close();
    await once(httpServer.close(), 'close');
  });
  return { url: `http://${LOOPBACK_HOST}:${httpServer.address().port}`, httpServer };
}
