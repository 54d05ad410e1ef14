// Single sign-on with a provider that has not verified the email address.
import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  addSsoAccount,
  authorizeSso,
  createTestUser,
  generateEmail,
  getEmailedCode,
  startTestServer,
} from '../../../test/helpers/index.js';

let server;
beforeAll(async () => {
  server = await startTestServer({ ssoAccounts: [] });
});
afterAll(() => server.close());

function addUnverifiedAccount(email = generateEmail()) {
  return addSsoAccount(server, { email, email_verified: false });
}

async function signIn(account) {
  const { code, codeVerifier } = await authorizeSso(server, account);
  const response = await server.request('POST', '/auth/sso/redeem', {
    body: { code, codeVerifier },
  });
  return { ...response, codeVerifier };
}

function confirmEmail({ email, verificationToken }, code = getEmailedCode(server, email)) {
  return server.request('POST', '/auth/sso/confirm', { body: { verificationToken, code } });
}

it('gives no session for the account that has the address', async () => {
  const { email } = await createTestUser(server);

  const { status, body } = await signIn(addUnverifiedAccount(email));

  expect(status).toBe(202);
  expect(body).toEqual({ email, verificationToken: expect.any(String) });
});

it('joins that account once the emailed code is entered', async () => {
  const user = await createTestUser(server);
  const { body: verification } = await signIn(addUnverifiedAccount(user.email));

  const { body } = await confirmEmail(verification);

  expect(body.user.id).toBe(user.id);
});

it('asks for the code only the first time', async () => {
  const account = addUnverifiedAccount();
  await confirmEmail((await signIn(account)).body);

  expect((await signIn(account)).status).toBe(200);
});

it('refuses the code that was mailed to another address', async () => {
  const { body: verification } = await signIn(addUnverifiedAccount());
  const { body: otherVerification } = await signIn(addUnverifiedAccount());

  const { status } = await confirmEmail(
    verification,
    getEmailedCode(server, otherVerification.email),
  );

  expect(status).toBe(400);
});

it('refuses the verification token as a sign-in code', async () => {
  const { body, codeVerifier } = await signIn(addUnverifiedAccount());

  const { status } = await server.request('POST', '/auth/sso/redeem', {
    body: { code: body.verificationToken, codeVerifier },
  });

  expect(status).toBe(400);
});

it('returns 202 outside SIGNUP_DOMAINS, but mails no code', async () => {
  const email = generateEmail('other.example.test');

  const { status } = await signIn(addUnverifiedAccount(email));

  expect(status).toBe(202);
  expect(getEmailedCode(server, email)).toBeUndefined();
});
