import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import {
  createTestCookieSession,
  createTestExtensionToken,
  createTestLink,
  createTestSession,
  createTestTeam,
  createTestTeamWithLink,
  createTestUser,
  createTestWorkspace,
  deleteTestLink,
  getTestLink,
  sendRawRequest,
  startTestServer,
  updateTestSession,
} from '../../../test/helpers/index.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function createTeamWithWiki() {
  const team = await createTestTeamWithLink(server);
  return { ...team, sharePath: `/w/${team.workspace.slug}/wiki` };
}

async function getLocation(path, as) {
  return (await sendRawRequest(server, path, { as })).headers.location;
}

describe('a redirect', () => {
  it('has no body, is not cached and suppresses the referrer', async () => {
    const { member, sharePath } = await createTeamWithWiki();

    expect(await sendRawRequest(server, sharePath, { as: member })).toMatchObject({
      status: 302,
      headers: { 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' },
      body: '',
    });
  });

  it('accepts and renews the session cookie', async () => {
    const { member, link, sharePath } = await createTeamWithWiki();
    const session = await createTestCookieSession(server, member);
    await updateTestSession(server, session, { lastUsedAt: new Date(0) });

    const { headers } = await sendRawRequest(server, sharePath, { as: session });

    expect(headers.location).toBe(link.url);
    expect(headers['set-cookie']).toEqual([expect.stringContaining(session.cookie)]);
  });

  it.each([undefined, { accessToken: 'unknown' }])(
    'leads to sign-in for the credentials %o',
    async (as) => {
      const location = await getLocation('/w/any/wiki/A%20b?c=1&d', as);

      const { pathname, searchParams } = new URL(location, server.url);
      expect(pathname).toBe('/app/sign-in');
      expect([...searchParams]).toEqual([['next', '/w/any/wiki/A%20b?c=1&d']]);
    },
  );

  it('gives a non-member the same 404 page as an unknown workspace', async () => {
    const { sharePath } = await createTeamWithWiki();
    const outsider = await createTestUser(server);

    const response = await sendRawRequest(server, sharePath, { as: outsider });

    const { body } = await sendRawRequest(server, '/w/%zz/wiki', { as: outsider });
    expect(response).toMatchObject({
      status: 404,
      headers: { 'content-type': 'text/html; charset=utf-8' },
      body,
    });
  });

  it('shows a page for an alias loop that a deletion caused', async () => {
    const { workspace, admin } = await createTestTeam(server);
    const target = await createTestLink(server, admin, workspace, { keyword: 'team/home' });
    await createTestLink(server, admin, workspace, { keyword: 'team', url: 'go/team/home' });
    await deleteTestLink(server, admin, target);

    const { status, body } = await sendRawRequest(server, '/go/team', { as: admin });

    expect(status).toBe(409);
    expect(body).toContain('<h1>go/team never reaches a page</h1>');
  });

  it('limits an extension token to its workspace', async () => {
    const { member, sharePath } = await createTeamWithWiki();
    const otherWorkspace = await createTestWorkspace(server, member);
    const extension = await createTestExtensionToken(server, member, otherWorkspace);

    expect((await sendRawRequest(server, sharePath, { as: extension })).status).toBe(404);
  });

  it('answers each of many concurrent callers from their own workspace', async () => {
    const cases = [{ as: { accessToken: 'unknown' }, url: '/app/sign-in?next=%2Fgo%2Fwiki' }];
    for (const url of ['https://one.example.test', 'https://two.example.test']) {
      const { workspace, member } = await createTestTeam(server);
      await createTestLink(server, member, workspace, { keyword: 'wiki', url });
      cases.push({ as: member, url });
    }
    const requests = Array.from({ length: 30 }, (_, index) => cases[index % cases.length]);

    const locations = await Promise.all(requests.map(({ as }) => getLocation('/go/wiki', as)));

    expect(locations).toEqual(requests.map(({ url }) => url));
  });
});

describe('the workspace of /go/', () => {
  const PICKER_PATH = '/app/workspaces?next=%2Fgo%2Fwiki';

  it('is asked for when the user has none', async () => {
    expect(await getLocation('/go/wiki', await createTestUser(server))).toBe(PICKER_PATH);
  });

  it('is asked for when the user has several, until this session selects one', async () => {
    const { workspace, member, link } = await createTeamWithWiki();
    await createTestWorkspace(server, member);
    const otherSession = await createTestSession(server, member);

    await server.request('PUT', '/me/workspace', {
      as: member,
      body: { workspaceId: workspace.id },
    });

    expect(await getLocation('/go/wiki', member)).toBe(link.url);
    expect(await getLocation('/go/wiki', otherSession)).toBe(PICKER_PATH);
  });
});

describe('the visit of a redirect', () => {
  it('is committed before the response, for the link that was asked for', async () => {
    const { workspace, member, link } = await createTeamWithWiki();
    const alias = await createTestLink(server, member, workspace, {
      keyword: 'docs',
      url: 'go/wiki',
    });

    await getLocation('/go/docs', member);

    expect(await getTestLink(server, member, alias)).toEqual({ ...alias, useCount: 1 });
    expect(await getTestLink(server, member, link)).toEqual(link);
  });

  it.each([
    [302, { method: 'HEAD' }],
    [302, { headers: { 'Sec-Purpose': 'prefetch' } }],
    [302, { headers: { Purpose: 'prefetch' } }],
    [302, { headers: { 'X-Moz': 'prefetch' } }],
    [302, { headers: { 'X-Purpose': 'preview' } }],
    [412, { headers: { 'Sec-Purpose': 'prefetch;prerender', 'Sec-Fetch-Mode': 'navigate' } }],
  ])('is not recorded with the %i for %j', async (expectedStatus, options) => {
    const { member, link, sharePath } = await createTeamWithWiki();

    const { status } = await sendRawRequest(server, sharePath, { as: member, ...options });

    expect(status).toBe(expectedStatus);
    expect((await getTestLink(server, member, link)).useCount).toBe(0);
  });
});

describe('the host go', () => {
  it.each([
    ['go', '/wiki/A%20b?c=1&d'],
    ['GO:80', '/health'],
    ['go', '//other.example.test'],
    ['go', '/'],
  ])('as %s redirects %s under PUBLIC_URL/go', async (host, path) => {
    const { headers } = await sendRawRequest(server, path, { headers: { Host: host } });

    expect(headers.location).toBe(`${server.url}/go${path}`);
  });

  it('accepts the absolute request target that a forward proxy sends', async () => {
    const { headers } = await sendRawRequest(server, 'http://go/wiki?a', {
      headers: { Host: 'go' },
    });

    expect(headers.location).toBe(`${server.url}/go/wiki?a`);
  });

  it('is served like any other when it is the host of PUBLIC_URL', async () => {
    const goServer = await startTestServer({ env: { PUBLIC_URL: 'http://go' } });
    onTestFinished(goServer.close);

    const { status } = await sendRawRequest(goServer, '/health', { headers: { Host: 'go' } });

    expect(status).toBe(200);
  });
});
