import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  createTestDatabase,
  createTestUser,
  createTestWorkspace,
  generateEmail,
} from '../../../test/helpers/index.js';
import { memberships, sessions, users, workspaces } from '../schema/index.js';

let database;
let owner;
let workspace;
beforeAll(async () => {
  database = await createTestDatabase();
  owner = await createTestUser(database);
  workspace = await createTestWorkspace(database, owner);
});
afterAll(() => database.drop());

function insertUser(columns) {
  return database.db
    .insert(users)
    .values({ email: generateEmail(), displayName: 'Bo', ...columns });
}

function insertWorkspace(columns) {
  return database.db
    .insert(workspaces)
    .values({ name: 'Sales', slug: 'sales', ownerId: owner.id, ...columns });
}

function insertMembership(columns) {
  return database.db.insert(memberships).values({
    workspaceId: workspace.id,
    email: generateEmail(),
    role: 'member',
    status: 'pending',
    ...columns,
  });
}

function insertSession(columns) {
  return database.db.insert(sessions).values({
    userId: owner.id,
    deviceName: 'Safari',
    tokenHash: 'hash',
    expiresAt: new Date(),
    ...columns,
  });
}

it.each([
  ['a repeated email', 'users_email_unique', () => insertUser({ email: owner.email })],
  ['an uppercase email', 'users_email_format', () => insertUser({ email: 'Bo@example.test' })],
  ['an empty display name', 'users_display_name_length', () => insertUser({ displayName: '' })],
  ['a short workspace name', 'workspaces_name_length', () => insertWorkspace({ name: 'x' })],
  [
    'a long workspace name',
    'workspaces_name_length',
    () => insertWorkspace({ name: 'x'.repeat(61) }),
  ],
  ['a repeated slug', 'workspaces_slug_unique', () => insertWorkspace({ slug: workspace.slug })],
  ['a slug with a slash', 'workspaces_slug_format', () => insertWorkspace({ slug: 'a/b' })],
  [
    'an invitation for a member',
    'memberships_email_unique',
    () => insertMembership({ email: owner.email }),
  ],
  [
    'a second active membership',
    'memberships_user_unique',
    () => insertMembership({ status: 'active', userId: owner.id }),
  ],
  [
    'a pending membership with a user',
    'memberships_user_matches_status',
    () => insertMembership({ userId: owner.id }),
  ],
  [
    'an active membership without a user',
    'memberships_user_matches_status',
    () => insertMembership({ status: 'active' }),
  ],
  [
    'an extension token without a workspace',
    'sessions_scope_matches_type',
    () => insertSession({ type: 'extension' }),
  ],
])('refuses %s by the constraint %s', async (_description, constraint, insertRow) => {
  await expect(insertRow()).rejects.toMatchObject({ cause: { constraint } });
});
