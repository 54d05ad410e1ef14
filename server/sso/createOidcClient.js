import * as openid from 'openid-client';
import { hasVerifiedEmail, readIdentity } from './claims.js';

const PROVIDER_TIMEOUT_SECONDS = 8;

/**
 * Discovers the provider on first use, so that the server starts and serves links while the provider
 * is down. `discoveryOptions` go to openid-client's `discovery`.
 */
export function createOidcClient({ issuer, clientId, clientSecret }, discoveryOptions) {
  let configuration;

  async function getConfiguration() {
    configuration ??= await openid.discovery(new URL(issuer), clientId, clientSecret, undefined, {
      timeout: PROVIDER_TIMEOUT_SECONDS,
      ...discoveryOptions,
    });
    return configuration;
  }

  return {
    async buildAuthorizationUrl({ callbackUrl, state, nonce, codeVerifier }) {
      const url = openid.buildAuthorizationUrl(await getConfiguration(), {
        redirect_uri: callbackUrl,
        scope: 'openid email profile',
        state,
        nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      });
      return url.href;
    },

    /** Redeems the provider's response for `{ issuer, subject, email, isEmailVerified, displayName }`. */
    async fetchIdentity({ responseUrl, state, nonce, codeVerifier }) {
      const config = await getConfiguration();
      const tokens = await openid.authorizationCodeGrant(config, responseUrl, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: codeVerifier,
      });
      const idTokenClaims = tokens.claims();
      const isComplete = hasVerifiedEmail(idTokenClaims) && idTokenClaims.name;
      if (isComplete || !config.serverMetadata().userinfo_endpoint) {
        return readIdentity(idTokenClaims);
      }
      const userInfo = await openid.fetchUserInfo(config, tokens.access_token, idTokenClaims.sub);
      return readIdentity(idTokenClaims, userInfo);
    },
  };
}
