import getPort from 'get-port';
import { createServer } from '../server/createServer.js';
import { closeDatabase, createDatabase, migrateDatabase } from '../server/db/index.js';
import { createLogger } from '../server/logger.js';
import { createMailer } from '../server/mail/createMailer.js';
import { readSettings } from '../server/settings.js';
import { startOidcProvider } from './oidcProvider.js';
import { startSmtpServer } from './smtpServer.js';

/** The server with its SMTP and OIDC stand-ins, on loopback behind the gateway at `publicUrl`. */
export async function startLocalServer({ host, databaseUrl, publicUrl, onEmail }) {
  const smtpServer = await startSmtpServer({ onMessage: onEmail });
  const oidcProvider = await startOidcProvider({
    host,
    publicUrl,
    port: await getPort({ port: 4003 }),
  });
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: publicUrl,
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Hopword <hopword@example.test>',
    SIGNUP_DOMAINS: '*',
    HOST: '127.0.0.1',
    PORT: String(await getPort()),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    APP_BUNDLE_ID: process.env.APP_BUNDLE_ID,
  });
  const db = createDatabase(databaseUrl);
  const mailer = createMailer(settings);
  const logger = createLogger(settings);
  const server = createServer({
    db,
    mailer,
    oidcClient: oidcProvider.oidcClient,
    settings,
    logger,
  });
  await migrateDatabase(db);
  await server.listen();

  return {
    db,
    url: `http://${settings.host}:${settings.port}`,
    emails: smtpServer.messages,
    async close() {
      await server.close();
      mailer.close();
      await Promise.all([smtpServer.close(), oidcProvider.close(), closeDatabase(db)]);
    },
  };
}
