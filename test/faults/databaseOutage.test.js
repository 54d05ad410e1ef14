import pg from 'pg';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { replaceDatabaseName } from '../../dev/database.js';
import { links } from '../../server/db/schema/index.js';
import { lockWorkspace } from '../../server/services/access.js';
import {
  createTestDatabase,
  createTestLink,
  createTestTeam,
  insertTestLinks,
  startDatabaseProxy,
  startServerProcess,
  subscribeToEvents,
  waitUntil,
} from '../helpers/index.js';
import { waitForBlockedQuery } from '../helpers/queries.js';

// Shorter than the defaults, which an unresponsive database would make these tests wait for.
const TIMEOUT_PARAMETERS = { query_timeout: 2_000, idle_in_transaction_session_timeout: 2_000 };

let database;
let proxy;
let server;
let team;
beforeEach(async () => {
  database = await createTestDatabase();
  proxy = await startDatabaseProxy(database.url);
  const url = new URL(proxy.url);
  for (const entry of Object.entries(TIMEOUT_PARAMETERS)) url.searchParams.set(...entry);
  server = await startServerProcess({ databaseUrl: url.href });
  team = await createTestTeam(database);
});
afterEach(async () => {
  await server.stop('SIGKILL');
  await proxy.close();
  await database.drop();
});

function postLink(keyword) {
  const body = { workspaceId: team.workspace.id, keyword, url: 'docs.example.test' };
  return server.request('POST', '/links', { as: team.admin, body });
}

describe.each([
  ['refuses connections', () => proxy.refuseConnections()],
  ['stops responding', () => proxy.dropTraffic()],
])('when the database %s', (_description, startOutage) => {
  it('answers 503', async () => {
    await createTestLink(server, team.admin, team.workspace, { keyword: 'wiki' });
    await startOutage();

    const responses = await Promise.all([
      server.request('GET', '/health'),
      server.request('GET', '/go/wiki', { as: team.member }),
      server.request('POST', '/auth/login', { body: { email: team.admin.email, password: 'any' } }),
      postLink('jira'),
    ]);

    const outcomes = responses.map(({ status, body }) => [status, body.error.code]);
    expect(outcomes).toEqual(Array(4).fill([503, 'database_unavailable']));
  });

  it('rolls back the write in progress, and accepts writes again by itself', async () => {
    let interruptedWrite;
    await database.db.transaction(async (tx) => {
      await lockWorkspace(tx, team.workspace.id);
      interruptedWrite = postLink('interrupted');
      await waitForBlockedQuery(database);
      await startOutage();
    });
    expect((await interruptedWrite).status).toBe(503);

    await proxy.restoreConnections();

    await waitUntil(async () => (await postLink('wiki')).status === 201);
    expect(await database.db.select().from(links)).toMatchObject([{ keyword: 'wiki' }]);
  });

  it('afterwards sends an open socket the change that it missed', async () => {
    const client = await subscribeToEvents(server, team.member, team.workspace);
    await startOutage();
    const [link] = await insertTestLinks(database, team.workspace, { linkCount: 1 });

    await proxy.restoreConnections();

    expect((await client.waitForEvent('link.updated')).link.id).toBe(link.id);
  });

  it('still exits with 0 on SIGTERM', async () => {
    await postLink('wiki');
    await startOutage();

    expect(await server.stop()).toEqual({ exitCode: 0, stderr: '' });
  });
});

it('answers 503 while the database does not allow connections', async () => {
  const client = new pg.Client(replaceDatabaseName(database.url, 'postgres'));
  const databaseName = new URL(database.url).pathname.slice(1);
  await client.connect();
  await client.query(`alter database ${databaseName} allow_connections false`);
  await client.query(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1 and usename = user',
    [databaseName],
  );
  await client.end();

  const { status, body } = await server.request('GET', '/health');

  expect([status, body.error.code]).toEqual([503, 'database_unavailable']);
});
