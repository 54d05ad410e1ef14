import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestExtensionToken,
  createTestLink,
  createTestUser,
  createTestWorkspace,
  startTestServer,
} from '../../../test/helpers/index.js';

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

function changeRole(caller, { membershipId }, role) {
  return server.request('PATCH', `/memberships/${membershipId}`, { as: caller, body: { role } });
}

function demoteMember(caller, member) {
  return changeRole(caller, member, 'member');
}

function removeMember(caller, { membershipId }) {
  return server.request('DELETE', `/memberships/${membershipId}`, { as: caller });
}

async function getRole(user) {
  const { body } = await server.request('GET', '/workspaces', { as: user });
  return body.workspaces.find(({ id }) => id === workspace.id)?.role;
}

it('lists pending and active memberships', async () => {
  await addTestMember(server, workspace, { status: 'removed' });
  const invitee = await addTestMember(server, workspace, {
    status: 'pending',
    email: 'bo@example.test',
  });

  const { body } = await server.request('GET', `/workspaces/${workspace.id}/memberships`, {
    as: admin,
  });

  expect(body.memberships).toMatchObject([
    { email: invitee.email, status: 'pending', userId: null, displayName: null },
    { email: admin.email, status: 'active', userId: admin.id, displayName: 'Ada', role: 'admin' },
  ]);
});

it('promotes a member', async () => {
  const member = await addTestMember(server, workspace);

  const { body } = await changeRole(admin, member, 'admin');

  expect(body).toMatchObject({ id: member.membershipId, role: 'admin' });
  expect(await getRole(member)).toBe('admin');
});

it('refuses a member who promotes themselves', async () => {
  const member = await addTestMember(server, workspace);

  expect((await changeRole(member, member, 'admin')).status).toBe(403);
});

it('lets a member leave', async () => {
  const member = await addTestMember(server, workspace);

  expect((await removeMember(member, member)).status).toBe(204);
  expect(await getRole(member)).toBeUndefined();
});

it("ends a removed member's extension tokens for that workspace only", async () => {
  const member = await addTestMember(server, workspace);
  const extensions = [
    await createTestExtensionToken(server, member, workspace),
    await createTestExtensionToken(server, member, await createTestWorkspace(server, member)),
  ];

  await removeMember(admin, member);

  const responses = await Promise.all(extensions.map((as) => server.request('GET', '/me', { as })));
  expect(responses.map(({ status }) => status)).toEqual([401, 200]);
});

it("keeps a removed member's links", async () => {
  const member = await addTestMember(server, workspace);
  const link = await createTestLink(server, member, workspace, { keyword: 'wiki' });

  await removeMember(admin, member);

  const response = await server.request('GET', `/links/${link.id}`, { as: admin });
  expect(response.body).toMatchObject({ keyword: 'wiki', creatorId: member.id });
});

describe.each([
  ['removal', removeMember],
  ['demotion', demoteMember],
])('the %s of an admin', (_actionName, revokeAdmin) => {
  it('is refused for the last active one', async () => {
    await addTestMember(server, workspace, { role: 'admin', status: 'pending' });
    await addTestMember(server, workspace, { role: 'admin', status: 'removed' });

    const { status, body } = await revokeAdmin(admin, admin);

    expect(status).toBe(409);
    expect(body.error).toMatchObject({
      code: 'last_admin_required',
      details: { workspaceNames: ['Ops'] },
    });
  });

  it('leaves one admin when two request their own at once', async () => {
    const admins = [admin, await addTestMember(server, workspace, { role: 'admin' })];

    await Promise.all(admins.map((user) => revokeAdmin(user, user)));

    const roles = await Promise.all(admins.map(getRole));
    expect(roles.filter((role) => role === 'admin')).toHaveLength(1);
  });

  it("leaves one admin when two request each other's at once", async () => {
    const otherAdmin = await addTestMember(server, workspace, { role: 'admin' });

    await Promise.all([revokeAdmin(admin, otherAdmin), revokeAdmin(otherAdmin, admin)]);

    const roles = await Promise.all([admin, otherAdmin].map(getRole));
    expect(roles.filter((role) => role === 'admin')).toHaveLength(1);
  });
});
