import { AppError, isAdmin } from '@hopword/core';
import { and, eq, ne } from 'drizzle-orm';
import { memberships, sessions, users, workspaces } from '../db/schema/index.js';
import {
  createNotFoundError,
  IS_ACTIVE_MEMBERSHIP,
  lockWorkspace,
  parseId,
  requireAdmin,
} from './access.js';
import { advanceRevision } from './revisions.js';
import { endSessions } from './sessions.js';
import { getUser } from './users.js';

/** Returns the API's Memberships, pending or active, that match `condition`. */
export function selectMemberships(db, condition) {
  return db
    .select({
      id: memberships.id,
      workspaceId: memberships.workspaceId,
      workspaceName: workspaces.name,
      userId: memberships.userId,
      displayName: users.displayName,
      email: memberships.email,
      role: memberships.role,
      status: memberships.status,
      invitedAt: memberships.invitedAt,
      emailSentAt: memberships.emailSentAt,
    })
    .from(memberships)
    .innerJoin(workspaces, eq(workspaces.id, memberships.workspaceId))
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(and(condition, ne(memberships.status, 'removed')))
    .orderBy(memberships.email, memberships.invitedAt);
}

export async function getMembership(db, membershipId) {
  const [membership] = await selectMemberships(db, eq(memberships.id, parseId(membershipId)));
  if (!membership) throw createNotFoundError();
  return membership;
}

/** Locks the membership's workspace, and returns the membership as it is under that lock. */
export async function lockMembership(tx, membershipId) {
  const { workspaceId } = await getMembership(tx, membershipId);
  await lockWorkspace(tx, workspaceId);
  return getMembership(tx, membershipId);
}

/** Applies `changes` under a new revision, so that the member's devices learn of them. */
export async function saveMembership(tx, { id, workspaceId }, changes) {
  const revision = await advanceRevision(tx, workspaceId);
  await tx
    .update(memberships)
    .set({ ...changes, revision })
    .where(eq(memberships.id, id));
}

export function createLastAdminError(workspaceNames) {
  const message = `Another admin is required in: ${workspaceNames.join(', ')}`;
  return new AppError('last_admin_required', message, { workspaceNames });
}

/** Returns the membership of the earliest-invited active admin other than `userId`, or null. */
export async function findOtherAdmin(db, { workspaceId, userId }) {
  const [admin] = await db
    .select()
    .from(memberships)
    .where(
      and(
        eq(memberships.workspaceId, workspaceId),
        eq(memberships.role, 'admin'),
        ne(memberships.userId, userId),
        IS_ACTIVE_MEMBERSHIP,
      ),
    )
    .orderBy(memberships.invitedAt)
    .limit(1);
  return admin ?? null;
}

async function assertNotLastAdmin(tx, membership) {
  if (membership.status !== 'active' || !isAdmin({ membership })) return;
  if (!(await findOtherAdmin(tx, membership))) {
    throw createLastAdminError([membership.workspaceName]);
  }
}

export async function listMemberships(db, caller, workspaceId) {
  const { workspace } = await requireAdmin(db, caller, workspaceId);
  return selectMemberships(db, eq(memberships.workspaceId, workspace.id));
}

export function changeRole(db, caller, membershipId, { role }) {
  return db.transaction(async (tx) => {
    const membership = await lockMembership(tx, membershipId);
    await requireAdmin(tx, caller, membership.workspaceId);
    if (role !== membership.role) {
      await assertNotLastAdmin(tx, membership);
      await saveMembership(tx, membership, { role });
    }
    return { ...membership, role };
  });
}

/** An admin removes a member or revokes an invitation; anyone leaves or declines their own. */
export function removeMembership(db, caller, membershipId) {
  return db.transaction(async (tx) => {
    const membership = await lockMembership(tx, membershipId);
    const { email } = await getUser(tx, caller.userId);
    if (membership.email !== email) await requireAdmin(tx, caller, membership.workspaceId);

    if (membership.status === 'pending') {
      await tx.delete(memberships).where(eq(memberships.id, membership.id));
      return;
    }
    await assertNotLastAdmin(tx, membership);
    await saveMembership(tx, membership, { status: 'removed' });
    await endSessions(
      tx,
      and(
        eq(sessions.userId, membership.userId),
        eq(sessions.scopeWorkspaceId, membership.workspaceId),
      ),
    );
  });
}
