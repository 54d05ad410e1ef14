import { test as base, expect } from '@playwright/test';
import { splitOnce } from '@hopword/core';
import {
  createTestCookieSession,
  createTestUser,
  createTestWorkspace,
  startTestServer,
} from '../helpers/index.js';

export { expect };
export const TEST_PASSWORD = 'correct horse battery';

/** Gives a browser context the dashboard session of `user`. Returns `{ sessionId, cookie }`. */
export async function addSessionCookie(context, server, user) {
  const session = await createTestCookieSession(server, user);
  const [name, value] = splitOnce(session.cookie, '=');
  await context.addCookies([
    { name, value, url: server.settings.publicUrl, httpOnly: true, sameSite: 'Lax' },
  ]);
  return session;
}

/** Answers requests to hosts under example.test. Playwright does not route the target of a redirect. */
export function routeDestinations(context) {
  return context.route(/^https?:\/\/[^/]*\bexample\.test\//, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<title>Destination</title>' }),
  );
}

/** Each worker has one server; each test has its own admin and workspace on it. */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const server = await startTestServer({ ssoAccounts: [] });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.settings.publicUrl),

  /** Fails the test after any uncaught exception or Content-Security-Policy violation. */
  context: async ({ context }, use) => {
    const pageErrors = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
    await context.exposeFunction('reportPolicyViolation', (text) => pageErrors.push(text));
    await context.addInitScript(() => {
      document.addEventListener('securitypolicyviolation', (event) =>
        window.reportPolicyViolation(`${event.effectiveDirective} blocked ${event.blockedURI}`),
      );
    });
    await routeDestinations(context);
    await use(context);
    expect(pageErrors).toEqual([]);
  },

  admin: async ({ server }, use) =>
    use(await createTestUser(server, { displayName: 'Ada Admin', password: TEST_PASSWORD })),

  workspace: async ({ server, admin }, use) => use(await createTestWorkspace(server, admin)),

  /** `signIn(user)` sets the session cookie. The default user is the admin of `workspace`. */
  signIn: ({ context, server, admin, workspace: _workspace }, use) =>
    use((user = admin) => addSessionCookie(context, server, user)),

  /** `callApi(method, path, body)` acts as the admin, and returns the body of a successful response. */
  callApi: ({ server, admin }, use) =>
    use(async (method, path, body) => {
      const response = await server.request(method, path, { as: admin, body });
      expect(response.status, `${method} ${path}: ${JSON.stringify(response.body)}`).toBeLessThan(
        300,
      );
      return response.body;
    }),

  /** `createLink({ keyword, ... })`. The default URL is `https://docs.example.test/<keyword>`. */
  createLink: ({ callApi, workspace }, use) =>
    use((fields) =>
      callApi('POST', '/links', {
        workspaceId: workspace.id,
        url: `https://docs.example.test/${fields.keyword}`,
        ...fields,
      }),
    ),
});
