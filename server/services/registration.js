import { and, eq } from 'drizzle-orm';
import { memberships, users } from '../db/schema/index.js';
import { sendEmail } from '../mail/delivery.js';
import {
  renderExistingAccountEmail,
  renderInvitationRequiredEmail,
  renderRegistrationEmail,
} from '../mail/templates.js';
import { consumeEmailCode, createInvalidCodeError, issueEmailCode } from './emailCodes.js';
import { hashPassword } from './passwords.js';
import { findUserByEmail } from './users.js';

export async function isSignupAllowed({ db, settings }, email) {
  const [, domain] = email.split('@');
  if (settings.signupDomains.includes('*') || settings.signupDomains.includes(domain)) return true;
  const isInvitation = and(eq(memberships.email, email), eq(memberships.status, 'pending'));
  return (await db.$count(memberships, isInvitation)) > 0;
}

async function renderRegistrationReply({ db, settings }, { email, code }) {
  if (await findUserByEmail(db, email)) return renderExistingAccountEmail(settings);
  if (await isSignupAllowed({ db, settings }, email)) {
    return renderRegistrationEmail(settings, code);
  }
  return renderInvitationRequiredEmail(settings);
}

/** Always sends one email, so that only the address's owner learns whether it has an account. */
export async function requestRegistration(context, { email }) {
  const code = await issueEmailCode(context, { email, purpose: 'registration' });
  const message = await renderRegistrationReply(context, { email, code });
  await sendEmail(context, { to: email, ...message });
}

/** Creates the account and returns its row. */
export async function confirmRegistration(
  { db, settings },
  { email, code, password, displayName },
) {
  await consumeEmailCode(db, { email, purpose: 'registration', code });
  // The invitation may have been revoked since the code was sent.
  if (!(await isSignupAllowed({ db, settings }, email))) throw createInvalidCodeError();
  const passwordHash = await hashPassword(password);
  const [user] = await db
    .insert(users)
    .values({ email, displayName, passwordHash })
    .onConflictDoNothing()
    .returning();
  if (!user) throw createInvalidCodeError();
  return user;
}
