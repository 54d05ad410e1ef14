import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import {
  createTestCookieSession,
  createTestUser,
  startTestServer,
} from '../../../test/helpers/index.js';
import { sessions } from '../../db/schema/index.js';

const DAY_MS = 24 * 60 * 60 * 1000;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function logInWithCookie(targetServer) {
  const { email, password } = await createTestUser(targetServer, { password: 'correct horse' });
  return targetServer.request('POST', '/auth/login', {
    body: { email, password, sessionType: 'cookie' },
  });
}

async function createBrowserSession() {
  return createTestCookieSession(server, await createTestUser(server));
}

it('sets an HttpOnly, SameSite=Lax cookie in place of tokens', async () => {
  const { headers, body } = await logInWithCookie(server);

  expect(Object.keys(body)).toEqual(['user']);
  expect(headers.get('Set-Cookie')).toMatch(
    /^hopword_session=[\w-]{43}; Max-Age=2592000; Path=\/; Expires=[^;]+; HttpOnly; SameSite=Lax$/,
  );
});

it('marks the cookie Secure when PUBLIC_URL is https', async () => {
  const httpsServer = await startTestServer({ env: { PUBLIC_URL: 'https://go.example.test' } });
  onTestFinished(httpsServer.close);

  const { headers } = await logInWithCookie(httpsServer);

  expect(headers.get('Set-Cookie')).toContain('; Secure');
});

it('sets no cookie for a token session', async () => {
  const { email, password } = await createTestUser(server, { password: 'correct horse' });

  const { headers } = await server.request('POST', '/auth/login', { body: { email, password } });

  expect(headers.has('Set-Cookie')).toBe(false);
});

it.each([{ Origin: 'https://other.example.test' }, { Origin: 'null' }, {}])(
  'refuses a write with the cookie and the headers %j',
  async (headers) => {
    const { cookie } = await createBrowserSession();

    const { status } = await server.request('DELETE', '/me', {
      headers: { ...headers, Cookie: cookie },
    });

    expect(status).toBe(403);
  },
);

it('extends the session and the cookie to 30 days from a use', async () => {
  const browser = await createBrowserSession();
  const isSession = eq(sessions.id, browser.sessionId);
  await server.db
    .update(sessions)
    .set({
      lastUsedAt: new Date(Date.now() - 29 * DAY_MS),
      expiresAt: new Date(Date.now() + DAY_MS),
    })
    .where(isSession);

  const { headers } = await server.request('GET', '/me', { as: browser });

  const [{ expiresAt }] = await server.db.select().from(sessions).where(isSession);
  expect((expiresAt - Date.now()) / DAY_MS).toBeCloseTo(30);
  expect(headers.get('Set-Cookie')).toContain(`${browser.cookie}; Max-Age=2592000`);
});

it('does not renew a session that was just used', async () => {
  const { status, headers } = await server.request('GET', '/me', {
    as: await createBrowserSession(),
  });

  expect([status, headers.has('Set-Cookie')]).toEqual([200, false]);
});

it('clears the cookie on sign-out', async () => {
  const { headers } = await server.request('POST', '/auth/logout', {
    as: await createBrowserSession(),
  });

  expect(headers.get('Set-Cookie')).toMatch(/^hopword_session=; .*1970/);
});
