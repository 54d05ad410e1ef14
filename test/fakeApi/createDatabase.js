import { randomUUID } from 'node:crypto';
import { AppError, isAdmin } from '@hopword/core';

const TABLE_NAMES = [
  'users',
  'sessions',
  'workspaces',
  'memberships',
  'links',
  'tags',
  'classifications',
  'favorites',
  'visits',
];

export function cloneJson(value) {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

export function assertPermitted(isPermitted) {
  if (!isPermitted) throw new AppError('permission_denied', 'The caller lacks the permission');
}

export function findById(rows, id) {
  const row = rows.find((other) => other.id === id);
  if (!row) throw new AppError('not_found', `No row has id ${id}`);
  return row;
}

/** The fake's tables, as arrays, and the queries that several routes share. */
export function createDatabase() {
  const tables = Object.fromEntries(TABLE_NAMES.map((name) => [name, []]));

  function findMembership(userId, workspaceId) {
    return tables.memberships.find(
      (row) => row.userId === userId && row.workspaceId === workspaceId && row.status === 'active',
    );
  }

  function getAccess(user, workspaceId) {
    const membership = findMembership(user.id, workspaceId);
    return { membership, workspace: findById(tables.workspaces, membership?.workspaceId) };
  }

  function getAdminAccess(user, workspaceId) {
    const access = getAccess(user, workspaceId);
    assertPermitted(isAdmin(access));
    return access;
  }

  function deleteRows(tableName, isMatch) {
    tables[tableName] = tables[tableName].filter((row) => !isMatch(row));
  }

  /** `revisionTokens[n]` identifies revision n of this history. */
  function advanceRevision(workspace) {
    return workspace.revisionTokens.push(randomUUID()) - 1;
  }

  function serializeWorkspace({ workspace, membership }) {
    const { revisionTokens, tagRevision, ...fields } = workspace;
    return { ...fields, role: membership.role, membershipId: membership.id };
  }

  function serializeLink(link) {
    if (link.deletedAt) return { id: link.id, revision: link.revision, deletedAt: link.deletedAt };
    const creator = tables.users.find(({ id }) => id === link.creatorId);
    return { ...link, creatorName: creator?.displayName ?? null };
  }

  return {
    tables,
    findMembership,
    getAccess,
    getAdminAccess,
    deleteRows,
    advanceRevision,
    serializeWorkspace,
    serializeLink,
  };
}
