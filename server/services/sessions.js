import { and, desc, eq, gt, inArray, isNull, ne, or, sql } from 'drizzle-orm';
import { sessions } from '../db/schema/index.js';
import { addSecondsToNow, NOW } from '../db/time.js';
import {
  createNotFoundError,
  lockWorkspaceAsMember,
  parseId,
  requireMembership,
} from './access.js';
import {
  ACCESS_TOKEN_LIFETIME_SECONDS,
  createInvalidTokenError,
  SESSION_LIFETIME_SECONDS,
} from './authentication.js';
import { generateToken, hashToken } from './tokens.js';
import { lockUser } from './users.js';

/** The NOTIFY channel whose payload is the id of a session that ended. */
export const SESSION_ENDED_CHANNEL = 'session_ended';

const DEFAULT_DEVICE_NAMES = {
  token: 'Unnamed device',
  cookie: 'Web browser',
  extension: 'Extension',
};

/** Returns `{ id, accessToken, refreshToken }`. Only the type 'token' has a refresh token. */
export async function createSession(
  db,
  { type, deviceName = DEFAULT_DEVICE_NAMES[type], ...columns },
) {
  const accessToken = generateToken();
  const refreshToken = type === 'token' ? generateToken() : undefined;
  const [{ id }] = await db
    .insert(sessions)
    .values({
      ...columns,
      type,
      deviceName,
      tokenHash: hashToken(accessToken),
      tokenExpiresAt: refreshToken && addSecondsToNow(ACCESS_TOKEN_LIFETIME_SECONDS),
      refreshTokenHash: refreshToken && hashToken(refreshToken),
      expiresAt: addSecondsToNow(SESSION_LIFETIME_SECONDS[type]),
    })
    .returning({ id: sessions.id });
  return { id, accessToken, refreshToken };
}

/**
 * Deletes the sessions that match `condition` and the extension tokens that they issued, and
 * notifies every process so that their sockets close. Returns how many ended.
 */
export async function endSessions(db, condition) {
  const matchingIds = db.select({ id: sessions.id }).from(sessions).where(condition);
  const issuedIds = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(inArray(sessions.parentSessionId, matchingIds));
  const rows = await db
    .delete(sessions)
    .where(inArray(sessions.id, issuedIds.union(matchingIds)))
    .returning({ notification: sql`pg_notify(${SESSION_ENDED_CHANNEL}, ${sessions.id}::text)` });
  return rows.length;
}

/** Keeps the caller's session and the extension tokens on the same phone. */
export function endOtherSessions(db, caller) {
  return endSessions(
    db,
    and(
      eq(sessions.userId, caller.userId),
      ne(sessions.id, caller.sessionId),
      or(isNull(sessions.parentSessionId), ne(sessions.parentSessionId, caller.sessionId)),
    ),
  );
}

export async function revokeSession(db, caller, sessionId) {
  const endedCount = await endSessions(
    db,
    and(eq(sessions.id, parseId(sessionId)), eq(sessions.userId, caller.userId)),
  );
  if (endedCount === 0) throw createNotFoundError();
}

export async function endCurrentSession(db, caller) {
  await endSessions(db, eq(sessions.id, caller.sessionId));
}

export function listSessions(db, caller) {
  return db
    .select({
      id: sessions.id,
      type: sessions.type,
      deviceName: sessions.deviceName,
      createdAt: sessions.createdAt,
      lastUsedAt: sessions.lastUsedAt,
      isCurrent: eq(sessions.id, caller.sessionId),
    })
    .from(sessions)
    .where(and(eq(sessions.userId, caller.userId), gt(sessions.expiresAt, NOW)))
    .orderBy(desc(sessions.lastUsedAt));
}

export async function selectWorkspace(db, caller, workspaceId) {
  const { workspace } = await requireMembership(db, caller, workspaceId);
  await db
    .update(sessions)
    .set({ selectedWorkspaceId: workspace.id })
    .where(eq(sessions.id, caller.sessionId));
}

export function createExtensionToken(db, caller, workspaceId, { deviceName }) {
  return db.transaction(async (tx) => {
    // These locks order the new token against a password change, a removal and a sign-out.
    await lockUser(tx, caller.userId);
    const { workspace } = await lockWorkspaceAsMember(tx, caller, workspaceId);
    const [issuer] = await tx
      .select()
      .from(sessions)
      .where(eq(sessions.id, caller.sessionId))
      .for('key share');
    if (!issuer) throw createInvalidTokenError();
    return createSession(tx, {
      type: 'extension',
      userId: caller.userId,
      deviceName,
      scopeWorkspaceId: workspace.id,
      parentSessionId: issuer.type === 'token' ? issuer.id : null,
    });
  });
}
