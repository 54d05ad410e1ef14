// The first half of single sign-on, in a browser. Each step returns the URL to redirect it to.
import { eq, getTableColumns, lte } from 'drizzle-orm';
import { ssoRequests } from '../db/schema/index.js';
import { addSecondsToNow, MINUTE_SECONDS, NOW } from '../db/time.js';
import { generateToken, hashToken } from '../services/tokens.js';
import { createGrant } from './grants.js';
import { findIdentityUser, isEmailAdmitted } from './identities.js';

const REQUEST_LIFETIME_SECONDS = 15 * MINUTE_SECONDS;

export function getCallbackUrl({ publicUrl }) {
  return `${publicUrl}/auth/sso/callback`;
}

/** The only addresses that may receive a code. */
export function getRedirectUris({ publicUrl, appBundleId }) {
  return { dashboard: `${publicUrl}/app/sso`, phone: `${appBundleId}://sso` };
}

function reportProviderError(logger, redirectUri, error) {
  if (error.error === 'access_denied') return `${redirectUri}?error=sso_cancelled`;
  logger.warn({ error, oauthError: error.error }, 'Single sign-on failed');
  return `${redirectUri}?error=sso_failed`;
}

export async function startAuthorization(
  { db, logger, oidcClient, settings },
  { redirectUri, codeChallenge },
) {
  const checks = { state: generateToken(), nonce: generateToken(), codeVerifier: generateToken() };
  await db.insert(ssoRequests).values({
    stateHash: hashToken(checks.state),
    nonce: checks.nonce,
    providerCodeVerifier: checks.codeVerifier,
    clientCodeChallenge: codeChallenge,
    redirectUri,
    expiresAt: addSecondsToNow(REQUEST_LIFETIME_SECONDS),
  });
  try {
    return await oidcClient.buildAuthorizationUrl({
      callbackUrl: getCallbackUrl(settings),
      ...checks,
    });
  } catch (error) {
    return reportProviderError(logger, redirectUri, error);
  }
}

// An unverified address is never refused here, which would reveal whether it has an account.
async function isSignupRefused(context, identity) {
  if (!identity.isEmailVerified || (await findIdentityUser(context.db, identity))) return false;
  return !(await isEmailAdmitted(context, identity.email));
}

/** `query` is the query string with which the provider called back. */
export async function completeAuthorization(context, query = '') {
  const { db, logger, oidcClient, settings } = context;
  const responseUrl = new URL(`${getCallbackUrl(settings)}?${query}`);
  const state = responseUrl.searchParams.get('state') ?? '';
  const [ssoRequest] = await db
    .delete(ssoRequests)
    .where(eq(ssoRequests.stateHash, hashToken(state)))
    .returning({ ...getTableColumns(ssoRequests), isExpired: lte(ssoRequests.expiresAt, NOW) });
  const redirectUri = ssoRequest?.redirectUri ?? getRedirectUris(settings).dashboard;
  if (!ssoRequest || ssoRequest.isExpired) return `${redirectUri}?error=sso_failed`;

  const { nonce, providerCodeVerifier: codeVerifier, clientCodeChallenge } = ssoRequest;
  let identity;
  try {
    identity = await oidcClient.fetchIdentity({ responseUrl, state, nonce, codeVerifier });
  } catch (error) {
    return reportProviderError(logger, redirectUri, error);
  }
  if (await isSignupRefused(context, identity)) return `${redirectUri}?error=signup_not_allowed`;
  const code = await createGrant(db, 'code', { ...identity, clientCodeChallenge });
  return `${redirectUri}?code=${code}`;
}
