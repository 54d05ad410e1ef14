import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { startSmtpServer } from '../../dev/smtpServer.js';
import { LOOPBACK_HOST, sendRequest } from './network.js';
import { findFreePort } from './ports.js';
import { buildTestEnv } from './server.js';

const SERVER_ENTRY = fileURLToPath(new URL('../../server/index.js', import.meta.url));

/** The variables, such as PGPASSWORD, with which pg completes a DATABASE_URL. */
function getPostgresEnv() {
  return Object.fromEntries(
    Object.entries(process.env).filter(([name]) => /^(?:PG.*|HOME|USER)$/.test(name)),
  );
}

/**
 * Runs `node server/index.js` on `databaseUrl` with its own SMTP stand-in, and resolves once it
 * listens. If it exits first, the rejection has its `exitCode` and `stderr`. `stop(signal)` resolves
 * to the same two fields.
 */
export async function startServerProcess({ databaseUrl, env }) {
  const smtpServer = await startSmtpServer();
  const port = env?.PORT ?? (await findFreePort());
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const child = spawn(process.execPath, [SERVER_ENTRY], {
    env: {
      ...getPostgresEnv(),
      ...buildTestEnv({ databaseUrl, smtpUrl: smtpServer.url, port }),
      DATABASE_POOL_SIZE: '4',
      ...env,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });

  async function waitForExit() {
    const [[exitCode], stderr] = await Promise.all([once(child, 'close'), readText(child.stderr)]);
    await smtpServer.close();
    return { exitCode, stderr };
  }
  const exit = waitForExit();

  const logEntries = [];
  await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      logEntries.push(JSON.parse(line));
      if (logEntries.at(-1).msg === 'Server listening') resolve();
    });
    exit.then((result) => {
      reject(Object.assign(new Error(`The server exited at start: ${result.stderr}`), result));
    });
  });

  return {
    url,
    pid: child.pid,
    smtpServer,
    logEntries,
    request: (method, path, options) => sendRequest(url, method, path, options),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
