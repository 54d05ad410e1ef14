import { AppError, createValidationError, ERROR_STATUSES } from '@hopword/core';
import { isDatabaseUnavailable } from '../db/errors.js';
import { createNotFoundError } from '../services/access.js';

function convertError(error) {
  if (error instanceof AppError) return error;
  if (error.type === 'entity.too.large') {
    const message = `The request body must not exceed ${error.limit} bytes`;
    return new AppError('payload_too_large', message, { maxBytes: error.limit });
  }
  // Express and its body parsers mark what the client caused with a 4xx status.
  if (error.status >= 400 && error.status < 500) {
    if (error instanceof URIError) return createNotFoundError();
    return createValidationError({ body: 'The request body is malformed' });
  }
  if (isDatabaseUnavailable(error)) {
    return new AppError('database_unavailable', 'The database is unavailable');
  }
  return new AppError('internal_error', 'The server failed to handle the request');
}

export function rejectUnknownRoute() {
  throw createNotFoundError();
}

export function createErrorHandler({ logger }) {
  return (error, request, response, _next) => {
    const { code, message, details } = convertError(error);
    const status = ERROR_STATUSES[code];
    if (status >= 500) logger.error({ requestId: request.id, error }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (code === 'rate_limited') response.set('Retry-After', String(details.retryAfterSeconds));
    response.locals.errorCode = code;
    response.status(status).type('json').json({ error: { code, message, details } });
  };
}
