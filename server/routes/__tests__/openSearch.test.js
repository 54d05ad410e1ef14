import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestTeam, insertTestLinks, startTestServer } from '../../../test/helpers/index.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function sendSearch(path, q, as) {
  return server.request('GET', `${path}?${new URLSearchParams({ q })}`, { as });
}

describe('GET /opensearch.xml', () => {
  it('describes the search and suggestion URLs under PUBLIC_URL', async () => {
    const { headers, body } = await server.request('GET', '/opensearch.xml');

    expect(headers.get('Content-Type')).toContain('application/opensearchdescription+xml');
    expect(body).toContain(`template="${server.url}/search?q={searchTerms}"`);
    expect(body).toContain(`template="${server.url}/search/suggestions?q={searchTerms}"`);
  });
});

describe('GET /search', () => {
  it.each([
    ['wiki', '/go/wiki'],
    [' go/jira/OPS-12 ', '/go/jira/OPS-12'],
    ['find/R&D plan?a=%20#top', '/go/find/R&D%20plan?a=%20#top'],
    ['wiki/日本', '/go/wiki/%E6%97%A5%E6%9C%AC'],
    ['a\r\nb', '/go/a%0D%0Ab'],
    ['', '/go/'],
  ])('redirects %j to %s', async (q, expectedLocation) => {
    expect((await sendSearch('/search', q)).headers.get('Location')).toBe(expectedLocation);
  });
});

describe('GET /search/suggestions', () => {
  async function createTeamWithUseCounts(useCounts) {
    const team = await createTestTeam(server);
    for (const [keyword, useCount] of Object.entries(useCounts)) {
      await insertTestLinks(server, team.workspace, { linkCount: 1, keyword, useCount });
    }
    return team;
  }

  it('returns the query, keywords, titles and URLs', async () => {
    const { member } = await createTeamWithUseCounts({ 'on-call': 0 });

    const { headers, body } = await sendSearch('/search/suggestions', 'go/OnC', member);

    expect(headers.get('Content-Type')).toContain('application/x-suggestions+json');
    expect(body).toEqual(['go/OnC', ['on-call'], ['Docs'], [`${server.url}/go/on-call`]]);
  });

  it('ranks the exact keyword first, and the others by use count', async () => {
    const { member } = await createTeamWithUseCounts({
      wiki: 0,
      'wiki/eng': 1,
      'wiki/hr': 2,
      jira: 3,
    });

    const { body } = await sendSearch('/search/suggestions', 'wiki', member);

    expect(body[1]).toEqual(['wiki', 'wiki/hr', 'wiki/eng']);
  });

  it.each(['', '%', 'w\\', 'w\0'])('suggests nothing for %j', async (q) => {
    const { member } = await createTeamWithUseCounts({ wiki: 0 });

    expect((await sendSearch('/search/suggestions', q, member)).body).toEqual([q, [], [], []]);
  });

  it('suggests nothing to a caller who is signed out or in another workspace', async () => {
    await createTeamWithUseCounts({ wiki: 0 });
    const { member: outsider } = await createTestTeam(server);

    for (const caller of [undefined, { accessToken: 'unknown' }, outsider]) {
      expect((await sendSearch('/search/suggestions', 'wi', caller)).body).toEqual([
        'wi',
        [],
        [],
        [],
      ]);
    }
  });
});
