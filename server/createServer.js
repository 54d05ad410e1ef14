import { once } from 'node:events';
import { createApp } from './createApp.js';
import { createHttpServer } from './createHttpServer.js';
import { createEventHub } from './events/createEventHub.js';
import { createCleanupJob } from './services/cleanup.js';

const DRAIN_TIMEOUT_MS = 20_000;
const DRAIN_POLL_INTERVAL_MS = 50;

async function drainConnections(httpServer) {
  httpServer.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const pollTimer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(pollTimer);
  clearTimeout(deadlineTimer);
}

/** `oidcClient` is null without single sign-on. The caller closes `db` and `mailer` afterwards. */
export function createServer({ db, mailer, oidcClient = null, settings, logger }) {
  const app = createApp({ db, mailer, oidcClient, settings, logger });
  const httpServer = createHttpServer(app);
  const eventHub = createEventHub({ db, settings, logger });
  const cleanupJob = createCleanupJob({ db, logger });

  return {
    /** Resolves to the bound `{ address, port }`. */
    async listen() {
      httpServer.listen(settings.port, settings.host);
      await once(httpServer, 'listening');
      eventHub.start(httpServer);
      cleanupJob.start();
      return httpServer.address();
    },

    /** Stops accepting connections, and resolves once the requests in progress are answered. */
    async close() {
      await Promise.all([drainConnections(httpServer), eventHub.close(), cleanupJob.stop()]);
    },
  };
}
