import { AppError } from '@hopword/core';
import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { prepareQuery } from '../db/prepareQuery.js';
import { sessions } from '../db/schema/index.js';
import { addSecondsToNow, DAY_SECONDS, MINUTE_SECONDS, NOW } from '../db/time.js';
import { hashToken } from './tokens.js';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * MINUTE_SECONDS;

/** How long each type of session lasts after its last use. */
export const SESSION_LIFETIME_SECONDS = {
  cookie: 30 * DAY_SECONDS,
  token: 90 * DAY_SECONDS,
  extension: 365 * DAY_SECONDS,
};

/** True from a rotation until the first request with the new access token, which renews the session. */
export const IS_ROTATION_UNCONFIRMED = sql`(${sessions.lastUsedAt} = ${sessions.rotatedAt}) is true`;

const IS_RENEWAL_DUE = or(
  sql`${sessions.lastUsedAt} < now() - interval '5 minutes'`,
  IS_ROTATION_UNCONFIRMED,
);

/** The columns of a `caller`: the authenticated session that services take as an argument. */
export const CALLER_COLUMNS = {
  sessionId: sessions.id,
  userId: sessions.userId,
  sessionType: sessions.type,
  scopeWorkspaceId: sessions.scopeWorkspaceId,
  selectedWorkspaceId: sessions.selectedWorkspaceId,
  isRenewalDue: IS_RENEWAL_DUE,
};

export function createInvalidTokenError() {
  return new AppError('invalid_token', 'The token is missing, invalid or expired');
}

/** The SQL condition for the unexpired session with `tokenHash`, a value or a placeholder. */
export function matchesValidSession(tokenHash) {
  return and(
    eq(sessions.tokenHash, tokenHash),
    gt(sessions.expiresAt, NOW),
    or(isNull(sessions.tokenExpiresAt), gt(sessions.tokenExpiresAt, NOW)),
  );
}

const queryCaller = prepareQuery('caller', (db) =>
  db
    .select(CALLER_COLUMNS)
    .from(sessions)
    .where(matchesValidSession(sql.placeholder('tokenHash'))),
);

/** Returns the caller that `token` authenticates, or null. */
export async function findCaller(db, token) {
  const [caller] = await queryCaller(db, { tokenHash: hashToken(token) });
  return caller ?? null;
}

/** Restarts the session's lifetime. Call it only when `caller.isRenewalDue`, to keep writes rare. */
export async function renewSession(db, caller) {
  await db
    .update(sessions)
    .set({
      lastUsedAt: NOW,
      expiresAt: addSecondsToNow(SESSION_LIFETIME_SECONDS[caller.sessionType]),
    })
    .where(and(eq(sessions.id, caller.sessionId), IS_RENEWAL_DUE));
}
