import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  addSsoAccount,
  authorizeSso,
  createTestLink,
  createTestTeam,
  createTestUser,
  getEmailedCode,
  startTestServer,
  waitUntil,
} from '../../test/helpers/index.js';
import { createLogger } from '../logger.js';

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'debug' }, ssoAccounts: [] });
});
afterAll(() => server.close());

async function getLogEntries({ headers }) {
  const listEntries = () =>
    server.logEntries.filter(({ requestId }) => requestId === headers.get('X-Request-Id'));
  await waitUntil(() => listEntries().some(({ msg }) => msg === 'Request completed'));
  return listEntries();
}

it("logs a request under the id in its response's header", async () => {
  const { admin, workspace } = await createTestTeam(server);

  const response = await server.request('GET', `/workspaces/${workspace.id}/tags`, { as: admin });

  expect(await getLogEntries(response)).toMatchObject([
    {
      level: 'info',
      method: 'GET',
      route: '/workspaces/:workspaceId/tags',
      status: 200,
      userId: admin.id,
      durationMs: expect.any(Number),
    },
  ]);
});

it.each([
  ['proxy-request-1', /^proxy-request-1$/],
  ['"not" an id', /^[0-9a-f-]{36}$/],
])('given the X-Request-Id %j, uses an id that matches %s', async (requestId, expectedPattern) => {
  const { headers } = await server.request('GET', '/health', {
    headers: { 'X-Request-Id': requestId },
  });

  expect(headers.get('X-Request-Id')).toMatch(expectedPattern);
});

it('logs no token, password, code or destination', async () => {
  const { admin, workspace } = await createTestTeam(server);
  const { email, password } = await createTestUser(server, { password: 'correct horse' });
  const { body: session } = await server.request('POST', '/auth/login', {
    body: { email, password },
  });
  await server.request('POST', '/auth/password-reset', { body: { email } });
  const { code, callbackPath } = await authorizeSso(server, addSsoAccount(server));
  const providerCode = new URL(callbackPath, server.url).searchParams.get('code');
  const link = await createTestLink(server, admin, workspace);
  await getLogEntries(await server.request('GET', `/go/${link.keyword}/salaries`, { as: admin }));

  const logText = JSON.stringify(server.logEntries);

  const secrets = [
    password,
    session.accessToken,
    session.refreshToken,
    admin.accessToken,
    getEmailedCode(server, email),
    code,
    providerCode,
    link.url,
    'salaries',
  ];
  expect(secrets.filter((secret) => logText.includes(secret))).toEqual([]);
});

it("logs the cause of a failed query without the row's values", async () => {
  const { admin, workspace } = await createTestTeam(server);
  await server.db.execute(
    sql`alter table links add constraint test_failure check (keyword <> 'failure')`,
  );
  const body = {
    workspaceId: workspace.id,
    keyword: 'failure',
    url: 'https://secret.example.test',
  };

  const response = await server.request('POST', '/links', { as: admin, body });

  const entries = await getLogEntries(response);
  expect(entries).toMatchObject([
    { level: 'error', error: { code: '23514', message: expect.stringContaining('test_failure') } },
    { status: 500, errorCode: 'internal_error' },
  ]);
  expect(JSON.stringify([entries, response.body])).not.toContain('secret');
});

it('omits the value that PostgreSQL quotes in a data exception', async () => {
  const lines = [];
  const logger = createLogger(server.settings, { write: (line) => lines.push(line) });
  const error = await server.db.execute(sql`select ${'secret'}::uuid`).catch((reason) => reason);

  logger.error({ error }, 'Query failed');

  expect(lines[0]).toContain('22P02');
  expect(lines[0]).not.toContain('secret');
});
