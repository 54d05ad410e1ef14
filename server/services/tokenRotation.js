import { createHmac } from 'node:crypto';
import { and, eq, gt, or } from 'drizzle-orm';
import { sessions } from '../db/schema/index.js';
import { addSecondsToNow, MINUTE_SECONDS, NOW } from '../db/time.js';
import {
  ACCESS_TOKEN_LIFETIME_SECONDS,
  createInvalidTokenError,
  IS_ROTATION_UNCONFIRMED,
  SESSION_LIFETIME_SECONDS,
} from './authentication.js';
import { generateToken, hashToken } from './tokens.js';
import { getUser, serializeUser } from './users.js';

const ROTATION_GRACE_SECONDS = MINUTE_SECONDS;

// The new pair is a function of the presented token and a stored salt. A repeated request thus gets
// the same pair, although the database holds no token.
function deriveTokens(refreshToken, rotationSalt) {
  const deriveToken = (label) =>
    createHmac('sha256', refreshToken).update(`${label}:${rotationSalt}`).digest('base64url');
  return { accessToken: deriveToken('access'), refreshToken: deriveToken('refresh') };
}

/** Exchanges a refresh token for `{ userId, accessToken, refreshToken }`. */
async function rotateTokens(db, refreshToken) {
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

export async function refreshSession(db, refreshToken) {
  const { userId, ...tokens } = await rotateTokens(db, refreshToken);
  return { ...tokens, user: serializeUser(await getUser(db, userId)) };
}
