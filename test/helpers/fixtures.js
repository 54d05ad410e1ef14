// Each function takes anything with a `db`: a test server or a test database.
import { randomBytes } from 'node:crypto';
import { memberships, users } from '../../server/db/schema/index.js';
import { SESSION_COOKIE_NAME } from '../../server/middleware/sessionCookie.js';
import { hashPassword } from '../../server/services/passwords.js';
import { createSession } from '../../server/services/sessions.js';
import { createWorkspace } from '../../server/services/workspaces.js';

export function generateEmail(domain = 'example.test') {
  return `user-${randomBytes(6).toString('hex')}@${domain}`;
}

/** Signs `user` in on one more device. Returns `{ sessionId, accessToken, refreshToken }`. */
export async function createTestSession({ db }, user, { deviceName } = {}) {
  const { id, ...tokens } = await createSession(db, { type: 'token', userId: user.id, deviceName });
  return { sessionId: id, ...tokens };
}

/** Signs `user` in to the dashboard. `cookie` is the value of a Cookie header. */
export async function createTestCookieSession({ db }, user) {
  const { id, accessToken } = await createSession(db, { type: 'cookie', userId: user.id });
  return { sessionId: id, cookie: `${SESSION_COOKIE_NAME}=${accessToken}` };
}

export async function createTestExtensionToken({ db }, user, workspace) {
  const { id, accessToken } = await createSession(db, {
    type: 'extension',
    userId: user.id,
    scopeWorkspaceId: workspace.id,
  });
  return { sessionId: id, accessToken };
}

/** Returns a signed-in `{ id, email, displayName, password, sessionId, accessToken, refreshToken }`. */
export async function createTestUser(
  { db },
  { email = generateEmail(), displayName = 'Test User', password } = {},
) {
  const passwordHash = password && (await hashPassword(password));
  const [{ id }] = await db.insert(users).values({ email, displayName, passwordHash }).returning();
  return { id, email, displayName, password, ...(await createTestSession({ db }, { id })) };
}

/** Returns the Workspace as its owner sees it. `fields` may hold the name and the permissions. */
export function createTestWorkspace({ db }, owner, fields) {
  return createWorkspace(db, { userId: owner.id }, { name: 'Ops', ...fields });
}

/** Adds `user`, or a new one made from `userFields`, and returns it with its `membershipId`. */
export async function addTestMember(
  { db },
  workspace,
  { user, role = 'member', status = 'active', ...userFields } = {},
) {
  const member = user ?? (await createTestUser({ db }, userFields));
  const userId = status === 'pending' ? null : member.id;
  const [{ id }] = await db
    .insert(memberships)
    .values({ workspaceId: workspace.id, userId, email: member.email, role, status })
    .returning();
  return { ...member, membershipId: id };
}
