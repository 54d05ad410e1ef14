import { createValidationError } from '@hopword/core';
import { and, eq, inArray } from 'drizzle-orm';
import { memberships } from '../db/schema/index.js';
import { NOW } from '../db/time.js';
import { claimImportedLinks } from '../importing/pendingOwners.js';
import { attemptDelivery, requireDelivery, waitForDelivery } from '../mail/delivery.js';
import { renderInvitationEmail } from '../mail/templates.js';
import { createNotFoundError, lockWorkspaceAsAdmin, requireAdmin } from './access.js';
import { getMembership, lockMembership, saveMembership, selectMemberships } from './memberships.js';
import { getUser, lockUser } from './users.js';

// Below the one-minute timeout of the clients and of common reverse proxies.
const BATCH_DELIVERY_TIMEOUT_MS = 40_000;

/** Resolves to whether the email was sent, which `emailSentAt` then records. */
async function deliverInvitation(context, { inviter, invitation }) {
  const { db, rateLimiter, settings } = context;
  await rateLimiter.consumePoints(
    'invitationByInviterAndEmail',
    `${inviter.id} ${invitation.email}`,
  );
  const message = renderInvitationEmail(settings, { inviter, invitation });
  const isSent = await attemptDelivery(context, { to: invitation.email, ...message });
  if (isSent) {
    await db.update(memberships).set({ emailSentAt: NOW }).where(eq(memberships.id, invitation.id));
  }
  return isSent;
}

/** One failure affects neither the other emails nor the response: its `emailSentAt` stays null. */
function deliverInvitations(context, { inviter, invitations }) {
  const deliveries = invitations.map((invitation) =>
    deliverInvitation(context, { inviter, invitation }).catch((error) => {
      context.logger.warn({ error, membershipId: invitation.id }, 'Invitation delivery failed');
    }),
  );
  return waitForDelivery(Promise.all(deliveries), BATCH_DELIVERY_TIMEOUT_MS);
}

/** Returns the ids of the new rows. An address that is pending or active gets none. */
function insertInvitations(db, caller, workspaceId, { emails, role }) {
  return db.transaction(async (tx) => {
    await lockWorkspaceAsAdmin(tx, caller, workspaceId);
    const rows = await tx
      .insert(memberships)
      .values(emails.map((email) => ({ workspaceId, email, role, status: 'pending' })))
      .onConflictDoNothing()
      .returning({ id: memberships.id });
    return rows.map(({ id }) => id);
  });
}

export async function inviteMembers(context, caller, workspaceId, { emails, role }) {
  const { db, rateLimiter } = context;
  const uniqueEmails = [...new Set(emails)];
  const { workspace } = await requireAdmin(db, caller, workspaceId);
  const inviter = await getUser(db, caller.userId);
  await rateLimiter.consumePoints('invitationByInviter', inviter.id, uniqueEmails.length);

  const ids = await insertInvitations(db, caller, workspace.id, { emails: uniqueEmails, role });
  const isNewInvitation = inArray(memberships.id, ids);
  const invitations = await selectMemberships(db, isNewInvitation);
  await deliverInvitations(context, { inviter, invitations });

  const invitedEmails = new Set(invitations.map(({ email }) => email));
  return {
    memberships: await selectMemberships(db, isNewInvitation),
    skippedEmails: uniqueEmails.filter((email) => !invitedEmails.has(email)),
  };
}

export async function inviteMember(context, caller, workspaceId, { email, role }) {
  const result = await inviteMembers(context, caller, workspaceId, { emails: [email], role });
  const [invitation] = result.memberships;
  if (!invitation) {
    throw createValidationError({ email: 'This person is already a member or invited' });
  }
  return invitation;
}

export async function resendInvitation(context, caller, membershipId) {
  const { db, rateLimiter } = context;
  const invitation = await getMembership(db, membershipId);
  await requireAdmin(db, caller, invitation.workspaceId);
  if (invitation.status !== 'pending') return invitation;

  const inviter = await getUser(db, caller.userId);
  await rateLimiter.consumePoints('invitationByInviter', inviter.id);
  await requireDelivery(deliverInvitation(context, { inviter, invitation }));
  return getMembership(db, membershipId);
}

export async function listInvitations(db, caller) {
  const { email } = await getUser(db, caller.userId);
  return selectMemberships(
    db,
    and(eq(memberships.email, email), eq(memberships.status, 'pending')),
  );
}

/** Accepting again returns the active membership, so a retry is safe. */
export function acceptInvitation(db, caller, membershipId) {
  return db.transaction(async (tx) => {
    const user = await lockUser(tx, caller.userId);
    const membership = await lockMembership(tx, membershipId);
    if (membership.email !== user.email) throw createNotFoundError();
    if (membership.status === 'pending') {
      await saveMembership(tx, membership, { status: 'active', userId: user.id });
      await claimImportedLinks(tx, membership.workspaceId, user);
    }
    return getMembership(tx, membershipId);
  });
}
