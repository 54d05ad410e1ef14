import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';

// Connection failure, read-only standby, idle transaction timeout, authorization failure, missing
// database, insufficient resources, connections not allowed and operator intervention.
const UNAVAILABLE_SQLSTATE = /^(?:08|25006|25P03|28|3D000|53|55000|57)/;

// pg gives its own connection errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^(?:Connection terminated|Query read timeout|timeout (?:exceeded|expired)|Client .* not queryable)/;

const SOCKET_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/** Returns the driver's error. The message of Drizzle's wrapper holds the query's parameters. */
export function unwrapQueryError(error) {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isUniqueViolation(error, constraintName) {
  const { code, constraint } = unwrapQueryError(error);
  return code === UNIQUE_VIOLATION && constraint === constraintName;
}

export function isDatabaseUnavailable(error) {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(cause.code);
  return (
    cause.syscall === 'connect' ||
    SOCKET_ERROR_CODES.has(cause.code) ||
    CONNECTION_ERROR_MESSAGE.test(cause.message)
  );
}
