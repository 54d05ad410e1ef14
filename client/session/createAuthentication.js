import { AppError, splitUrl } from '@hopword/core';
import { rethrowUnexpectedError } from '../errors.js';

const SSO_ERROR_CODES = ['sso_cancelled', 'signup_not_allowed'];

function readSsoCode(callbackUrl) {
  const parameters = new URLSearchParams(splitUrl(callbackUrl).query);
  if (parameters.has('code')) return parameters.get('code');
  const reason = parameters.get('error');
  const errorCode = SSO_ERROR_CODES.includes(reason) ? reason : 'sso_failed';
  throw new AppError(errorCode, `Single sign-on returned error "${reason}"`);
}

/** The ways to sign in and out. `sessionType` is 'token' or 'cookie'. */
export function createAuthentication({ session, sessionType, deviceName }) {
  const { store, createServerApi, beginSession, clearAccount } = session;
  const sessionFields = sessionType === 'cookie' ? { deviceName, sessionType } : { deviceName };

  async function requestSession(endpointName, body) {
    const { serverUrl } = store.getState();
    const response = await createServerApi()[endpointName]({ ...body, ...sessionFields });
    // Tokens must never reach a server that the user switched to in the meantime.
    if (response.user && store.getState().serverUrl === serverUrl) await beginSession(response);
    return response;
  }

  /** Another user may have signed in while a request of `account` was pending. */
  async function clearIfCurrent(account) {
    if (store.getState().account === account) await clearAccount();
  }

  async function signOut() {
    const { account, isOffline } = store.getState();
    if (!account) return;
    account.stopSync();
    if (!isOffline) await account.flushVisits();
    // The cookie now belongs to the next user.
    if (sessionType === 'cookie' && store.getState().account !== account) return;
    const sessionEnded = account.api.signOut();
    if (sessionType === 'token') {
      sessionEnded.catch(rethrowUnexpectedError);
    } else {
      // Only the server can remove the HttpOnly cookie, so the browser stays signed in without it.
      await sessionEnded.catch((error) => {
        if (error.code === 'invalid_token') return;
        account.startSync();
        throw error;
      });
    }
    await clearIfCurrent(account);
  }

  return {
    signOut,
    changeServer: session.changeServer,
    getAuthOptions: () => createServerApi().getAuthOptions(),
    signIn: (body) => requestSession('signIn', body),
    requestRegistration: (body) => createServerApi().requestRegistration(body),
    confirmRegistration: (body) => requestSession('confirmRegistration', body),
    requestPasswordReset: (body) => createServerApi().requestPasswordReset(body),
    confirmPasswordReset: (body) => requestSession('confirmPasswordReset', body),
    getSsoUrl: (parameters) => createServerApi().getSsoUrl(parameters),
    confirmSsoEmail: (body) => requestSession('confirmSsoEmail', body),

    /** Signs in and resolves to null, or to `{ email, verificationToken }` for `confirmSsoEmail`. */
    async completeSso({ callbackUrl, codeVerifier }) {
      const code = readSsoCode(callbackUrl);
      const response = await requestSession('redeemSsoCode', { code, codeVerifier });
      return response.user ? null : response;
    },

    /** Follows another browser tab, which shares the cookie. `user` is null after its sign-out. */
    followSession: (user) => (user ? beginSession({ user }) : clearAccount()),

    async deleteAccount() {
      const { account } = store.getState();
      await account.api.deleteAccount();
      await clearIfCurrent(account);
    },
  };
}
