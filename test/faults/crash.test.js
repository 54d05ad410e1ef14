import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';
import { readSnapshot } from '../../server/db/readSnapshot.js';
import { links, linkVisits } from '../../server/db/schema/index.js';
import {
  createTestDatabase,
  createTestLink,
  createTestTeam,
  pullPage,
  startServerProcess,
  waitUntil,
} from '../helpers/index.js';

const CLIENT_COUNT = 8;
const MIN_ACKNOWLEDGED_COUNT = 100;

let database;
let server;
let team;
beforeEach(async () => {
  database = await createTestDatabase();
  server = await startServerProcess({ databaseUrl: database.url });
  team = await createTestTeam(database);
});
afterEach(async () => {
  await server.stop();
  await database.drop();
});

/** Repeats `sendWrite` from several clients, kills the server, and returns the acknowledged results. */
async function killUnderLoad(sendWrite) {
  const results = [];
  const clients = Promise.allSettled(
    Array.from({ length: CLIENT_COUNT }, async () => {
      for (;;) results.push(await sendWrite());
    }),
  );
  await waitUntil(() => results.length >= MIN_ACKNOWLEDGED_COUNT);
  await server.stop('SIGKILL');
  await clients;
  return results;
}

it('keeps every acknowledged link, with its tags, after SIGKILL', async () => {
  const { admin, workspace } = team;

  const acknowledgedLinks = await killUnderLoad(() =>
    createTestLink(server, admin, workspace, { newTagNames: ['Docs'] }),
  );

  const restartedServer = await startServerProcess({ databaseUrl: database.url });
  onTestFinished(() => restartedServer.stop());
  const page = await pullPage(restartedServer, admin, workspace);
  expect(page.links).toEqual(expect.arrayContaining(acknowledgedLinks));
  expect(page.links.filter(({ tagIds }) => tagIds.length !== 1)).toEqual([]);
});

it('keeps the visit of every answered redirect after SIGKILL', async () => {
  const link = await createTestLink(server, team.admin, team.workspace, { keyword: 'wiki' });

  const responses = await killUnderLoad(() =>
    server.request('GET', '/go/wiki', { as: team.member }),
  );

  // PostgreSQL can still commit the killed process's last statement between two queries.
  const { visitCount, useCount } = await readSnapshot(database.db, async (tx) => ({
    visitCount: await tx.$count(linkVisits, eq(linkVisits.linkId, link.id)),
    useCount: (await tx.select().from(links))[0].useCount,
  }));
  expect(visitCount).toBeGreaterThanOrEqual(responses.length);
  expect(useCount).toBe(visitCount);
});
