import { createHmac } from 'node:crypto';
import { and, desc, eq, gt, inArray, isNull, ne, or, sql } from 'drizzle-orm';
import { sessions } from '../db/schema/index.js';
import { addSecondsToNow, MINUTE_SECONDS, NOW } from '../db/time.js';
import {
  createNotFoundError,
  lockWorkspaceAsMember,
  parseId,
  requireMembership,
} from './access.js';
import {
  createInvalidTokenError,
  IS_ROTATION_UNCONFIRMED,
  SESSION_LIFETIME_SECONDS,
} from './authentication.js';
import { generateToken, hashToken } from './tokens.js';
import { lockUser } from './users.js';

/** The NOTIFY channel whose payload is the id of a session that ended. */
export const SESSION_ENDED_CHANNEL = 'session_ended';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * MINUTE_SECONDS;
const ROTATION_GRACE_SECONDS = MINUTE_SECONDS;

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

// The new pair is a function of the presented token and a stored salt. A repeated request thus gets
// the same pair, although the database holds no token.
function deriveTokens(refreshToken, rotationSalt) {
  const deriveToken = (label) =>
    createHmac('sha256', refreshToken).update(`${label}:${rotationSalt}`).digest('base64url');
  return { accessToken: deriveToken('access'), refreshToken: deriveToken('refresh') };
}

/** Exchanges a refresh token for `{ userId, accessToken, refreshToken }`. */
export async function rotateTokens(db, refreshToken) {
  const presentedHash = hashToken(refreshToken);
  const rotationSalt = generateToken();
  const tokens = deriveTokens(refreshToken, rotationSalt);
  const [session] = await db
    .update(sessions)
    .set({
      tokenHash: hashToken(tokens.accessToken),
      tokenExpiresAt: addSecondsToNow(ACCESS_TOKEN_LIFETIME_SECONDS),
      refreshTokenHash: hashToken(tokens.refreshToken),
      previousRefreshTokenHash: presentedHash,
      rotationSalt,
      rotatedAt: NOW,
      lastUsedAt: NOW,
      expiresAt: addSecondsToNow(SESSION_LIFETIME_SECONDS.token),
    })
    .where(and(eq(sessions.refreshTokenHash, presentedHash), gt(sessions.expiresAt, NOW)))
    .returning({ userId: sessions.userId });
  if (session) return { userId: session.userId, ...tokens };

  // A phone that lost the response can stay offline for much longer than the grace period.
  const [rotatedSession] = await db
    .update(sessions)
    .set({ tokenExpiresAt: addSecondsToNow(ACCESS_TOKEN_LIFETIME_SECONDS) })
    .where(
      and(
        eq(sessions.previousRefreshTokenHash, presentedHash),
        gt(sessions.expiresAt, NOW),
        or(
          gt(sessions.rotatedAt, addSecondsToNow(-ROTATION_GRACE_SECONDS)),
          IS_ROTATION_UNCONFIRMED,
        ),
      ),
    )
    .returning({ userId: sessions.userId, rotationSalt: sessions.rotationSalt });
  if (!rotatedSession) throw createInvalidTokenError();
  return {
    userId: rotatedSession.userId,
    ...deriveTokens(refreshToken, rotatedSession.rotationSalt),
  };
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
