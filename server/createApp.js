import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';
import { createAuthentication } from './middleware/authentication.js';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errors.js';
import { createRequestLog } from './middleware/requestLog.js';
import { createSecurityHeaders, disableCaching } from './middleware/securityHeaders.js';
import { createAccountRouter } from './routes/account.js';
import { createDashboardRouter } from './routes/dashboard.js';
import { createHealthRouter } from './routes/health.js';
import { createImportExportRouter } from './routes/importExport.js';
import { createLinksRouter } from './routes/links.js';
import { createMembershipsRouter } from './routes/memberships.js';
import { createOpenSearchRouter } from './routes/openSearch.js';
import { createPasswordsRouter } from './routes/passwords.js';
import { createRedirectsRouter, suggestGoLink } from './routes/redirects.js';
import { createSessionsRouter } from './routes/sessions.js';
import { createSsoRouter } from './routes/sso.js';
import { createTagsRouter } from './routes/tags.js';
import { createUsageRouter } from './routes/usage.js';
import { createWorkspacesRouter } from './routes/workspaces.js';
import { createRateLimiter } from './services/rateLimiter.js';
import { createKeywordResolver } from './services/redirects.js';
import { createVisitRecorder } from './services/visits.js';

const MAX_JSON_BYTES = 100 * 1024;
const DASHBOARD_DIRECTORY = fileURLToPath(new URL('../dashboard/dist', import.meta.url));
const EXTENSION_DIRECTORY = fileURLToPath(new URL('../extension/dist', import.meta.url));

/** Every router is mounted at the root and declares its full paths. */
export function createApp(dependencies) {
  const context = {
    ...dependencies,
    ...createAuthentication(dependencies),
    rateLimiter: createRateLimiter(dependencies.db),
    keywordResolver: createKeywordResolver(dependencies.db),
    recordVisit: createVisitRecorder(dependencies.db),
  };
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', context.settings.trustProxy);

  app.use(createRequestLog(context));
  // Redirects are most of the traffic, and need none of the middleware below.
  app.use(createRedirectsRouter(context));

  app.use(createSecurityHeaders(context));
  app.use(compression());
  app.use(createDashboardRouter(DASHBOARD_DIRECTORY));
  app.use('/downloads', express.static(EXTENSION_DIRECTORY, { index: false }));
  app.use(disableCaching);
  // An import reads its own body, whatever its Content-Type, under a larger limit.
  app.use(createImportExportRouter(context));
  app.use(express.json({ limit: MAX_JSON_BYTES }));

  app.use(createHealthRouter(context));
  app.use(createPasswordsRouter(context));
  if (context.oidcClient) app.use(createSsoRouter(context));
  app.use(createSessionsRouter(context));
  app.use(createAccountRouter(context));
  app.use(createWorkspacesRouter(context));
  app.use(createMembershipsRouter(context));
  app.use(createLinksRouter(context));
  app.use(createUsageRouter(context));
  app.use(createTagsRouter(context));
  app.use(createOpenSearchRouter(context));

  app.use(suggestGoLink);
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context));
  return app;
}
