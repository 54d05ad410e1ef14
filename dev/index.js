import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs, promisify } from 'node:util';
import getPort from 'get-port';
import { DatabaseSetupError, ensureDatabase, getDatabaseUrl } from './database.js';
import { exitWithMessage } from './exitWithMessage.js';
import { startMetro } from './expoCli.js';
import { startGateway } from './gateway.js';
import { startMailInbox } from './mailInbox.js';
import { PREVIEW_DIRECTORY, startPreviewServer } from './mobile/previewServer.js';
import { ADMIN_LOGIN, MEMBER_LOGIN, seedSampleWorkspace } from './sampleWorkspace.js';
import { startLocalServer } from './server.js';

const LOOPBACK_HOST = '127.0.0.1';
const MOBILE_DIRECTORY = fileURLToPath(new URL('../mobile', import.meta.url));
const EXTENSION_BUILD_SCRIPT = fileURLToPath(new URL('../extension/build.js', import.meta.url));

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return (
    lanAddress?.address ??
    exitWithMessage(
      '--lan requires a non-loopback IPv4 address: connect to a network, or omit --lan',
    )
  );
}

async function prepareDatabase() {
  try {
    const url = getDatabaseUrl();
    await ensureDatabase(url);
    return url;
  } catch (error) {
    if (error instanceof DatabaseSetupError) exitWithMessage(error.message);
    throw error;
  }
}

const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
const host = isLan ? findLanAddress() : LOOPBACK_HOST;
const databaseUrl = await prepareDatabase();
const [publicPort, previewPort, inboxPort, metroPort, previewMetroPort] = await Promise.all(
  [4000, 4001, 4002, 8081, 8082].map((port) => getPort({ port })),
);
const publicUrl = `http://${host}:${publicPort}`;

const extensionBuild = promisify(execFile)(process.execPath, [EXTENSION_BUILD_SCRIPT]);
const server = await startLocalServer({
  host,
  databaseUrl,
  publicUrl,
  onEmail: ({ to, subject }) => console.log(`Email to ${to}: ${subject}`),
});
await seedSampleWorkspace({ db: server.db, serverUrl: server.url });

const services = await Promise.all([
  startGateway({ serverUrl: server.url, host, port: publicPort }),
  startMailInbox({ messages: server.emails, host, port: inboxPort }),
  startPreviewServer({
    serverUrl: publicUrl,
    metroUrl: `http://${LOOPBACK_HOST}:${previewMetroPort}`,
    host,
    port: previewPort,
  }),
  startMetro({
    projectDirectory: PREVIEW_DIRECTORY,
    flags: ['--web', '--localhost'],
    port: previewMetroPort,
    // Headless, Metro neither downloads React Native DevTools nor announces itself on the network.
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
  }),
  startMetro({
    projectDirectory: MOBILE_DIRECTORY,
    flags: ['--dev-client', isLan ? '--lan' : '--localhost'],
    port: metroPort,
    env: {
      SERVER_URL: publicUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_UNSTABLE_HEADLESS: isLan ? '0' : '1',
    },
  }),
]);
await extensionBuild;

console.log(`
Hopword is running. Press Ctrl-C to stop.

  Dashboard      ${publicUrl}/app/
  Phone preview  http://${host}:${previewPort}/phone
  Mail           http://${host}:${inboxPort}
  Metro          http://${host}:${metroPort} (for a development build)
  Extension      extension/dist/chrome (load it unpacked)

  Admin          ${ADMIN_LOGIN.email} / ${ADMIN_LOGIN.password}
  Member         ${MEMBER_LOGIN.email} / ${MEMBER_LOGIN.password}
  Single sign-on lists its own test logins.
`);

await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
await Promise.allSettled(services.map((service) => service.close()));
await server.close();
process.exit(0);
