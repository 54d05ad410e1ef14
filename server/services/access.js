import { AppError, createValidationError, idField, isAdmin } from '@hopword/core';
import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';
import { prepareQuery } from '../db/prepareQuery.js';
import { memberships, sessions, workspaces } from '../db/schema/index.js';

// A literal, unlike a parameter, lets a prepared statement use the partial index.
export const IS_ACTIVE_MEMBERSHIP = sql`${memberships.status} = 'active'`;

/** The condition that joins `sessions` to the `memberships` that each session may use. */
export const IS_SESSION_MEMBERSHIP = and(
  eq(memberships.userId, sessions.userId),
  IS_ACTIVE_MEMBERSHIP,
  or(isNull(sessions.scopeWorkspaceId), eq(sessions.scopeWorkspaceId, memberships.workspaceId)),
);

/** The same error for what does not exist and for what the caller may not see. */
export function createNotFoundError() {
  return new AppError('not_found', 'The resource does not exist');
}

/** For a client-chosen `id` that belongs to a resource that the request cannot return. */
export function createIdInUseError() {
  return createValidationError({ id: 'This id is already in use' });
}

/** Returns a path parameter as a lowercase UUID. Any other text names no resource. */
export function parseId(text) {
  const result = idField.safeParse(text);
  if (!result.success) throw createNotFoundError();
  return result.data;
}

export function assertPermission(isPermitted, message = 'The caller may not perform this action') {
  if (!isPermitted) throw new AppError('permission_denied', message);
}

/** Serializes the writes in a workspace. Take this lock before that of any row in it. */
export async function lockWorkspace(tx, workspaceId) {
  await tx
    .select({ id: workspaces.id })
    .from(workspaces)
    .where(eq(workspaces.id, parseId(workspaceId)))
    .for('no key update');
}

/** Locks and returns the user's workspaces, including those they have left, which may hold their links. */
export function lockUserWorkspaces(tx, userId) {
  const workspaceIds = tx
    .select({ id: memberships.workspaceId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  return tx
    .select()
    .from(workspaces)
    .where(inArray(workspaces.id, workspaceIds))
    .orderBy(workspaces.id)
    .for('no key update');
}

const queryAccess = prepareQuery('workspace_access', (db) =>
  db
    .select({ workspace: workspaces, membership: memberships })
    .from(memberships)
    .innerJoin(workspaces, eq(workspaces.id, memberships.workspaceId))
    .where(
      and(
        eq(memberships.workspaceId, sql.placeholder('workspaceId')),
        eq(memberships.userId, sql.placeholder('userId')),
        IS_ACTIVE_MEMBERSHIP,
      ),
    ),
);

/**
 * Returns the `{ workspace, membership }` rows of an active member. Throws `not_found` for anyone
 * else, and for an extension token of another workspace.
 */
export async function requireMembership(db, caller, workspaceId) {
  const id = parseId(workspaceId);
  if (caller.scopeWorkspaceId && caller.scopeWorkspaceId !== id) throw createNotFoundError();
  const [access] = await queryAccess(db, { workspaceId: id, userId: caller.userId });
  if (!access) throw createNotFoundError();
  return access;
}

export async function requireAdmin(db, caller, workspaceId) {
  const access = await requireMembership(db, caller, workspaceId);
  assertPermission(isAdmin(access), 'This action requires the admin role');
  return access;
}

/** `requireMembership` under the workspace's lock, so the result holds until `tx` ends. */
export async function lockWorkspaceAsMember(tx, caller, workspaceId) {
  await lockWorkspace(tx, workspaceId);
  return requireMembership(tx, caller, workspaceId);
}

/** `requireAdmin` under the workspace's lock, so the result holds until `tx` ends. */
export async function lockWorkspaceAsAdmin(tx, caller, workspaceId) {
  await lockWorkspace(tx, workspaceId);
  return requireAdmin(tx, caller, workspaceId);
}
