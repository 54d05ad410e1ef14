import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestLink,
  createTestSession,
  createTestTeam,
  createTestWorkspace,
  deleteTestLink,
  insertTestLinks,
  requestSuccessfully,
  startTestServer,
  subscribeToEvents,
  waitUntil,
} from '../../../test/helpers/index.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Returns the events up to now. Events are ordered, so a marker link shows that none is pending. */
async function collectEvents(client, { admin, workspace }) {
  const marker = await createTestLink(server, admin, workspace);
  const isMarker = (event) => event.link?.id === marker.id;
  await waitUntil(() => client.events.some(isMarker));
  return client.events.filter((event) => !isMarker(event));
}

async function subscribeAsMember() {
  const team = await createTestTeam(server);
  const link = await createTestLink(server, team.admin, team.workspace);
  return { ...team, link, client: await subscribeToEvents(server, team.member, team.workspace) };
}

describe('link events', () => {
  it('sends link.updated with the GoLink', async () => {
    const { client, link, ...team } = await subscribeAsMember();

    const { body } = await server.request('PATCH', `/links/${link.id}`, {
      as: team.admin,
      body: { locked: true },
    });

    expect(await collectEvents(client, team)).toEqual([{ type: 'link.updated', link: body }]);
  });

  it('sends link.deleted with the Tombstone', async () => {
    const { client, link, ...team } = await subscribeAsMember();

    await deleteTestLink(server, team.admin, link);

    const tombstone = { id: link.id, revision: link.revision + 1, deletedAt: expect.any(String) };
    expect(await collectEvents(client, team)).toEqual([{ type: 'link.deleted', link: tombstone }]);
  });

  it('sends concurrent changes once each, in revision order', async () => {
    const { client, ...team } = await subscribeAsMember();

    const newLinks = await Promise.all(
      Array.from({ length: 30 }, () => createTestLink(server, team.admin, team.workspace)),
    );

    const events = await collectEvents(client, team);
    expect(events.map(({ link }) => link)).toEqual(
      newLinks.sort((first, second) => first.revision - second.revision),
    );
  });

  it('sends one sync.required for a bulk change', async () => {
    const { client, ...team } = await subscribeAsMember();

    await insertTestLinks(server, team.workspace, { linkCount: 200 });

    await client.waitForEvent('sync.required');
    expect(await collectEvents(client, team)).toEqual([{ type: 'sync.required' }]);
  });

  it('sends nothing for a visit', async () => {
    const { client, link, ...team } = await subscribeAsMember();
    const body = { id: randomUUID(), visitedAt: new Date(), source: 'app' };

    await requestSuccessfully(server, 'POST', `/links/${link.id}/visits`, {
      as: team.member,
      body,
    });

    expect(await collectEvents(client, team)).toEqual([]);
  });

  it("sends nothing from the user's other workspaces", async () => {
    const { client, ...team } = await subscribeAsMember();

    await createTestLink(server, team.member, await createTestWorkspace(server, team.member));

    expect(await collectEvents(client, team)).toEqual([]);
  });
});

describe('events that ask for a pull', () => {
  it.each(['/tags', '/classifications'])('sends tag.changed after POST %s', async (path) => {
    const { client, ...team } = await subscribeAsMember();

    await server.request('POST', path, {
      as: team.admin,
      body: { workspaceId: team.workspace.id, name: 'HR' },
    });

    expect(await collectEvents(client, team)).toEqual([{ type: 'tag.changed' }]);
  });

  it('sends workspace.changed after a permission changes', async () => {
    const { client, ...team } = await subscribeAsMember();

    await server.request('PATCH', `/workspaces/${team.workspace.id}`, {
      as: team.admin,
      body: { membersCanEdit: false },
    });

    expect(await collectEvents(client, team)).toEqual([{ type: 'workspace.changed' }]);
  });

  it('sends workspace.changed only to the member whose role changed', async () => {
    const { client, ...team } = await subscribeAsMember();
    const adminClient = await subscribeToEvents(server, team.admin, team.workspace);

    await server.request('PATCH', `/memberships/${team.member.membershipId}`, {
      as: team.admin,
      body: { role: 'admin' },
    });

    expect(await client.waitForEvent('workspace.changed')).toEqual({ type: 'workspace.changed' });
    expect(await collectEvents(adminClient, team)).toEqual([]);
  });

  it("sends favorite.changed only to that user's sockets", async () => {
    const { client, link, ...team } = await subscribeAsMember();
    const adminClient = await subscribeToEvents(server, team.admin, team.workspace);
    const otherDevice = await createTestSession(server, team.member);

    await server.request('PUT', `/links/${link.id}/favorite`, { as: otherDevice });

    expect(await client.waitForEvent('favorite.changed')).toEqual({ type: 'favorite.changed' });
    expect(await collectEvents(adminClient, team)).toEqual([]);
  });
});
