import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';
import { lockWorkspace } from '../../server/services/access.js';
import {
  createTestDatabase,
  createTestLink,
  createTestTeam,
  startServerProcess,
  subscribeToEvents,
  waitUntil,
} from '../helpers/index.js';
import { waitForBlockedQuery } from '../helpers/queries.js';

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

it.each(['SIGTERM', 'SIGINT'])(
  'answers a request in progress on %s, then exits with 0',
  async (signal) => {
    let creation;
    let exit;

    await database.db.transaction(async (tx) => {
      await lockWorkspace(tx, team.workspace.id);
      creation = createTestLink(server, team.admin, team.workspace, { keyword: 'wiki' });
      await waitForBlockedQuery(database);
      exit = server.stop(signal);
      await waitUntil(() => server.logEntries.some(({ msg }) => msg === 'Server draining'));
    });

    expect(await creation).toMatchObject({ keyword: 'wiki' });
    expect(await exit).toEqual({ exitCode: 0, stderr: '' });
  },
);

it('closes sockets with 1001 on SIGTERM', async () => {
  const client = await subscribeToEvents(server, team.member, team.workspace);

  const { exitCode } = await server.stop();

  expect([await client.waitForClose(), exitCode]).toEqual([1001, 0]);
});

it('exits with 0 although a client never acknowledges the close', async () => {
  const { socket } = await subscribeToEvents(server, team.member, team.workspace);
  onTestFinished(() => socket.terminate());
  socket.pause();

  expect(await server.stop()).toEqual({ exitCode: 0, stderr: '' });
});
