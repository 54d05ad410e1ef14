import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import {
  createTestDatabase,
  createTestUser,
  generateEmail,
  updateTestSession,
  waitUntil,
} from '../../../test/helpers/index.js';
import { emailCodes, rateLimits, sessions, ssoGrants, ssoRequests } from '../../db/schema/index.js';
import { createCleanupJob } from '../cleanup.js';
import { generateToken } from '../tokens.js';

const HOUR_MS = 60 * 60 * 1000;
const PAST = new Date(0);
const FUTURE = new Date(Date.now() + HOUR_MS);

let database;
beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());
afterEach(() => vi.useRealTimers());

function startJob() {
  const job = createCleanupJob({ db: database.db, logger: console });
  job.start();
  return job;
}

/** Has the required columns of all four tables; Drizzle ignores those that a table lacks. */
function buildRow(expiresAt) {
  const textColumns = [
    'key',
    'codeHash',
    'stateHash',
    'tokenHash',
    'nonce',
    'providerCodeVerifier',
    'clientCodeChallenge',
    'redirectUri',
    'issuer',
    'subject',
    'displayName',
  ];
  return {
    ...Object.fromEntries(textColumns.map((name) => [name, generateToken()])),
    email: generateEmail(),
    isEmailVerified: true,
    purpose: 'sso',
    type: 'code',
    expiresAt,
    expire: expiresAt.getTime(),
  };
}

async function createSession(expiresAt) {
  const { sessionId } = await createTestUser(database);
  await updateTestSession(database, { sessionId }, { expiresAt });
  return sessionId;
}

function countSessions(sessionId) {
  return database.db.$count(sessions, eq(sessions.id, sessionId));
}

it.each(Object.entries({ emailCodes, ssoRequests, ssoGrants, rateLimits }))(
  'deletes only the expired %s',
  async (_tableName, table) => {
    const [, validRow] = await database.db
      .insert(table)
      .values([buildRow(PAST), buildRow(FUTURE)])
      .returning();

    await startJob().stop();

    expect(await database.db.select().from(table)).toEqual([validRow]);
  },
);

it('deletes only the expired sessions', async () => {
  const sessionIds = [await createSession(PAST), await createSession(FUTURE)];

  await startJob().stop();

  expect(await Promise.all(sessionIds.map(countSessions))).toEqual([0, 1]);
});

it('runs again after an hour', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const firstSessionId = await createSession(PAST);
  const job = startJob();
  await waitUntil(async () => (await countSessions(firstSessionId)) === 0);
  const secondSessionId = await createSession(PAST);

  vi.advanceTimersByTime(HOUR_MS);
  await job.stop();

  expect(await countSessions(secondSessionId)).toBe(0);
});
