import compression from 'compression';
import express from 'express';
import { createAuthentication } from './middleware/authentication.js';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errors.js';
import { createRequestLog } from './middleware/requestLog.js';
import { createSecurityHeaders, disableCaching } from './middleware/securityHeaders.js';
import { createHealthRouter } from './routes/health.js';

const MAX_JSON_BYTES = 100 * 1024;

/** Every router is mounted at the root and declares its full paths. */
export function createApp(dependencies) {
  const context = { ...dependencies, ...createAuthentication(dependencies) };
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', context.settings.trustProxy);

  app.use(createRequestLog(context));

  app.use(createSecurityHeaders(context));
  app.use(compression());
  app.use(disableCaching);
  app.use(express.json({ limit: MAX_JSON_BYTES }));

  app.use(createHealthRouter(context));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context));
  return app;
}
