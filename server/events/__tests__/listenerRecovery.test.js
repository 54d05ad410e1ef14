import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  connectEventSocket,
  createTestLink,
  createTestTeam,
  requestSuccessfully,
  startDatabaseProxy,
  startTestServer,
  subscribeToEvents,
} from '../../../test/helpers/index.js';
import { closeDatabase, createDatabase } from '../../db/index.js';
import { startTestHub } from './startTestHub.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Subscribes a member to a hub whose database connections have just been closed. */
async function subscribeDuringOutage() {
  const team = await createTestTeam(server);
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const db = createDatabase(proxy.url, { poolSize: 2 });
  onTestFinished(() => closeDatabase(db).then(proxy.close));
  const hub = await startTestHub({ ...server, db });
  const client = await subscribeToEvents(hub, team.member, team.workspace);
  await proxy.refuseConnections();
  return { ...team, proxy, hub, client };
}

describe('after its listener reconnects, a process', () => {
  it('sends the changes that it missed', async () => {
    const { workspace, admin, proxy, client } = await subscribeDuringOutage();
    const link = await createTestLink(server, admin, workspace, { newTagNames: ['HR'] });

    await proxy.restoreConnections();

    await client.waitForEvent('tag.changed');
    expect(client.events).toEqual([{ type: 'link.updated', link }, { type: 'tag.changed' }]);
  });

  it.each([
    ['session', 4401, 'POST', () => '/auth/logout'],
    ['membership', 4404, 'DELETE', (member) => `/memberships/${member.membershipId}`],
  ])(
    'closes a socket whose %s ended meanwhile, with %i and no event',
    async (_name, expectedCode, method, getPath) => {
      const { workspace, admin, member, proxy, client } = await subscribeDuringOutage();
      await requestSuccessfully(server, method, getPath(member), { as: member });
      await createTestLink(server, admin, workspace);

      await proxy.restoreConnections();

      expect(await client.waitForClose()).toBe(expectedCode);
      expect(client.events).toEqual([]);
    },
  );
});

describe('while the database is unavailable, a process', () => {
  it('closes a new socket with 1013, which does not sign the user out', async () => {
    const { workspace, admin, hub } = await subscribeDuringOutage();
    const client = await connectEventSocket(hub, workspace);

    client.sendMessage({ type: 'auth', accessToken: admin.accessToken });

    expect(await client.waitForClose()).toBe(1013);
  });
});

describe('after a failed read of the changes, a process', () => {
  it('reads them again without a further notification', async () => {
    const { workspace, admin } = await createTestTeam(server);
    const db = createDatabase(server.databaseUrl, { poolSize: 2 });
    onTestFinished(() => closeDatabase(db));
    const client = await subscribeToEvents(await startTestHub({ ...server, db }), admin, workspace);
    vi.spyOn(db.$client, 'query').mockRejectedValueOnce(new Error('Connection terminated'));

    const link = await createTestLink(server, admin, workspace);

    expect((await client.waitForEvent('link.updated')).link).toEqual(link);
  });
});
