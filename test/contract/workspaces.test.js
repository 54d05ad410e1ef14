import { expect, it } from 'vitest';
import { createWorkspaceWithLink, describeBackends, registerUser } from './backends.js';

describeBackends((backend) => {
  it('makes the creator the owner and an admin', async () => {
    const { admin } = await createWorkspaceWithLink(backend);

    expect((await admin.listWorkspaces()).workspaces).toEqual([
      {
        id: expect.any(String),
        name: 'Ops',
        slug: expect.stringMatching(/^ops/),
        ownerId: admin.user.id,
        membersCanCreate: true,
        membersCanEdit: true,
        membersCanDelete: true,
        createdAt: expect.any(String),
        role: 'admin',
        membershipId: expect.any(String),
      },
    ]);
  });

  it('lists an invitation for the invited user', async () => {
    const { admin, workspaceId } = await createWorkspaceWithLink(backend);
    const invitee = await registerUser(backend);

    await admin.inviteMembers(workspaceId, { emails: [invitee.user.email] });

    expect((await invitee.listWorkspaces()).invitations).toEqual([
      {
        id: expect.any(String),
        workspaceId,
        workspaceName: 'Ops',
        userId: null,
        displayName: null,
        email: invitee.user.email,
        role: 'member',
        status: 'pending',
        invitedAt: expect.any(String),
        emailSentAt: expect.any(String),
      },
    ]);
  });

  it('skips the invitation of a member', async () => {
    const { admin, workspaceId } = await createWorkspaceWithLink(backend);

    const result = await admin.inviteMembers(workspaceId, { emails: [admin.user.email] });

    expect(result).toEqual({ memberships: [], skippedEmails: [admin.user.email] });
  });

  it.each([
    [
      'demote themselves',
      ({ admin, workspace }) => admin.updateMembership(workspace.membershipId, { role: 'member' }),
    ],
    ['leave', ({ admin, workspace }) => admin.deleteMembership(workspace.membershipId)],
    ['delete their account', ({ admin }) => admin.deleteAccount()],
  ])('does not let the last admin %s', async (_description, sendRequest) => {
    const context = await createWorkspaceWithLink(backend);
    await context.addMember();

    await expect(sendRequest(context)).rejects.toMatchObject({
      code: 'last_admin_required',
      details: { workspaceNames: ['Ops'] },
    });
  });

  it('hides the workspace from a removed member', async () => {
    const { admin, workspaceId, addMember } = await createWorkspaceWithLink(backend);
    const member = await addMember();

    await admin.deleteMembership(member.membership.id);

    await expect(member.pullChanges(workspaceId)).rejects.toMatchObject({ code: 'not_found' });
  });
});
