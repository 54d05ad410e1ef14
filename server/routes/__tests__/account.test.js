import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestLink,
  createTestUser,
  createTestWorkspace,
  pullPage,
  startTestServer,
} from '../../../test/helpers/index.js';
import { memberships, users, workspaces } from '../../db/schema/index.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

let admin;
let workspace;
beforeEach(async () => {
  const owner = await createTestUser(server, { displayName: 'Ada' });
  workspace = await createTestWorkspace(server, owner);
  admin = { ...owner, membershipId: workspace.membershipId };
});

function deleteAccount(user) {
  return server.request('DELETE', '/me', { as: user });
}

describe('PATCH /me', () => {
  it('changes only the display name', async () => {
    const body = { displayName: ' Ada Okafor ', email: 'other@example.test' };

    await server.request('PATCH', '/me', { as: admin, body });

    const response = await server.request('GET', '/me', { as: admin });
    expect(response.body).toMatchObject({ displayName: 'Ada Okafor', email: admin.email });
  });

  it("syncs the new name on the user's links", async () => {
    await createTestLink(server, admin, workspace, { keyword: 'wiki' });
    const { cursor } = await pullPage(server, admin, workspace);

    await server.request('PATCH', '/me', { as: admin, body: { displayName: 'Ada Okafor' } });

    expect((await pullPage(server, admin, workspace, cursor)).links).toMatchObject([
      { creatorName: 'Ada Okafor' },
    ]);
  });
});

describe('DELETE /me', () => {
  it("ends the user's sessions", async () => {
    const member = await addTestMember(server, workspace);

    expect((await deleteAccount(member)).status).toBe(204);
    expect((await server.request('GET', '/me', { as: member })).status).toBe(401);
  });

  it("keeps no row with the user's address", async () => {
    const member = await addTestMember(server, workspace);

    await deleteAccount(member);

    expect(await server.db.$count(users, eq(users.email, member.email))).toBe(0);
    expect(await server.db.$count(memberships, eq(memberships.email, member.email))).toBe(0);
  });

  it('leaves the team the links and their use counts, without a creator', async () => {
    const member = await addTestMember(server, workspace);
    const link = await createTestLink(server, member, workspace, { keyword: 'wiki' });
    const visit = { id: randomUUID(), visitedAt: new Date(), source: 'app' };
    await server.request('POST', `/links/${link.id}/visits`, { as: member, body: visit });
    const { cursor } = await pullPage(server, admin, workspace);

    await deleteAccount(member);

    expect((await pullPage(server, admin, workspace, cursor)).links).toMatchObject([
      { keyword: 'wiki', creatorId: null, creatorName: null, useCount: 1 },
    ]);
  });

  it('names every workspace that needs another admin first', async () => {
    await addTestMember(server, workspace);
    await addTestMember(server, await createTestWorkspace(server, admin, { name: 'Design' }));
    await createTestWorkspace(server, admin, { name: 'Personal' });

    const { status, body } = await deleteAccount(admin);

    expect(status).toBe(409);
    expect(body.error.details.workspaceNames).toEqual(['Design', 'Ops']);
  });

  it('deletes a workspace that has no other active member', async () => {
    await createTestLink(server, admin, workspace, { keyword: 'wiki' });
    await addTestMember(server, workspace, { status: 'pending' });

    await deleteAccount(admin);

    expect(await server.db.$count(workspaces, eq(workspaces.id, workspace.id))).toBe(0);
  });

  it('passes ownership to another admin', async () => {
    const otherAdmin = await addTestMember(server, workspace, { role: 'admin' });

    await deleteAccount(admin);

    expect((await pullPage(server, otherAdmin, workspace)).workspace.ownerId).toBe(otherAdmin.id);
  });

  it('passes on the ownership of a workspace that the owner has left', async () => {
    const otherAdmin = await addTestMember(server, workspace, { role: 'admin' });
    await server.request('DELETE', `/memberships/${admin.membershipId}`, { as: admin });

    await deleteAccount(admin);

    expect((await pullPage(server, otherAdmin, workspace)).workspace.ownerId).toBe(otherAdmin.id);
  });

  it('refuses one of the two last admins who delete their accounts at once', async () => {
    await addTestMember(server, workspace);
    const otherAdmin = await addTestMember(server, workspace, { role: 'admin' });

    const responses = await Promise.all([admin, otherAdmin].map(deleteAccount));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});
