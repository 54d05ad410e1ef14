import { AppError } from '@hopword/core';
import { verifyPassword } from './passwords.js';
import { createSession } from './sessions.js';
import { findUserByEmail, lockUser, serializeUser } from './users.js';

function createInvalidCredentialsError() {
  return new AppError('invalid_credentials', 'The email address or the password is wrong');
}

/** Returns the user's row. `network` identifies the client for the rate limits. */
export async function verifyLogin({ db, rateLimiter }, { email, password, network }) {
  // Attempts are counted first, so that parallel requests cannot exceed a limit. The account's own
  // limit comes last, so that a single network cannot use it up and lock the owner out.
  const accountAndNetwork = `${email} ${network}`;
  await rateLimiter.consumePoints('loginByAccountAndNetwork', accountAndNetwork);
  await rateLimiter.consumePoints('loginByNetwork', network);
  await rateLimiter.consumePoints('loginByAccount', email);

  const user = await findUserByEmail(db, email);
  if (!(await verifyPassword(user?.passwordHash, password))) throw createInvalidCredentialsError();

  await Promise.all([
    rateLimiter.resetPoints('loginByAccountAndNetwork', accountAndNetwork),
    rateLimiter.refundPoint('loginByNetwork', network),
    rateLimiter.refundPoint('loginByAccount', email),
  ]);
  return user;
}

/** Starts a session for the row of an authenticated user. */
export function signIn(db, user, { sessionType, deviceName }) {
  return db.transaction(async (tx) => {
    // A password change ends the other sessions, so one that was verified before it must not start.
    const { passwordHash } = await lockUser(tx, user.id);
    if (passwordHash !== user.passwordHash) throw createInvalidCredentialsError();
    const { accessToken, refreshToken } = await createSession(tx, {
      userId: user.id,
      type: sessionType,
      deviceName,
    });
    return { accessToken, refreshToken, user: serializeUser(user) };
  });
}
