import { eq } from 'drizzle-orm';
import { users } from '../db/schema/index.js';
import { createInvalidTokenError } from './authentication.js';
import { restampCreatorLinks } from './revisions.js';

export function serializeUser({ id, email, displayName, passwordHash, createdAt }) {
  return { id, email, displayName, hasPassword: passwordHash !== null, createdAt };
}

export async function findUserByEmail(db, email) {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user ?? null;
}

/** Throws `invalid_token` when the account was deleted after the request was authenticated. */
export async function getUser(db, userId) {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw createInvalidTokenError();
  return user;
}

/**
 * Serializes the changes to an account, and returns its row. Take this lock before any workspace's.
 * It does not block foreign key checks, so writes that hold a workspace's lock never wait for it.
 */
export async function lockUser(tx, userId) {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw createInvalidTokenError();
  return user;
}

export function updateProfile(db, caller, { displayName }) {
  return db.transaction(async (tx) => {
    const user = await lockUser(tx, caller.userId);
    if (displayName !== user.displayName) {
      await restampCreatorLinks(tx, user.id);
      await tx.update(users).set({ displayName }).where(eq(users.id, user.id));
    }
    return serializeUser({ ...user, displayName });
  });
}
