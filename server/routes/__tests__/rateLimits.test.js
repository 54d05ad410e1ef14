import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import {
  createTestUser,
  createTestWorkspace,
  generateEmail,
  listEmails,
  startServerProcess,
  startTestServer,
} from '../../../test/helpers/index.js';
import { rateLimits } from '../../db/schema/index.js';
import { createRateLimiter, RATE_LIMITS } from '../../services/rateLimiter.js';

// Documentation addresses, which appear only in X-Forwarded-For.
const CLIENT_IP = '192.0.2.1';
const OTHER_CLIENT_IP = '198.51.100.1';

let server;
beforeAll(async () => {
  server = await startTestServer({ ssoAccounts: [] });
});
afterAll(() => server.close());

let user;
beforeEach(async () => {
  await server.db.delete(rateLimits);
  user = await createTestUser(server, { password: 'correct horse' });
});

function logIn({
  ip = CLIENT_IP,
  target = server,
  email = user.email,
  password = user.password,
} = {}) {
  return target.request('POST', '/auth/login', {
    body: { email, password },
    headers: { 'X-Forwarded-For': ip },
  });
}

async function countStatuses(requestCount, sendRequest) {
  const counts = {};
  for (const { status } of await Promise.all(Array.from({ length: requestCount }, sendRequest))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

function failLogins(attemptCount, options) {
  return countStatuses(attemptCount, () => logIn({ ...options, password: 'wrong password' }));
}

function exhaustLimit(limitName, key, { remainingPoints = 0 } = {}) {
  const pointCount = RATE_LIMITS[limitName].points - remainingPoints;
  return createRateLimiter(server.db).consumePoints(limitName, key, pointCount);
}

describe('login', () => {
  it('verifies only 10 of 15 parallel attempts', async () => {
    expect(await failLogins(15)).toEqual({ 401: 10, 429: 5 });
  });

  it('limits an address without an account in the same way', async () => {
    expect(await failLogins(15, { email: generateEmail() })).toEqual({ 401: 10, 429: 5 });
  });

  it('sends Retry-After with the remaining seconds', async () => {
    await failLogins(10);

    const { headers, body } = await logIn();

    expect(body.error.details.retryAfterSeconds).toBeGreaterThan(800);
    expect(headers.get('Retry-After')).toBe(String(body.error.details.retryAfterSeconds));
  });

  it('is allowed again after the window', async () => {
    await failLogins(11);
    await server.db.update(rateLimits).set({ expire: 1 });

    expect((await logIn()).status).toBe(200);
  });

  it('does not let one network lock the owner out', async () => {
    await failLogins(40);

    expect((await logIn({ ip: OTHER_CLIENT_IP })).status).toBe(200);
  });

  it('limits attempts on one account from many networks', async () => {
    for (const index of [1, 2, 3]) await failLogins(10, { ip: `203.0.113.${index}` });

    expect(await failLogins(1, { ip: OTHER_CLIENT_IP })).toEqual({ 429: 1 });
  });

  it("does not count successful logins against a network's limit", async () => {
    await exhaustLimit('loginByNetwork', CLIENT_IP, { remainingPoints: 1 });

    expect([(await logIn()).status, (await logIn()).status]).toEqual([200, 200]);
  });

  it('treats an IPv6 /64 as one network', async () => {
    await failLogins(10, { ip: '2001:db8::1' });

    expect((await logIn({ ip: '2001:db8::2' })).status).toBe(429);
    expect((await logIn({ ip: '2001:db8:0:1::1' })).status).toBe(200);
  });

  it("takes the address that the proxy appended, not the client's claim", async () => {
    await failLogins(10);

    expect((await logIn({ ip: `${OTHER_CLIENT_IP}, ${CLIENT_IP}` })).status).toBe(429);
  });

  it('ignores X-Forwarded-For when TRUST_PROXY is 0', async () => {
    const target = await startTestServer({ env: { TRUST_PROXY: '0' } });
    onTestFinished(target.close);
    await failLogins(10, { target });

    expect((await logIn({ target, ip: OTHER_CLIENT_IP })).status).toBe(429);
  });

  it('shares its count with another process', async () => {
    const target = await startServerProcess({ databaseUrl: server.databaseUrl });
    onTestFinished(() => target.stop());
    await failLogins(10);

    expect((await logIn({ target })).status).toBe(429);
  });
});

describe('emailed codes', () => {
  it.each(['/auth/register', '/auth/password-reset'])(
    '%s mails an address five times',
    async (path) => {
      const counts = await countStatuses(7, () =>
        server.request('POST', path, { body: { email: user.email } }),
      );

      expect(counts).toEqual({ 202: 5, 429: 2 });
      expect(listEmails(server, user.email)).toHaveLength(5);
    },
  );

  it('have a daily limit', async () => {
    await exhaustLimit('dailyCodeRequestByEmail', user.email);

    const { status } = await server.request('POST', '/auth/password-reset', {
      body: { email: user.email },
    });

    expect(status).toBe(429);
  });
});

it.each([
  ['loginByNetwork', 'POST', '/auth/login'],
  ['codeRequestByNetwork', 'POST', '/auth/register'],
  ['codeRequestByNetwork', 'POST', '/auth/password-reset'],
  ['codeAttemptByNetwork', 'POST', '/auth/register/confirm'],
  ['codeAttemptByNetwork', 'POST', '/auth/password-reset/confirm'],
  ['codeAttemptByNetwork', 'POST', '/auth/sso/confirm'],
  ['ssoStartByNetwork', 'GET', '/auth/sso/start'],
])('applies %s to %s %s', async (limitName, method, path) => {
  await exhaustLimit(limitName, CLIENT_IP);
  const body = method === 'POST' ? { email: user.email, password: user.password } : undefined;

  const { status } = await server.request(method, path, {
    body,
    headers: { 'X-Forwarded-For': CLIENT_IP },
  });

  expect(status).toBe(429);
});

describe('invitations', () => {
  async function inviteMembers(emails) {
    const { id } = await createTestWorkspace(server, user);
    return server.request('POST', `/workspaces/${id}/invitations`, { as: user, body: { emails } });
  }

  it("count each address against the inviter's limit", async () => {
    await exhaustLimit('invitationByInviter', user.id, { remainingPoints: 1 });

    expect((await inviteMembers([generateEmail(), generateEmail()])).status).toBe(429);
  });

  it('reach one address five times an hour', async () => {
    const [{ id, email }] = (await inviteMembers([generateEmail()])).body.memberships;

    const counts = await countStatuses(6, () =>
      server.request('POST', `/memberships/${id}/resend`, { as: user }),
    );

    expect(counts).toEqual({ 200: 4, 429: 2 });
    expect(listEmails(server, email)).toHaveLength(5);
  });
});
