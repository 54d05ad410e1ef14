import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestUser,
  createTestWorkspace,
  generateEmail,
  getEmailedCode,
  getLastEmail,
  listEmails,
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
  admin = await createTestUser(server, { displayName: 'Ada' });
  workspace = await createTestWorkspace(server, admin);
});

function inviteMember(email, role) {
  return server.request('POST', `/workspaces/${workspace.id}/memberships`, {
    as: admin,
    body: { email, role },
  });
}

function inviteMembers(emails) {
  return server.request('POST', `/workspaces/${workspace.id}/invitations`, {
    as: admin,
    body: { emails },
  });
}

function acceptInvitation(user, { id }) {
  return server.request('POST', `/memberships/${id}/accept`, { as: user });
}

async function listWorkspaces(user) {
  return (await server.request('GET', '/workspaces', { as: user })).body;
}

function confirmRegistration(email) {
  const body = {
    email,
    code: getEmailedCode(server, email),
    password: 'correct horse',
    displayName: 'Bo',
  };
  return server.request('POST', '/auth/register/confirm', { body });
}

describe('an invitation', () => {
  it('leads from the email to an active membership, also outside SIGNUP_DOMAINS', async () => {
    const invitedEmail = 'bo+links@other.example.test';
    await inviteMember(invitedEmail, 'admin');

    const [joinUrl] = /http\S+\/app\/join\S+/.exec(getLastEmail(server, invitedEmail).text);
    const email = new URL(joinUrl).searchParams.get('email');
    await server.request('POST', '/auth/register', { body: { email } });
    const { body: invitee } = await confirmRegistration(email);
    const { invitations } = await listWorkspaces(invitee);
    const { body: membership } = await acceptInvitation(invitee, invitations[0]);

    expect(membership).toMatchObject({
      status: 'active',
      userId: invitee.user.id,
      displayName: 'Bo',
    });
    expect(await listWorkspaces(invitee)).toMatchObject({
      workspaces: [{ id: workspace.id, role: 'admin' }],
      invitations: [],
    });
  });

  it('does not reveal that the address has an account', async () => {
    const { email } = await createTestUser(server);

    const { status, body } = await inviteMember(email);

    expect(status).toBe(201);
    expect(body).toEqual({
      id: expect.any(String),
      workspaceId: workspace.id,
      workspaceName: 'Ops',
      userId: null,
      displayName: null,
      email,
      role: 'member',
      status: 'pending',
      invitedAt: expect.any(String),
      emailSentAt: expect.any(String),
    });
  });

  it('is refused on the email field for a member', async () => {
    const { body } = await inviteMember(admin.email.toUpperCase());

    expect(body.error.details.fields).toEqual({
      email: 'This person is already a member or invited',
    });
  });

  it('can be accepted twice, so that a retry is safe', async () => {
    const user = await createTestUser(server);
    const { body } = await inviteMember(user.email);

    const responses = await Promise.all([
      acceptInvitation(user, body),
      acceptInvitation(user, body),
    ]);

    expect(responses.map((response) => response.body.status)).toEqual(['active', 'active']);
  });

  it('can be declined', async () => {
    const user = await createTestUser(server);
    const { body } = await inviteMember(user.email);

    await server.request('DELETE', `/memberships/${body.id}`, { as: user });

    expect(await listWorkspaces(user)).toEqual({ workspaces: [], invitations: [] });
  });

  it('cannot be accepted once revoked', async () => {
    const user = await createTestUser(server);
    const { body } = await inviteMember(user.email);

    await server.request('DELETE', `/memberships/${body.id}`, { as: admin });

    expect((await acceptInvitation(user, body)).status).toBe(404);
  });

  it('admits no registration once revoked', async () => {
    const email = generateEmail('other.example.test');
    const { body } = await inviteMember(email);
    await server.request('POST', '/auth/register', { body: { email } });

    await server.request('DELETE', `/memberships/${body.id}`, { as: admin });

    expect((await confirmRegistration(email)).status).toBe(400);
  });

  it('gives a removed admin a new membership with the invited role', async () => {
    const user = await addTestMember(server, workspace, { role: 'admin', status: 'removed' });
    const { body } = await inviteMember(user.email, 'member');

    await acceptInvitation(user, body);

    expect((await listWorkspaces(user)).workspaces).toMatchObject([{ role: 'member' }]);
  });

  it('cannot be accepted again after a removal', async () => {
    const user = await addTestMember(server, workspace, { status: 'removed' });

    expect((await acceptInvitation(user, { id: user.membershipId })).status).toBe(404);
  });

  it('can be resent', async () => {
    const { body } = await inviteMember(generateEmail());

    await server.request('POST', `/memberships/${body.id}/resend`, { as: admin });

    expect(listEmails(server, body.email).map(({ subject }) => subject)).toEqual(
      Array(2).fill('Ada invited you to Ops on Hopword'),
    );
  });

  it('is not resent to someone who has accepted it', async () => {
    const member = await addTestMember(server, workspace);

    const { body } = await server.request('POST', `/memberships/${member.membershipId}/resend`, {
      as: admin,
    });

    expect(body.status).toBe('active');
    expect(listEmails(server, member.email)).toEqual([]);
  });
});

describe('a batch of invitations', () => {
  it('mails each of 100 addresses once', async () => {
    const emails = Array.from({ length: 100 }, () => generateEmail());

    const { body } = await inviteMembers(emails);

    expect(body.memberships).toHaveLength(100);
    expect(emails.map((email) => listEmails(server, email).length)).toEqual(Array(100).fill(1));
  });

  it('skips members and invited addresses, and merges repeats', async () => {
    const { body: invitation } = await inviteMember(generateEmail());
    const email = generateEmail();

    const { body } = await inviteMembers([
      admin.email,
      email,
      invitation.email,
      email.toUpperCase(),
    ]);

    expect(body).toMatchObject({
      memberships: [{ email }],
      skippedEmails: [admin.email, invitation.email],
    });
  });

  it('is refused with 101 addresses', async () => {
    const { status } = await inviteMembers(Array.from({ length: 101 }, () => generateEmail()));

    expect(status).toBe(400);
  });
});
