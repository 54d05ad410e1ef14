import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { isDatabaseUnavailable } from './errors.js';

const CONNECTION_TIMEOUT_MS = 5_000;
// Below the clients' request timeout, so that they receive the 503.
const QUERY_TIMEOUT_MS = 8_000;
// PostgreSQL releases the locks of a process that became unreachable inside a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// An `error` event without a listener ends the process. The pool discards the failed connection,
// and a query that was using it rejects with the same error.
function ignoreConnectionError() {}

function createQueryBuilder(client) {
  return drizzle({ client, casing: 'snake_case' });
}

// On a pool, Drizzle leaks the connection when BEGIN fails, and returns it for reuse, still inside
// the transaction, when ROLLBACK times out.
async function runTransaction(pool, callback, config) {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    return await createQueryBuilder(client).transaction(callback, config);
  } catch (error) {
    isConnectionBroken = isDatabaseUnavailable(error);
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/** Returns Drizzle over a connection pool, which is `db.$client`. It connects on first use. */
export function createDatabase(url, { poolSize = 10 } = {}) {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    fallback_application_name: 'hopword',
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  const db = createQueryBuilder(pool);
  db.transaction = (callback, config) => runTransaction(pool, callback, config);
  return db;
}

export function closeDatabase(db) {
  return db.$client.end();
}
