// The second half of single sign-on: the client exchanges the code that it received for a user.
import { and, eq, gt } from 'drizzle-orm';
import { ssoGrants } from '../db/schema/index.js';
import { addSecondsToNow, MINUTE_SECONDS, NOW } from '../db/time.js';
import { sendEmail } from '../mail/delivery.js';
import { renderInvitationRequiredEmail, renderSsoVerificationEmail } from '../mail/templates.js';
import {
  consumeEmailCode,
  createInvalidCodeError,
  EMAIL_CODE_LIFETIME_MINUTES,
  issueEmailCode,
} from '../services/emailCodes.js';
import { generateToken, hashToken } from '../services/tokens.js';
import { attachIdentity, findIdentityUser, isEmailAdmitted } from './identities.js';

const GRANT_LIFETIME_SECONDS = {
  code: MINUTE_SECONDS,
  verification: EMAIL_CODE_LIFETIME_MINUTES * MINUTE_SECONDS,
};

/** Stores an identity with its `clientCodeChallenge`, and returns the token that redeems it. */
export async function createGrant(db, type, columns) {
  const token = generateToken();
  const expiresAt = addSecondsToNow(GRANT_LIFETIME_SECONDS[type]);
  await db.insert(ssoGrants).values({ ...columns, type, tokenHash: hashToken(token), expiresAt });
  return token;
}

function matchesValidGrant(type, token) {
  return and(
    eq(ssoGrants.tokenHash, hashToken(token)),
    eq(ssoGrants.type, type),
    gt(ssoGrants.expiresAt, NOW),
  );
}

async function requestVerification(context, grant) {
  const { db, settings } = context;
  const { email } = grant;
  const code = await issueEmailCode(context, { email, purpose: 'sso' });
  const message = (await isEmailAdmitted(context, email))
    ? renderSsoVerificationEmail(settings, code)
    : renderInvitationRequiredEmail(settings);
  await sendEmail(context, { to: email, ...message });
  return { email, verificationToken: await createGrant(db, 'verification', grant) };
}

/** Returns `{ user }`, or `{ verification }` when the address must first be verified by email. */
export async function redeemSsoCode(context, { code, codeVerifier }) {
  const { db } = context;
  const [grant] = await db.delete(ssoGrants).where(matchesValidGrant('code', code)).returning();
  if (grant?.clientCodeChallenge !== hashToken(codeVerifier)) throw createInvalidCodeError();

  const user = await findIdentityUser(db, grant);
  if (user) return { user };
  if (grant.isEmailVerified) return { user: await attachIdentity(context, grant) };
  return { verification: await requestVerification(context, grant) };
}

/** Returns the user's row. */
export async function confirmSsoEmail(context, { verificationToken, code }) {
  const { db } = context;
  const isPresentedGrant = matchesValidGrant('verification', verificationToken);
  const [grant] = await db.select().from(ssoGrants).where(isPresentedGrant);
  if (!grant) throw createInvalidCodeError();
  await consumeEmailCode(db, { email: grant.email, purpose: 'sso', code });
  await db.delete(ssoGrants).where(isPresentedGrant);
  return attachIdentity(context, grant);
}
