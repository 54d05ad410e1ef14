import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestDatabase,
  createTestLink,
  createTestTeam,
  getTestLink,
  sendRawRequest,
  startServerProcess,
  subscribeToEvents,
} from '../../../test/helpers/index.js';

let database;
let processes;

beforeAll(async () => {
  database = await createTestDatabase({ poolSize: 2 });
  processes = await Promise.all(
    [1, 2].map(() => startServerProcess({ databaseUrl: database.url })),
  );
});
afterAll(async () => {
  await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
  await database.drop();
});

describe('two server processes', () => {
  it('deliver an edit on one to a socket on the other', async () => {
    const { workspace, admin, member } = await createTestTeam(database);
    const link = await createTestLink(processes[0], admin, workspace);
    const client = await subscribeToEvents(processes[1], member, workspace);

    await processes[0].request('PATCH', `/links/${link.id}`, { as: admin, body: { locked: true } });

    expect((await client.waitForEvent('link.updated')).link).toMatchObject({
      id: link.id,
      locked: true,
    });
  });

  it('close a socket on one after a sign-out on the other', async () => {
    const { workspace, member } = await createTestTeam(database);
    const client = await subscribeToEvents(processes[1], member, workspace);

    await processes[0].request('POST', '/auth/logout', { as: member });

    expect(await client.waitForClose()).toBe(4401);
  });

  it('count every concurrent redirect of one keyword', async () => {
    const { workspace, member } = await createTestTeam(database);
    const link = await createTestLink(processes[0], member, workspace, { keyword: 'wiki' });

    await Promise.all(
      Array.from({ length: 200 }, (_, index) =>
        sendRawRequest(processes[index % 2], '/go/wiki', { as: member }),
      ),
    );

    expect((await getTestLink(processes[1], member, link)).useCount).toBe(200);
  });
});
