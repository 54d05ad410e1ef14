import { createEndpoints } from './createEndpoints.js';
import { createTransport } from './createTransport.js';

/**
 * The API for one user on one server. `tokens` is `{ accessToken, refreshToken }`; it has no
 * `refreshToken` for an extension, and is absent for a cookie session or an anonymous caller.
 */
export function createApi({
  tokens: initialTokens,
  onTokensRefreshed,
  onSessionExpired,
  ...options
}) {
  let tokens = initialTokens;
  let pendingRefresh = null;
  const getAccessToken = () => tokens?.accessToken;
  const sendRequest = createTransport({ ...options, getAccessToken });

  async function refreshTokens() {
    const expiredTokens = tokens;
    const data = { refreshToken: expiredTokens.refreshToken };
    try {
      const session = await sendRequest({ method: 'POST', url: '/auth/refresh', data });
      if (tokens !== expiredTokens) return;
      tokens = { accessToken: session.accessToken, refreshToken: session.refreshToken };
      await onTokensRefreshed?.(tokens);
    } catch (error) {
      if (error.code === 'invalid_token' && tokens === expiredTokens) onSessionExpired?.();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function sendWithRefresh(config) {
    const usedTokens = tokens;
    try {
      return await sendRequest(config);
    } catch (error) {
      if (error.code !== 'invalid_token') throw error;
      // The 401 concerns credentials that a refresh or a sign-in has since replaced.
      if (tokens !== usedTokens) return sendRequest(config);
      if (!tokens?.refreshToken) {
        onSessionExpired?.();
        throw error;
      }
      await (pendingRefresh ??= refreshTokens());
      return sendRequest(config);
    }
  }

  return {
    ...createEndpoints(options.serverUrl, sendWithRefresh),
    getAccessToken,
    setTokens(newTokens) {
      // The copy gives a cookie session, which has no tokens, a new identity too.
      tokens = { ...newTokens };
    },
  };
}
