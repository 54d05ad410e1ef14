import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestCookieSession,
  createTestSession,
  createTestUser,
  createTestWorkspace,
  generateEmail,
  getEmailedCode,
  getLastEmail,
  isSignedIn,
  startTestServer,
} from '../../../test/helpers/index.js';
import { signIn } from '../../services/login.js';
import { getUser } from '../../services/users.js';

const PASSWORD = 'correct horse';
const NEW_PASSWORD = 'battery staple';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function logIn(email, password) {
  return server.request('POST', '/auth/login', { body: { email, password } });
}

function changePassword(user, currentPassword = PASSWORD) {
  const body = { currentPassword, newPassword: NEW_PASSWORD };
  return server.request('POST', '/me/password', { as: user, body });
}

async function resetPassword({ email }) {
  await server.request('POST', '/auth/password-reset', { body: { email } });
  return confirmReset(email);
}

function confirmReset(email) {
  const body = { email, code: getEmailedCode(server, email), password: NEW_PASSWORD };
  return server.request('POST', '/auth/password-reset/confirm', { body });
}

describe('POST /auth/login', () => {
  it('signs in with the right password', async () => {
    const user = await createTestUser(server, { password: PASSWORD });

    const { body } = await logIn(user.email, PASSWORD);

    expect(body).toMatchObject({ refreshToken: expect.any(String), user: { id: user.id } });
    expect(await isSignedIn(server, body)).toBe(true);
  });

  it('returns the same response for a wrong password, no password and no account', async () => {
    const user = await createTestUser(server, { password: PASSWORD });
    const ssoUser = await createTestUser(server);

    const { status, body } = await logIn(user.email, 'wrong password');

    expect([status, body.error.code]).toEqual([401, 'invalid_credentials']);
    expect(await logIn(ssoUser.email, PASSWORD)).toMatchObject({ status, body });
    expect(await logIn(generateEmail(), PASSWORD)).toMatchObject({ status, body });
  });

  it('accepts a password whose accents are composed differently', async () => {
    const user = await createTestUser(server, { password: 'crème brûlée'.normalize('NFC') });

    expect((await logIn(user.email, 'crème brûlée'.normalize('NFD'))).status).toBe(200);
  });

  it('starts no session when the password changed after it was verified', async () => {
    const user = await createTestUser(server, { password: PASSWORD });
    const verifiedUser = await getUser(server.db, user.id);
    await changePassword(user);

    await expect(signIn(server.db, verifiedUser, { sessionType: 'token' })).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });
});

describe('POST /me/password', () => {
  it('replaces the password', async () => {
    const user = await createTestUser(server, { password: PASSWORD });

    await changePassword(user);

    expect((await logIn(user.email, PASSWORD)).status).toBe(401);
    expect((await logIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  it('ends the other sessions', async () => {
    const user = await createTestUser(server, { password: PASSWORD });
    const tablet = await createTestSession(server, user);
    const browser = await createTestCookieSession(server, user);

    await changePassword(user);

    expect(await isSignedIn(server, user)).toBe(true);
    expect(await isSignedIn(server, tablet)).toBe(false);
    expect(await isSignedIn(server, browser)).toBe(false);
  });

  it("keeps the extension token of the caller's phone", async () => {
    const user = await createTestUser(server, { password: PASSWORD });
    const { id } = await createTestWorkspace(server, user);
    const { body: extension } = await server.request('POST', `/workspaces/${id}/extension-tokens`, {
      as: user,
    });

    await changePassword(user);

    expect(await isSignedIn(server, extension)).toBe(true);
  });

  it('reports a wrong current password on its field', async () => {
    const user = await createTestUser(server, { password: PASSWORD });

    const { status, body } = await changePassword(user, 'wrong password');

    expect(status).toBe(400);
    expect(Object.keys(body.error.details.fields)).toEqual(['currentPassword']);
  });
});

describe('password reset', () => {
  it('replaces the password', async () => {
    const user = await createTestUser(server, { password: PASSWORD });

    await resetPassword(user);

    expect((await logIn(user.email, PASSWORD)).status).toBe(401);
    expect((await logIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  it('leaves only the new session', async () => {
    const user = await createTestUser(server, { password: PASSWORD });

    const { body } = await resetPassword(user);

    expect(await isSignedIn(server, user)).toBe(false);
    expect(await isSignedIn(server, body)).toBe(true);
  });

  it('accepts a code once', async () => {
    const user = await createTestUser(server, { password: PASSWORD });
    await resetPassword(user);

    expect((await confirmReset(user.email)).status).toBe(400);
  });

  it('refuses a registration code', async () => {
    const email = generateEmail();
    await server.request('POST', '/auth/register', { body: { email } });
    await createTestUser(server, { email });

    expect((await confirmReset(email)).status).toBe(400);
  });

  it('reports only by email that an address has no account', async () => {
    const email = generateEmail();

    const { status } = await server.request('POST', '/auth/password-reset', { body: { email } });

    expect(status).toBe(202);
    expect(getLastEmail(server, email).subject).toBe('No Hopword account uses this address');
  });
});

describe('with PASSWORDS_ENABLED=false', () => {
  let ssoServer;
  beforeAll(async () => {
    const env = {
      PASSWORDS_ENABLED: 'false',
      OIDC_ISSUER: 'https://idp.example.test',
      OIDC_CLIENT_ID: 'hopword',
      OIDC_CLIENT_SECRET: 'secret',
    };
    ssoServer = await startTestServer({ env, ssoAccounts: [] });
  });
  afterAll(() => ssoServer.close());

  it('offers only single sign-on', async () => {
    const { body } = await ssoServer.request('GET', '/auth/options');

    expect(body).toEqual({ passwordsEnabled: false, ssoEnabled: true });
  });

  it.each([
    '/auth/register',
    '/auth/register/confirm',
    '/auth/login',
    '/auth/password-reset',
    '/auth/password-reset/confirm',
    '/me/password',
  ])('refuses POST %s', async (path) => {
    const user = await createTestUser(ssoServer, { password: PASSWORD });
    const body = { email: user.email, password: PASSWORD };

    expect((await ssoServer.request('POST', path, { as: user, body })).status).toBe(403);
  });
});
