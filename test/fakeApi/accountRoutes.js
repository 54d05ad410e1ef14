import { randomUUID } from 'node:crypto';
import {
  createValidationError,
  parseInput,
  passwordChangeSchema,
  profileSchema,
} from '@hopword/core';
import { serializeUser } from './authRoutes.js';
import { assertOtherAdmin } from './workspaceRoutes.js';

export function createAccountRoutes({ database }) {
  const { tables, deleteRows } = database;

  return {
    'GET /me': ({ user }) => serializeUser(user),
    'PATCH /me': ({ user, body }) =>
      serializeUser(Object.assign(user, parseInput(profileSchema, body))),
    'POST /auth/logout': ({ session }) =>
      deleteRows('sessions', (row) => row.id === session.id || row.parentId === session.id),
    'DELETE /me/sessions/:id': ({ id }) => deleteRows('sessions', (row) => row.id === id),

    'POST /me/password': ({ user, session, body }) => {
      const { currentPassword, newPassword } = parseInput(passwordChangeSchema, body);
      if (currentPassword !== user.password) {
        throw createValidationError({ currentPassword: 'Wrong password' });
      }
      user.password = newPassword;
      deleteRows(
        'sessions',
        (row) => row.userId === user.id && row.id !== session.id && row.parentId !== session.id,
      );
    },

    'GET /me/sessions': ({ user, session }) => ({
      sessions: tables.sessions
        .filter((row) => row.userId === user.id)
        .map(({ id, type, deviceName, createdAt }) => ({
          id,
          type,
          deviceName,
          createdAt,
          lastUsedAt: createdAt,
          isCurrent: id === session?.id,
        })),
    }),

    'DELETE /me': ({ user }) => {
      const activeMemberships = tables.memberships.filter((row) => row.status === 'active');
      for (const membership of activeMemberships.filter((row) => row.userId === user.id)) {
        const memberCount = activeMemberships.filter(
          (row) => row.workspaceId === membership.workspaceId,
        ).length;
        if (memberCount > 1) assertOtherAdmin(database, membership);
      }
      deleteRows('sessions', (row) => row.userId === user.id);
      deleteRows('memberships', (row) => row.userId === user.id);
      deleteRows('users', (row) => row.id === user.id);
    },

    'POST /workspaces/:id/extension-tokens': ({ user, session, id, body }) => {
      database.getAccess(user, id);
      const token = { id: randomUUID(), accessToken: randomUUID() };
      const createdAt = new Date().toISOString();
      tables.sessions.push({
        ...token,
        ...body,
        type: 'extension',
        userId: user.id,
        parentId: session?.id,
        createdAt,
      });
      return token;
    },
  };
}
