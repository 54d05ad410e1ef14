import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import {
  addSsoAccount,
  authorizeSso,
  createTestUser,
  generateEmail,
  logInAtProvider,
  PHONE_REDIRECT_URI,
  startSso,
  startTestServer,
} from '../../../test/helpers/index.js';
import { ssoGrants, ssoRequests } from '../../db/schema/index.js';

let server;
beforeAll(async () => {
  server = await startTestServer({ ssoAccounts: [] });
});
afterAll(() => server.close());

function redeemCode({ code, codeVerifier }, fields) {
  return server.request('POST', '/auth/sso/redeem', { body: { code, codeVerifier, ...fields } });
}

async function signIn(account) {
  return (await redeemCode(await authorizeSso(server, account))).body;
}

async function fetchCallbackUrl() {
  const { response } = await startSso(server);
  return logInAtProvider(response.headers.get('Location'), addSsoAccount(server));
}

async function fetchReturnUrl({ pathname, search }) {
  return (await server.request('GET', pathname + search)).headers.get('Location');
}

describe('a verified identity', () => {
  it('gets a new account without a password', async () => {
    const account = addSsoAccount(server);

    const { body } = await server.request('GET', '/me', { as: await signIn(account) });

    expect(body).toMatchObject({
      email: account.email,
      displayName: account.name,
      hasPassword: false,
    });
  });

  it('joins the account that has its address', async () => {
    const user = await createTestUser(server, { email: generateEmail('other.example.test') });

    const session = await signIn(addSsoAccount(server, { email: user.email.toUpperCase() }));

    expect(session.user.id).toBe(user.id);
  });

  it("keeps its account when its address changes to someone else's", async () => {
    const account = addSsoAccount(server);
    const { user } = await signIn(account);

    account.email = (await createTestUser(server)).email;

    expect((await signIn(account)).user).toEqual(user);
  });

  it('signs in to the dashboard with a cookie', async () => {
    const authorization = await authorizeSso(
      server,
      addSsoAccount(server),
      `${server.url}/app/sso`,
    );

    const { headers } = await redeemCode(authorization, { sessionType: 'cookie' });

    expect(authorization.returnUrl).toBe(`${server.url}/app/sso?code=${authorization.code}`);
    expect(headers.get('Set-Cookie')).toMatch(/^hopword_session=/);
  });

  it('needs an invitation outside SIGNUP_DOMAINS', async () => {
    const account = addSsoAccount(server, { email: generateEmail('other.example.test') });

    const { returnUrl } = await authorizeSso(server, account);

    expect(returnUrl).toBe(`${PHONE_REDIRECT_URI}?error=signup_not_allowed`);
  });
});

describe('GET /auth/sso/start', () => {
  it.each([
    'https://other.example.test/app/sso',
    'app://sso',
    `${PHONE_REDIRECT_URI}.example.test`,
  ])('refuses the return address %s', async (redirectUri) => {
    const { response } = await startSso(server, redirectUri);

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.error.details.fields)).toEqual(['redirectUri']);
  });

  it('returns sso_failed while the provider is down', async () => {
    const otherServer = await startTestServer({ ssoAccounts: [] });
    onTestFinished(otherServer.close);
    await otherServer.oidcProvider.close();

    const { response } = await startSso(otherServer);

    expect(response.headers.get('Location')).toBe(`${PHONE_REDIRECT_URI}?error=sso_failed`);
  });

  it('is neither offered nor served without a provider', async () => {
    const otherServer = await startTestServer();
    onTestFinished(otherServer.close);

    expect((await otherServer.request('GET', '/auth/options')).body.ssoEnabled).toBe(false);
    expect((await startSso(otherServer)).response.status).toBe(404);
  });
});

describe('GET /auth/sso/callback', () => {
  it('reports a cancelled login', async () => {
    const { returnUrl } = await authorizeSso(server);

    expect(returnUrl).toBe(`${PHONE_REDIRECT_URI}?error=sso_cancelled`);
  });

  it('refuses an unknown state', async () => {
    const callbackUrl = await fetchCallbackUrl();
    callbackUrl.searchParams.set('state', 'wrong');

    expect(await fetchReturnUrl(callbackUrl)).toBe(`${server.url}/app/sso?error=sso_failed`);
  });

  it('refuses the state of another sign-in', async () => {
    const [callbackUrl, otherUrl] = await Promise.all([fetchCallbackUrl(), fetchCallbackUrl()]);
    callbackUrl.searchParams.set('state', otherUrl.searchParams.get('state'));

    expect(await fetchReturnUrl(callbackUrl)).toBe(`${PHONE_REDIRECT_URI}?error=sso_failed`);
  });

  it.each([
    ['an ID token with another nonce', { nonce: 'other' }],
    ['an expired sign-in', { expiresAt: new Date(0) }],
  ])('refuses %s', async (_description, columns) => {
    const callbackUrl = await fetchCallbackUrl();
    await server.db.update(ssoRequests).set(columns);

    expect(await fetchReturnUrl(callbackUrl)).toBe(`${PHONE_REDIRECT_URI}?error=sso_failed`);
  });

  it('refuses a repeated callback', async () => {
    const { callbackPath } = await authorizeSso(server, addSsoAccount(server));

    const { headers } = await server.request('GET', callbackPath);

    expect(headers.get('Location')).toBe(`${server.url}/app/sso?error=sso_failed`);
  });
});

describe('POST /auth/sso/redeem', () => {
  it('refuses a reused code', async () => {
    const authorization = await authorizeSso(server, addSsoAccount(server));

    const responses = await Promise.all([redeemCode(authorization), redeemCode(authorization)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('refuses a wrong verifier', async () => {
    const authorization = await authorizeSso(server, addSsoAccount(server));

    const { body } = await redeemCode({ ...authorization, codeVerifier: 'wrong' });

    expect(body.error.details.fields).toEqual({ code: 'That code is wrong or has expired' });
  });

  it('refuses an expired code', async () => {
    const authorization = await authorizeSso(server, addSsoAccount(server));
    await server.db.update(ssoGrants).set({ expiresAt: new Date(0) });

    const { body } = await redeemCode(authorization);

    expect(body.error.details.fields).toEqual({ code: 'That code is wrong or has expired' });
  });
});
