import { once } from 'node:events';
import net from 'node:net';
import { sql } from 'drizzle-orm';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { createTestDatabase } from '../../test/helpers/database.js';
import { LOOPBACK_HOST } from '../../test/helpers/network.js';
import { findFreePort } from '../../test/helpers/ports.js';
import { ensureDatabase, getDatabaseUrl } from '../database.js';

afterEach(() => vi.unstubAllEnvs());

/** A message of the PostgreSQL wire protocol. */
function encodeMessage(type, body) {
  const message = Buffer.from(`${type}\0\0\0\0${body}`);
  message.writeInt32BE(message.length - 1, 1);
  return message;
}

const encodeError = (sqlState) => encodeMessage('E', `SFATAL\0C${sqlState}\0Mrefused\0\0`);
const SASL_REQUEST = encodeMessage('R', '\0\0\0\x0aSCRAM-SHA-256\0\0');
const SASL_CHALLENGE = encodeMessage('R', '\0\0\0\x0br=a,s=YQ==,i=1');

/** Starts a server that answers each message with the next of `replies`, and returns its URL. */
async function startScriptedServer(replies) {
  const remainingReplies = [...replies];
  const server = net.createServer((socket) => {
    socket.on('error', () => socket.destroy());
    socket.on('data', (data) => {
      const isTerminate = data.toString().startsWith('X');
      if (!isTerminate) socket.write(remainingReplies.shift());
    });
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  onTestFinished(() => server.close());
  return `postgres://bo@${LOOPBACK_HOST}:${server.address().port}/hopword`;
}

it('prefers DATABASE_URL from the environment', () => {
  vi.stubEnv('DATABASE_URL', 'postgres://bo@db.example.test/links');

  expect(getDatabaseUrl()).toBe('postgres://bo@db.example.test/links');
});

it('refuses a DATABASE_URL that is not a PostgreSQL URL', () => {
  vi.stubEnv('DATABASE_URL', 'hopword');

  expect(getDatabaseUrl).toThrow('DATABASE_URL is not a PostgreSQL URL');
});

it('leaves an existing database as it is', async () => {
  const { url, db, drop } = await createTestDatabase({ isMigrated: false });
  onTestFinished(drop);
  await db.execute(sql`create table markers as select 1 as id`);

  await ensureDatabase(url);

  expect((await db.execute(sql`select id from markers`)).rows).toEqual([{ id: 1 }]);
});

it('names the fix when PostgreSQL is unreachable', async () => {
  const address = `${LOOPBACK_HOST}:${await findFreePort()}`;

  await expect(ensureDatabase(`postgres://bo@${address}/hopword`)).rejects.toThrow(
    `Cannot reach PostgreSQL at ${address}: start it`,
  );
});

it.each([
  [
    'asks for a password',
    [SASL_REQUEST, SASL_CHALLENGE],
    'needs the password of the role "bo": put DATABASE_URL=',
  ],
  [
    'refuses the password',
    [encodeError('28P01')],
    'needs the password of the role "bo": put DATABASE_URL=',
  ],
  ['has no such role', [encodeError('28000')], 'createuser --createdb bo'],
  [
    'refuses to create the database',
    [encodeError('3D000'), encodeError('42501')],
    'ALTER ROLE "bo" CREATEDB',
  ],
])('names the fix when PostgreSQL %s', async (_description, replies, expectedAdvice) => {
  await expect(ensureDatabase(await startScriptedServer(replies))).rejects.toThrow(expectedAdvice);
});
