import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import {
  createTestUser,
  generateEmail,
  getEmailedCode,
  getLastEmail,
  startTestServer,
} from '../../../test/helpers/index.js';
import { emailCodes, users } from '../../db/schema/index.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function requestRegistration(email) {
  return server.request('POST', '/auth/register', { body: { email } });
}

async function requestCode(email = generateEmail()) {
  await requestRegistration(email);
  return { email, code: getEmailedCode(server, email) };
}

function confirmCode(fields) {
  const body = { password: 'correct horse', displayName: 'Ada', ...fields };
  return server.request('POST', '/auth/register/confirm', { body });
}

function sendWrongCodes({ email, code }, attemptCount) {
  const wrongCode = code === '00000000' ? '11111111' : '00000000';
  return Promise.all(
    Array.from({ length: attemptCount }, () => confirmCode({ email, code: wrongCode })),
  );
}

describe('POST /auth/register', () => {
  it('returns the same response for a new, a registered and a disallowed address', async () => {
    const user = await createTestUser(server);

    const responses = await Promise.all(
      [generateEmail(), user.email, generateEmail('other.example.test')].map(requestRegistration),
    );

    expect(responses.map(({ status, body }) => [status, body])).toEqual(Array(3).fill([202, {}]));
  });

  it('mails no code to an address that has an account', async () => {
    const { email } = await createTestUser(server);

    await requestRegistration(email);

    expect(getLastEmail(server, email).subject).toBe('You already have a Hopword account');
  });

  it('tells an address outside SIGNUP_DOMAINS to ask for an invitation', async () => {
    const { email, code } = await requestCode(generateEmail('other.example.test'));

    expect(code).toBeUndefined();
    expect(getLastEmail(server, email).text).toContain('Ask for an invitation');
  });

  it('mails a code to any address when SIGNUP_DOMAINS is *', async () => {
    const openServer = await startTestServer({ env: { SIGNUP_DOMAINS: '*' } });
    onTestFinished(openServer.close);
    const email = generateEmail('other.example.test');

    await openServer.request('POST', '/auth/register', { body: { email } });

    expect(getEmailedCode(openServer, email)).toHaveLength(8);
  });
});

describe('POST /auth/register/confirm', () => {
  it('creates the account and signs in', async () => {
    const { email, code } = await requestCode();

    const { status, body } = await confirmCode({ email: ` ${email.toUpperCase()} `, code });

    expect(status).toBe(201);
    expect(body.user).toEqual({
      id: expect.any(String),
      email,
      displayName: 'Ada',
      hasPassword: true,
      createdAt: expect.any(String),
    });
    expect((await server.request('GET', '/me', { as: body })).body).toEqual(body.user);
  });

  it('stores the password as an Argon2id hash', async () => {
    const { body } = await confirmCode(await requestCode());

    const [user] = await server.db.select().from(users).where(eq(users.id, body.user.id));

    expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it('reports a wrong code on the code field', async () => {
    const [{ status, body }] = await sendWrongCodes(await requestCode(), 1);

    expect(status).toBe(400);
    expect(body.error.details.fields).toEqual({ code: 'That code is wrong or has expired' });
  });

  it.each([
    [4, 201],
    [5, 400],
  ])(
    'after %i wrong attempts, answers the right code with %i',
    async (attemptCount, expectedStatus) => {
      const fields = await requestCode();
      await sendWrongCodes(fields, attemptCount);

      expect((await confirmCode(fields)).status).toBe(expectedStatus);
    },
  );

  it('refuses an expired code', async () => {
    const fields = await requestCode();
    await server.db
      .update(emailCodes)
      .set({ expiresAt: new Date(0) })
      .where(eq(emailCodes.email, fields.email));

    expect((await confirmCode(fields)).status).toBe(400);
  });

  it("refuses another address's code", async () => {
    const [{ email }, { code }] = await Promise.all([requestCode(), requestCode()]);

    expect((await confirmCode({ email, code })).status).toBe(400);
  });

  it('accepts only the latest code', async () => {
    const first = await requestCode();
    const second = await requestCode(first.email);

    expect((await confirmCode(first)).status).toBe(400);
    expect((await confirmCode(second)).status).toBe(201);
  });

  it('accepts a code once when it is sent twice in parallel', async () => {
    const fields = await requestCode();

    const responses = await Promise.all([confirmCode(fields), confirmCode(fields)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 400]);
  });

  it('keeps the code valid when another field is invalid', async () => {
    const fields = await requestCode();

    const { body } = await confirmCode({ ...fields, password: 'short' });

    expect(body.error.details.fields).toEqual({ password: 'Use at least 8 characters' });
    expect((await confirmCode(fields)).status).toBe(201);
  });
});
