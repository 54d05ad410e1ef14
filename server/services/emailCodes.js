import { randomInt } from 'node:crypto';
import { createValidationError, EMAIL_CODE_LENGTH } from '@hopword/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { emailCodes } from '../db/schema/index.js';
import { addSecondsToNow, MINUTE_SECONDS, NOW } from '../db/time.js';
import { hashPassword, verifyPassword } from './passwords.js';

export const EMAIL_CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;

export function createInvalidCodeError() {
  return createValidationError({ code: 'That code is wrong or has expired' });
}

/**
 * Returns a new code, which replaces the previous one. Callers issue it even when they will not mail
 * it, so that limits and durations are the same for every address.
 */
export async function issueEmailCode({ db, rateLimiter }, { email, purpose }) {
  await rateLimiter.consumePoints('codeRequestByEmail', email);
  await rateLimiter.consumePoints('dailyCodeRequestByEmail', email);

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const columns = {
    // A fast hash of so short a secret could be reversed within its lifetime.
    codeHash: await hashPassword(code),
    attemptCount: 0,
    expiresAt: addSecondsToNow(EMAIL_CODE_LIFETIME_MINUTES * MINUTE_SECONDS),
  };
  await db
    .insert(emailCodes)
    .values({ email, purpose, ...columns })
    .onConflictDoUpdate({ target: [emailCodes.email, emailCodes.purpose], set: columns });
  return code;
}

/** Throws unless `code` is valid. Call it outside a transaction, so that a failed attempt counts. */
export async function consumeEmailCode(db, { email, purpose, code }) {
  const isRequestedCode = and(eq(emailCodes.email, email), eq(emailCodes.purpose, purpose));
  const [row] = await db
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(
      and(
        isRequestedCode,
        lt(emailCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(emailCodes.expiresAt, NOW),
      ),
    )
    .returning({ codeHash: emailCodes.codeHash });
  if (!(await verifyPassword(row?.codeHash, code))) throw createInvalidCodeError();

  const { rowCount } = await db
    .delete(emailCodes)
    .where(and(isRequestedCode, eq(emailCodes.codeHash, row.codeHash)));
  if (rowCount === 0) throw createInvalidCodeError();
}
