import { and, eq } from 'drizzle-orm';
import { ssoIdentities, users } from '../db/schema/index.js';
import { assertPermission } from '../services/access.js';
import { isSignupAllowed } from '../services/registration.js';
import { findUserByEmail } from '../services/users.js';

export async function findIdentityUser(db, { issuer, subject }) {
  const [row] = await db
    .select({ user: users })
    .from(ssoIdentities)
    .innerJoin(users, eq(users.id, ssoIdentities.userId))
    .where(and(eq(ssoIdentities.issuer, issuer), eq(ssoIdentities.subject, subject)));
  return row?.user ?? null;
}

/** Whether `email` has an account or may create one. */
export async function isEmailAdmitted(context, email) {
  return (await findUserByEmail(context.db, email)) !== null || isSignupAllowed(context, email);
}

/** Attaches an identity with a verified `email` to that address's account, new or existing. */
export async function attachIdentity(context, { issuer, subject, email, displayName }) {
  assertPermission(await isEmailAdmitted(context, email), 'This address requires an invitation');
  return context.db.transaction(async (tx) => {
    await tx.insert(users).values({ email, displayName }).onConflictDoNothing();
    const user = await findUserByEmail(tx, email);
    await tx
      .insert(ssoIdentities)
      .values({ issuer, subject, userId: user.id })
      .onConflictDoNothing();
    return user;
  });
}
