import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestLink,
  createTestTeam,
  sendRawRequest,
  startTestServer,
} from '../../../test/helpers/index.js';
import { recordQueries } from '../../../test/helpers/queries.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const LINKS = [
  ['wiki', 'https://docs.example.test/wiki'],
  ['wiki/eng', 'https://eng.example.test'],
  ['meeting-notes', 'https://notes.example.test/?view=all#today'],
  ['jira', 'https://jira.example.test', 'https://jira.example.test/browse/{*}'],
  ['find', 'https://find.example.test', 'https://find.example.test/?q={*}'],
  ['pr', 'https://git.example.test', 'https://git.example.test/{1}/pull/{2}'],
  ['report', 'https://bi.example.test/a%20b?path=x%2fy&flag'],
  ['docs', 'http://go/wiki'],
  ['orphan', 'http://go/missing'],
  ['japan', 'https://docs.example.test/日本'],
  ['on-call', 'https://hyphen.example.test'],
  ['on_call', 'https://underscore.example.test'],
  ...['me', 'links', 'admin', 'constructor'].map((name) => [name, `https://${name}.example.test`]),
];

describe.each(['/go', '/w/:slug'])('GET %s/*', (route) => {
  let team;

  beforeAll(async () => {
    team = await createTestTeam(server);
    for (const [keyword, url, urlTemplate] of LINKS) {
      await createTestLink(server, team.admin, team.workspace, { keyword, url, urlTemplate });
    }
  });

  function openGoPath(goPath) {
    const path = `${route.replace(':slug', team.workspace.slug)}/${goPath}`;
    return sendRawRequest(server, path, { as: team.member });
  }

  it.each([
    ['wiki', 'https://docs.example.test/wiki'],
    ['WIKI', 'https://docs.example.test/wiki'],
    ['wiki/', 'https://docs.example.test/wiki'],
    ['wiki.', 'https://docs.example.test/wiki'],
    ['wiki)', 'https://docs.example.test/wiki'],
    ['wiki%3E', 'https://docs.example.test/wiki'],
    ['wiki/Setup', 'https://docs.example.test/wiki/Setup'],
    ['wiki/a//b%2Fc.', 'https://docs.example.test/wiki/a//b%2Fc.'],
    ['wiki/%E9', 'https://docs.example.test/wiki/%E9'],
    ['wiki/100%', 'https://docs.example.test/wiki/100%25'],
    ['wiki/eng/', 'https://eng.example.test'],
    ['wiki/eng/oncall', 'https://eng.example.test/oncall'],
    ['wiki?Page%20Size=1', 'https://docs.example.test/wiki?Page%20Size=1'],
    ['wiki?a[]=1&a[]=b+c&%ff', 'https://docs.example.test/wiki?a[]=1&a[]=b+c&%ff'],
    ['meetingnotes', 'https://notes.example.test/?view=all#today'],
    ['meeting.notes', 'https://notes.example.test/?view=all#today'],
    ['meeting-notes/May?a=1', 'https://notes.example.test/May?view=all&a=1#today'],
    ['on_call', 'https://underscore.example.test'],
    ['jira', 'https://jira.example.test'],
    ['jira/OPS-12', 'https://jira.example.test/browse/OPS-12'],
    ['find/R&D', 'https://find.example.test/?q=R%26D'],
    ['find/C++', 'https://find.example.test/?q=C%2B%2B'],
    ['pr/api/7', 'https://git.example.test/api/pull/7'],
    ['pr/api/7/files', 'https://git.example.test/api/pull/7'],
    ['pr/api', 'https://git.example.test'],
    ['report', 'https://bi.example.test/a%20b?path=x%2fy&flag'],
    ['docs/Setup', 'https://docs.example.test/wiki/Setup'],
    ['japan', 'https://docs.example.test/%E6%97%A5%E6%9C%AC'],
    ['me', 'https://me.example.test'],
    ['links', 'https://links.example.test'],
    ['admin', 'https://admin.example.test'],
    ['constructor', 'https://constructor.example.test'],
  ])('redirects %s to %s', async (goPath, location) => {
    expect(await openGoPath(goPath)).toMatchObject({ status: 302, headers: { location } });
  });

  it.each([
    ['wikipedia', 'wikipedia'],
    ['wkii', 'wkii'],
    ['oncall', 'oncall'],
    ['orphan', 'missing'],
    ['New/Page.?a=1', 'new%2Fpage'],
    ['%zz', '%25zz'],
    ['%00', '%00'],
  ])('redirects the unknown %s to Create with %s', async (goPath, keyword) => {
    const location = `/app/create?keyword=${keyword}&workspace=${team.workspace.slug}`;

    expect(await openGoPath(goPath)).toMatchObject({ status: 302, headers: { location } });
  });

  it('redirects to the library without a keyword', async () => {
    expect((await openGoPath('')).headers.location).toBe(`/app/?workspace=${team.workspace.slug}`);
  });

  it.each([
    ['wiki/eng/oncall', 2],
    ['docs', 3],
    ['wikipedia', 1],
  ])('answers %s with %i queries', async (goPath, queryCount) => {
    expect(await recordQueries(() => openGoPath(goPath))).toHaveLength(queryCount);
  });
});
