import { createServer } from './createServer.js';
import { closeDatabase, createDatabase, migrateDatabase, unwrapQueryError } from './db/index.js';
import { createLogger } from './logger.js';
import { createMailer } from './mail/createMailer.js';
import { readSettings, SettingsError } from './settings.js';
import { createOidcClient } from './sso/createOidcClient.js';

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function loadSettings() {
  try {
    return readSettings(process.env);
  } catch (error) {
    if (error instanceof SettingsError) exitWithMessage(error.message);
    throw error;
  }
}

const settings = loadSettings();
const logger = createLogger(settings);
// Node would print the error with its properties, which can hold a query's parameters.
process.on('uncaughtException', (error) => {
  logger.fatal({ error }, 'Uncaught exception');
  process.exit(1);
});

const db = createDatabase(settings.databaseUrl, { poolSize: settings.databasePoolSize });
const mailer = createMailer(settings);
const oidcClient = settings.oidc && createOidcClient(settings.oidc);
const server = createServer({ db, mailer, oidcClient, settings, logger });

await migrateDatabase(db).catch((error) => {
  const { message, code } = unwrapQueryError(error);
  exitWithMessage(`Cannot migrate the database at DATABASE_URL: ${message || code}`);
});
const { address, port } = await server.listen().catch((error) => {
  exitWithMessage(
    `Cannot listen on HOST ${settings.host} and PORT ${settings.port}: ${error.message}`,
  );
});

const stopSignal = new Promise((resolve) => {
  process.on('SIGTERM', resolve);
  process.on('SIGINT', resolve);
});
logger.info({ address, port }, 'Server listening');

logger.info({ signal: await stopSignal }, 'Server draining');
await server.close();
mailer.close();
await closeDatabase(db);
logger.info('Server stopped');
// A connection to an unresponsive peer would otherwise keep the process alive.
process.exit(0);
