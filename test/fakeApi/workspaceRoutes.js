import { randomUUID } from 'node:crypto';
import {
  AppError,
  invitationBatchSchema,
  parseInput,
  suggestKeyword,
  updateMembershipSchema,
  updateWorkspaceSchema,
  workspaceSchema,
} from '@hopword/core';
import { findById } from './createDatabase.js';

export function assertOtherAdmin({ tables }, { id, workspaceId }) {
  const hasOtherAdmin = tables.memberships.some(
    (row) =>
      row.workspaceId === workspaceId &&
      row.id !== id &&
      row.role === 'admin' &&
      row.status === 'active',
  );
  if (hasOtherAdmin) return;
  const workspaceNames = [findById(tables.workspaces, workspaceId).name];
  throw new AppError('last_admin_required', 'A workspace needs an admin', { workspaceNames });
}

export function createWorkspaceRoutes({ database, emitEvent, settings }) {
  const { tables, getAccess, getAdminAccess, serializeWorkspace } = database;
  const getEmailSentAt = () => (settings.isMailDown ? null : new Date().toISOString());

  function serializeMembership({ favoriteRevision, ...membership }) {
    const displayName =
      tables.users.find(({ id }) => id === membership.userId)?.displayName ?? null;
    return {
      ...membership,
      displayName,
      workspaceName: findById(tables.workspaces, membership.workspaceId).name,
    };
  }

  function insertMembership(fields) {
    const defaults = { userId: null, status: 'pending', emailSentAt: null, favoriteRevision: 0 };
    tables.memberships.push({
      id: randomUUID(),
      invitedAt: new Date().toISOString(),
      ...defaults,
      ...fields,
    });
    return serializeMembership(tables.memberships.at(-1));
  }

  function listMemberships(workspaceId) {
    return tables.memberships.filter(
      (row) => row.workspaceId === workspaceId && row.status !== 'removed',
    );
  }

  function getManagedMembership({ user, id }) {
    const membership = findById(tables.memberships, id);
    getAdminAccess(user, membership.workspaceId);
    return membership;
  }

  return {
    'GET /workspaces': ({ user }) => {
      const listByStatus = (status) =>
        tables.memberships.filter((row) => row.email === user.email && row.status === status);
      return {
        workspaces: listByStatus('active').map((row) =>
          serializeWorkspace(getAccess(user, row.workspaceId)),
        ),
        invitations: listByStatus('pending').map(serializeMembership),
      };
    },

    'POST /workspaces': ({ user, body: { id = randomUUID(), ...body } }) => {
      const { name } = parseInput(workspaceSchema, body);
      if (!database.findMembership(user.id, id)) {
        tables.workspaces.push({
          id,
          name,
          slug: suggestKeyword(name),
          ownerId: user.id,
          membersCanCreate: true,
          membersCanEdit: true,
          membersCanDelete: true,
          createdAt: new Date().toISOString(),
          revisionTokens: [randomUUID()],
          tagRevision: 0,
        });
        insertMembership({
          workspaceId: id,
          userId: user.id,
          email: user.email,
          role: 'admin',
          status: 'active',
        });
      }
      return serializeWorkspace(getAccess(user, id));
    },

    'PATCH /workspaces/:id': ({ user, id, body }) => {
      const access = getAdminAccess(user, id);
      Object.assign(access.workspace, parseInput(updateWorkspaceSchema, body));
      emitEvent(id, { type: 'workspace.changed' });
      return serializeWorkspace(access);
    },

    'GET /workspaces/:id/memberships': ({ user, id }) => {
      getAdminAccess(user, id);
      return { memberships: listMemberships(id).map(serializeMembership) };
    },

    'POST /workspaces/:id/invitations': ({ user, id, body }) => {
      getAdminAccess(user, id);
      const { emails, role } = parseInput(invitationBatchSchema, body);
      const skippedEmails = emails.filter((email) =>
        listMemberships(id).some((row) => row.email === email),
      );
      const memberships = emails
        .filter((email) => !skippedEmails.includes(email))
        .map((email) =>
          insertMembership({ workspaceId: id, email, role, emailSentAt: getEmailSentAt() }),
        );
      return { memberships, skippedEmails };
    },

    'POST /memberships/:id/resend': (request) =>
      serializeMembership(
        Object.assign(getManagedMembership(request), { emailSentAt: getEmailSentAt() }),
      ),

    'POST /memberships/:id/accept': ({ user, id }) => {
      const invitations = tables.memberships.filter(
        (row) => row.email === user.email && row.status !== 'removed',
      );
      return serializeMembership(
        Object.assign(findById(invitations, id), { userId: user.id, status: 'active' }),
      );
    },

    'PATCH /memberships/:id': (request) => {
      const membership = getManagedMembership(request);
      const { role } = parseInput(updateMembershipSchema, request.body);
      if (role === 'member') assertOtherAdmin(database, membership);
      membership.role = role;
      emitEvent(membership.workspaceId, { type: 'workspace.changed' }, membership.userId);
      return serializeMembership(membership);
    },

    'DELETE /memberships/:id': ({ user, id }) => {
      const membership = findById(tables.memberships, id);
      if (membership.email !== user.email) getAdminAccess(user, membership.workspaceId);
      assertOtherAdmin(database, membership);
      membership.status = 'removed';
    },
  };
}
