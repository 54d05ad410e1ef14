import { existsSync, readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { parseEnv } from 'node:util';
import pg from 'pg';

const ENV_FILE = new URL('../.env', import.meta.url);
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const CONNECTION_TIMEOUT_MS = 10_000;
const SET_URL_ADVICE = 'put DATABASE_URL=postgres://user:password@localhost:5432/hopword in .env';

const INVALID_AUTHORIZATION = '28000';
const INVALID_PASSWORD = '28P01';
const UNKNOWN_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Its message is one line that names the fix. */
export class DatabaseSetupError extends Error {}

// The defaults of `psql`. Homebrew and Postgres.app trust the system user over TCP, and Linux
// packages only over the Unix socket.
function getDefaultDatabaseUrl() {
  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/hopword`;
  const hasSocket = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  return hasSocket ? `${url}?host=${LINUX_SOCKET_DIRECTORY}` : url;
}

/** DATABASE_URL from the environment, else from `.env`, else the default. */
export function getDatabaseUrl() {
  const fileEnv = existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, 'utf8')) : {};
  const url = process.env.DATABASE_URL || fileEnv.DATABASE_URL || getDefaultDatabaseUrl();
  if (!/^postgres(?:ql)?:\/\//.test(url) || !URL.canParse(url)) {
    throw new DatabaseSetupError(`DATABASE_URL is not a PostgreSQL URL: ${SET_URL_ADVICE}`);
  }
  return url;
}

export function replaceDatabaseName(url, databaseName) {
  return Object.assign(new URL(url), { pathname: `/${databaseName}` }).href;
}

function describeFailure(error, { host, port, user }) {
  // pg fails without a code when the server asks for a password and the URL has none.
  if (error.code === INVALID_PASSWORD || error.message.startsWith('SASL')) {
    return `PostgreSQL needs the password of the role "${user}": ${SET_URL_ADVICE}`;
  }
  if (error.code === INVALID_AUTHORIZATION) {
    return `PostgreSQL refused the role "${user}": run \`sudo -u postgres createuser --createdb ${user}\`, or ${SET_URL_ADVICE}`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return `The role "${user}" may not create databases: run \`sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'\`, or ${SET_URL_ADVICE}`;
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL answered "${error.message}": correct that, or ${SET_URL_ADVICE}`;
  }
  return `Cannot reach PostgreSQL at ${host}:${port}: start it, or ${SET_URL_ADVICE}`;
}

async function runStatement(url, statement) {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw new DatabaseSetupError(describeFailure(error, client), { cause: error });
  } finally {
    await client.end();
  }
}

function quoteDatabaseName(url) {
  return pg.escapeIdentifier(new pg.Client(url).database);
}

/** Creates the database that `url` names, unless it exists. Throws a DatabaseSetupError. */
export async function ensureDatabase(url) {
  try {
    await runStatement(url, 'select 1');
  } catch (error) {
    if (error.cause?.code !== UNKNOWN_DATABASE) throw error;
    const statement = `create database ${quoteDatabaseName(url)} template template0 encoding 'UTF8'`;
    await runStatement(replaceDatabaseName(url, 'postgres'), statement);
  }
}

export async function dropDatabase(url) {
  const statement = `drop database if exists ${quoteDatabaseName(url)} with (force)`;
  await runStatement(replaceDatabaseName(url, 'postgres'), statement);
}
