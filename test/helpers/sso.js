import { randomUUID } from 'node:crypto';
import { generateToken, hashToken } from '../../server/services/tokens.js';
import { generateEmail } from './fixtures.js';

export const PHONE_REDIRECT_URI = 'com.hopword.app://sso';

/** Adds a login to the identity provider of a server that was started with `ssoAccounts`. */
export function addSsoAccount({ oidcProvider }, claims) {
  const account = {
    sub: randomUUID(),
    name: 'Noor Haddad',
    email: generateEmail(),
    email_verified: true,
    ...claims,
  };
  oidcProvider.accounts.push(account);
  return account;
}

/** Acts as a browser at the provider, and returns the callback URL. Cancels without `account`. */
export async function logInAtProvider(authorizationUrl, account) {
  const { origin } = new URL(authorizationUrl);
  const cookies = [];
  let url = new URL(authorizationUrl);
  while (url.origin === origin) {
    const isLoginPage = url.pathname.startsWith('/interaction/');
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { Cookie: cookies.join('; ') },
      ...(isLoginPage && {
        method: 'POST',
        body: new URLSearchParams(account && { accountId: account.sub }),
      }),
    });
    const body = await response.text();
    const location = response.headers.get('Location');
    if (!location) throw new Error(`The provider answered ${response.status}: ${body}`);
    cookies.unshift(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
    url = new URL(location, origin);
  }
  return url;
}

/** Calls `/auth/sso/start`, and returns its `response` with the `codeVerifier`. */
export async function startSso(server, redirectUri = PHONE_REDIRECT_URI) {
  const codeVerifier = generateToken();
  const query = new URLSearchParams({ redirectUri, codeChallenge: hashToken(codeVerifier) });
  return { codeVerifier, response: await server.request('GET', `/auth/sso/start?${query}`) };
}

/** Runs the browser's part of single sign-on. `returnUrl` is the address that the client receives. */
export async function authorizeSso(server, account, redirectUri) {
  const { codeVerifier, response } = await startSso(server, redirectUri);
  const { pathname, search } = await logInAtProvider(response.headers.get('Location'), account);
  const callbackPath = pathname + search;
  const returnUrl = (await server.request('GET', callbackPath)).headers.get('Location');
  return {
    callbackPath,
    returnUrl,
    code: new URL(returnUrl).searchParams.get('code'),
    codeVerifier,
  };
}
