import { randomUUID } from 'node:crypto';

const REQUEST_ID = /^[\w-]{8,64}$/;

// Redirects and health checks are most of the traffic, and the database records each visit.
function getLogLevel(request, { statusCode }) {
  const isRoutine = statusCode === 302 || (statusCode === 200 && request.route?.path === '/health');
  return isRoutine ? 'debug' : 'info';
}

/** Logs each request under an id. It logs the route's pattern, since a URL can hold a secret. */
export function createRequestLog({ logger }) {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    const proxyRequestId = request.headers['x-request-id'] ?? '';
    request.id = REQUEST_ID.test(proxyRequestId) ? proxyRequestId : randomUUID();
    response.setHeader('X-Request-Id', request.id);

    response.on('close', () => {
      const level = getLogLevel(request, response);
      if (!logger.isLevelEnabled(level)) return;
      const entry = {
        requestId: request.id,
        method: request.method,
        route: request.route?.path.toString(),
        status: response.headersSent ? response.statusCode : undefined,
        errorCode: response.locals.errorCode,
        userId: request.caller?.userId,
        durationMs: Math.round(performance.now() - startTimeMs),
      };
      logger[level](entry, response.writableFinished ? 'Request completed' : 'Request aborted');
    });
    next();
  };
}
