import { createValidationError } from '@hopword/core';
import { and, eq } from 'drizzle-orm';
import { sessions, users } from '../db/schema/index.js';
import { sendEmail } from '../mail/delivery.js';
import { renderMissingAccountEmail, renderPasswordResetEmail } from '../mail/templates.js';
import { consumeEmailCode, createInvalidCodeError, issueEmailCode } from './emailCodes.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { endOtherSessions, endSessions } from './sessions.js';
import { findUserByEmail, getUser } from './users.js';

function createWrongPasswordError() {
  return createValidationError({ currentPassword: "That isn't your current password" });
}

/** Always sends one email, so that only the address's owner learns whether it has an account. */
export async function requestPasswordReset(context, { email }) {
  const { db, settings } = context;
  const code = await issueEmailCode(context, { email, purpose: 'password_reset' });
  const user = await findUserByEmail(db, email);
  const message = user
    ? renderPasswordResetEmail(settings, code)
    : renderMissingAccountEmail(settings);
  await sendEmail(context, { to: email, ...message });
}

/** Sets the password, ends every session and returns the user's row. */
export async function confirmPasswordReset(db, { email, code, password }) {
  await consumeEmailCode(db, { email, purpose: 'password_reset', code });
  const passwordHash = await hashPassword(password);
  return db.transaction(async (tx) => {
    const [user] = await tx
      .update(users)
      .set({ passwordHash })
      .where(eq(users.email, email))
      .returning();
    if (!user) throw createInvalidCodeError();
    await endSessions(tx, eq(sessions.userId, user.id));
    return user;
  });
}

export async function changePassword(
  { db, rateLimiter },
  caller,
  { currentPassword, newPassword },
) {
  await rateLimiter.consumePoints('passwordChangeByUser', caller.userId);
  const user = await getUser(db, caller.userId);
  if (!(await verifyPassword(user.passwordHash, currentPassword))) throw createWrongPasswordError();

  const passwordHash = await hashPassword(newPassword);
  await db.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(users)
      .set({ passwordHash })
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)));
    if (rowCount === 0) throw createWrongPasswordError();
    await endOtherSessions(tx, caller);
  });
}
