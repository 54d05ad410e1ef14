import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestCookieSession,
  createTestSession,
  createTestUser,
  createTestWorkspace,
  isSignedIn,
  startTestServer,
  updateTestSession,
} from '../../../test/helpers/index.js';
import { sessions } from '../../db/schema/index.js';

const PAST = new Date(0);

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function refreshTokens({ refreshToken }) {
  return server.request('POST', '/auth/refresh', { body: { refreshToken } });
}

async function getSessionRow({ sessionId }) {
  const [row] = await server.db.select().from(sessions).where(eq(sessions.id, sessionId));
  return row;
}

async function listSessions(session) {
  return (await server.request('GET', '/me/sessions', { as: session })).body.sessions;
}

async function issueExtensionToken(user, { as = user, deviceName } = {}) {
  const workspace = await createTestWorkspace(server, user);
  const path = `/workspaces/${workspace.id}/extension-tokens`;
  return (await server.request('POST', path, { as, body: { deviceName } })).body;
}

describe('access tokens', () => {
  it('last 15 minutes', async () => {
    const { createdAt, tokenExpiresAt } = await getSessionRow(await createTestUser(server));

    expect(tokenExpiresAt - createdAt).toBe(15 * 60_000);
  });

  it('are refused once expired', async () => {
    const user = await createTestUser(server);
    await updateTestSession(server, user, { tokenExpiresAt: PAST });

    const { status, body } = await server.request('GET', '/me', { as: user });

    expect([status, body.error.code]).toEqual([401, 'invalid_token']);
  });

  it('are not interchangeable with refresh tokens', async () => {
    const user = await createTestUser(server);

    expect(await isSignedIn(server, { accessToken: user.refreshToken })).toBe(false);
    expect((await refreshTokens({ refreshToken: user.accessToken })).status).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  it('replaces both tokens', async () => {
    const user = await createTestUser(server);

    const { body } = await refreshTokens(user);

    expect(body.refreshToken).not.toBe(user.refreshToken);
    expect(await isSignedIn(server, user)).toBe(false);
    expect(await isSignedIn(server, body)).toBe(true);
  });

  it('gives parallel requests the same working pair', async () => {
    const user = await createTestUser(server);

    const [first, second] = await Promise.all([refreshTokens(user), refreshTokens(user)]);

    expect(second.body).toEqual(first.body);
    expect(await isSignedIn(server, first.body)).toBe(true);
  });

  it('repeats a lost response, however late, while its pair is unused', async () => {
    const user = await createTestUser(server);
    await refreshTokens(user);
    await updateTestSession(server, user, {
      rotatedAt: PAST,
      lastUsedAt: PAST,
      tokenExpiresAt: PAST,
    });

    expect(await isSignedIn(server, (await refreshTokens(user)).body)).toBe(true);
  });

  it('refuses a replaced token after the grace period, once the new pair was used', async () => {
    const user = await createTestUser(server);
    const { body } = await refreshTokens(user);
    const rotatedAt = new Date(Date.now() - 2 * 60_000);
    await updateTestSession(server, user, { rotatedAt, lastUsedAt: rotatedAt });
    await server.request('GET', '/me', { as: body });

    expect((await refreshTokens(user)).status).toBe(401);
  });

  it('refuses a token that is two rotations old', async () => {
    const user = await createTestUser(server);
    await refreshTokens((await refreshTokens(user)).body);

    expect((await refreshTokens(user)).status).toBe(401);
  });

  it('refuses an expired session', async () => {
    const user = await createTestUser(server);
    await updateTestSession(server, user, { expiresAt: PAST });

    expect((await refreshTokens(user)).status).toBe(401);
  });

  it('stores no token', async () => {
    const user = await createTestUser(server);
    const { body } = await refreshTokens(user);

    const storedText = JSON.stringify(await getSessionRow(user));

    for (const token of [user.refreshToken, body.accessToken, body.refreshToken]) {
      expect(storedText).not.toContain(token);
    }
  });
});

describe('POST /auth/logout', () => {
  it("ends the session's tokens", async () => {
    const user = await createTestUser(server);

    await server.request('POST', '/auth/logout', { as: user });

    expect(await isSignedIn(server, user)).toBe(false);
    expect((await refreshTokens(user)).status).toBe(401);
  });

  it("keeps the user's other sessions", async () => {
    const user = await createTestUser(server);
    const tablet = await createTestSession(server, user);

    await server.request('POST', '/auth/logout', { as: user });

    expect(await isSignedIn(server, tablet)).toBe(true);
  });
});

describe('/me/sessions', () => {
  it("lists the user's unexpired sessions and marks the current one", async () => {
    const user = await createTestUser(server);
    await updateTestSession(server, await createTestSession(server, user), { expiresAt: PAST });
    const tablet = await createTestSession(server, user, { deviceName: 'iPad' });
    await updateTestSession(server, tablet, { lastUsedAt: PAST });

    expect(await listSessions(user)).toEqual([
      expect.objectContaining({ id: user.sessionId, isCurrent: true }),
      {
        id: tablet.sessionId,
        type: 'token',
        deviceName: 'iPad',
        createdAt: expect.any(String),
        lastUsedAt: PAST.toISOString(),
        isCurrent: false,
      },
    ]);
  });

  it('revokes a session at once', async () => {
    const user = await createTestUser(server);
    const tablet = await createTestSession(server, user);

    await server.request('DELETE', `/me/sessions/${tablet.sessionId}`, { as: user });

    expect(await isSignedIn(server, user)).toBe(true);
    expect(await isSignedIn(server, tablet)).toBe(false);
  });
});

describe('extension tokens', () => {
  it.each([
    ['Safari', 'Safari'],
    ['', 'Extension'],
    [null, 'Extension'],
    ['x'.repeat(81), `${'x'.repeat(79)}…`],
  ])('with the deviceName %j are listed as %j', async (deviceName, expectedName) => {
    const user = await createTestUser(server);

    const { id } = await issueExtensionToken(user, { deviceName });

    expect(await listSessions(user)).toContainEqual(
      expect.objectContaining({ id, type: 'extension', deviceName: expectedName }),
    );
  });

  it("survive a rotation of the phone's tokens", async () => {
    const user = await createTestUser(server);
    const extension = await issueExtensionToken(user);

    await refreshTokens(user);

    expect(await isSignedIn(server, extension)).toBe(true);
  });

  it('end when their phone signs out', async () => {
    const user = await createTestUser(server);
    const extension = await issueExtensionToken(user);

    await server.request('POST', '/auth/logout', { as: user });

    expect(await isSignedIn(server, extension)).toBe(false);
  });

  it('outlive the dashboard session that issued them', async () => {
    const user = await createTestUser(server);
    const browser = await createTestCookieSession(server, user);
    const extension = await issueExtensionToken(user, { as: browser });

    await server.request('POST', '/auth/logout', { as: browser });

    expect(await isSignedIn(server, browser)).toBe(false);
    expect(await isSignedIn(server, extension)).toBe(true);
  });

  it('end alone when revoked', async () => {
    const user = await createTestUser(server);
    const extension = await issueExtensionToken(user);

    await server.request('DELETE', `/me/sessions/${extension.id}`, { as: user });

    expect(await isSignedIn(server, user)).toBe(true);
    expect(await isSignedIn(server, extension)).toBe(false);
  });
});
