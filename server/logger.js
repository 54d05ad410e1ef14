import pg from 'pg';
import pino from 'pino';
import { unwrapQueryError } from './db/errors.js';

const DATA_EXCEPTION_CLASS = '22';

// Only these fields are logged: others hold query parameters, row values or provider responses.
function serializeError(error) {
  const cause = unwrapQueryError(error);
  const quotesInput =
    cause instanceof pg.DatabaseError && cause.code.startsWith(DATA_EXCEPTION_CLASS);
  return {
    type: cause.constructor.name,
    code: cause.code,
    message: quotesInput ? `Data exception in ${cause.routine}` : cause.message,
    stack: cause.stack?.replace(cause.message, ''),
    query: error.query,
  };
}

/** Writes one JSON object a line. Log an error as `logger.error({ error }, 'What failed')`. */
export function createLogger({ logLevel }, destination) {
  return pino(
    {
      level: logLevel,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { error: serializeError, err: serializeError },
    },
    destination,
  );
}
