import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  connectEventSocket,
  createTestCookieSession,
  createTestExtensionToken,
  createTestLink,
  createTestSession,
  createTestTeam,
  createTestUser,
  createTestWorkspace,
  startTestServer,
  subscribeToEvents,
} from '../../../test/helpers/index.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function getRefusalCode(workspace, { accessToken, headers }) {
  const client = await connectEventSocket(server, workspace, { headers });
  client.sendMessage({ type: 'auth', accessToken });
  return client.waitForClose();
}

describe('socket authentication', () => {
  it.each(['unknown', undefined])('closes with 4401 for the token %s', async (accessToken) => {
    const { workspace } = await createTestTeam(server);

    expect(await getRefusalCode(workspace, { accessToken })).toBe(4401);
  });

  it('closes with 4404 for a non-member, whether or not the workspace exists', async () => {
    const { workspace } = await createTestTeam(server);
    const outsider = await createTestUser(server);

    for (const id of [workspace.id, randomUUID(), '%zz']) {
      expect(await getRefusalCode({ id }, outsider)).toBe(4404);
    }
  });

  it("closes with 4404 for another workspace's extension token", async () => {
    const { workspace, admin } = await createTestTeam(server);
    const extension = await createTestExtensionToken(
      server,
      admin,
      await createTestWorkspace(server, admin),
    );

    expect(await getRefusalCode(workspace, extension)).toBe(4404);
  });

  it("accepts the cookie with the server's own Origin", async () => {
    const { workspace, member } = await createTestTeam(server);
    const { cookie } = await createTestCookieSession(server, member);
    const client = await connectEventSocket(server, workspace, {
      headers: { Cookie: cookie, Origin: server.url },
    });

    client.sendMessage({ type: 'auth' });

    expect(await client.waitForEvent('ready')).toEqual({ type: 'ready' });
  });

  it.each([{ Origin: 'https://other.example.test' }, {}])(
    'refuses the cookie with the headers %j',
    async (headers) => {
      const { workspace, member } = await createTestTeam(server);
      const { cookie } = await createTestCookieSession(server, member);

      expect(await getRefusalCode(workspace, { headers: { Cookie: cookie, ...headers } })).toBe(
        4401,
      );
    },
  );

  it('sends no event to an unauthenticated socket', async () => {
    const { workspace, admin } = await createTestTeam(server);
    const anonymousClient = await connectEventSocket(server, workspace);
    const client = await subscribeToEvents(server, admin, workspace);

    await createTestLink(server, admin, workspace);

    await client.waitForEvent('link.updated');
    anonymousClient.socket.close();
    await anonymousClient.waitForClose();
    expect(anonymousClient.events).toEqual([]);
  });
});

describe('an open socket', () => {
  it("closes with 4401 at sign-out, while the user's other sessions continue", async () => {
    const { workspace, admin, member } = await createTestTeam(server);
    const client = await subscribeToEvents(server, member, workspace);
    const otherClient = await subscribeToEvents(
      server,
      await createTestSession(server, member),
      workspace,
    );

    await server.request('POST', '/auth/logout', { as: member });
    const link = await createTestLink(server, admin, workspace);

    expect(await client.waitForClose()).toBe(4401);
    expect(client.events).toEqual([]);
    expect((await otherClient.waitForEvent('link.updated')).link).toEqual(link);
  });

  it('closes with 4404 at removal, and receives nothing that follows it', async () => {
    const { workspace, admin, member } = await createTestTeam(server);
    const client = await subscribeToEvents(server, member, workspace);

    await server.request('DELETE', `/memberships/${member.membershipId}`, { as: admin });
    await createTestLink(server, admin, workspace);

    expect(await client.waitForClose()).toBe(4404);
    expect(client.events).toEqual([]);
  });

  it('closes with 4401 when the account is deleted', async () => {
    const { workspace, member } = await createTestTeam(server);
    const client = await subscribeToEvents(server, member, workspace);

    await server.request('DELETE', '/me', { as: member });

    expect(await client.waitForClose()).toBe(4401);
  });
});
