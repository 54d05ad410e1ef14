import { createKeywordIndex, resolveKeyword } from '@hopword/core';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestLink,
  createTestTeam,
  sendRawRequest,
  startTestServer,
} from '../../../test/helpers/index.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const RUN_OPTIONS = { seed: 4_102, numRuns: 300 };
const LINKS = [
  { keyword: 'wiki', url: 'https://docs.example.test' },
  { keyword: 'wiki/eng', url: 'https://docs.example.test/eng?a=1#top' },
  {
    keyword: 'find',
    url: 'https://docs.example.test',
    urlTemplate: 'https://docs.example.test/{1}?q={*}#{2}',
  },
  { keyword: 'alias', url: 'http://go/wiki', urlTemplate: 'http://go/{*}' },
];
const SPECIAL_TEXTS = [
  '/',
  '//',
  '..',
  '\\',
  '@',
  '?',
  '#',
  '%',
  '%00',
  '%0d%0a',
  '%2F',
  '%E9',
  '%ED%A0%80',
  '{*}',
  '$&',
  '__proto__',
];

const keywordArbitrary = fc.constantFrom(...LINKS.map(({ keyword }) => keyword));
const pathPartArbitrary = fc.oneof(
  keywordArbitrary,
  keywordArbitrary.map((keyword) => `${keyword}/`),
  fc.constantFrom(...SPECIAL_TEXTS),
  fc.stringMatching(/^[!-~]{0,8}$/),
);
const goPathArbitrary = fc.array(pathPartArbitrary).map((parts) => parts.join(''));

describe('redirects for arbitrary paths', () => {
  let team;

  beforeAll(async () => {
    team = await createTestTeam(server);
    for (const fields of LINKS) await createTestLink(server, team.admin, team.workspace, fields);
  });

  it('agree with resolveKeyword', async () => {
    const keywordIndex = createKeywordIndex(LINKS);
    const prefixArbitrary = fc.constantFrom('/go/', `/w/${team.workspace.slug}/`);

    await fc.assert(
      fc.asyncProperty(prefixArbitrary, goPathArbitrary, async (prefix, goPath) => {
        const response = await sendRawRequest(server, prefix + goPath, { as: team.member });

        const { status, destination } = resolveKeyword(keywordIndex, goPath);
        const expectedResponses = {
          found: { status: 302, headers: { location: destination } },
          unknown: { status: 302, headers: { location: expect.stringMatching(/^\/app\//) } },
          alias_loop: { status: 409 },
        };
        expect(response).toMatchObject(expectedResponses[status]);
      }),
      RUN_OPTIONS,
    );
  });

  it("never fail, and lead only to this server or to a link's own host", async () => {
    const prefixArbitrary = fc.constantFrom(
      '/go',
      '/go/',
      '/w/',
      '/search?q=',
      '/search/suggestions?q=',
    );
    const optionsArbitrary = fc.record({
      method: fc.constantFrom('GET', 'HEAD'),
      as: fc.constantFrom(team.member, { cookie: 'hopword_session=%' }, undefined),
      headers: fc.constantFrom({}, { Host: 'go' }),
    });

    await fc.assert(
      fc.asyncProperty(
        prefixArbitrary,
        goPathArbitrary,
        optionsArbitrary,
        async (prefix, goPath, options) => {
          const { status, headers } = await sendRawRequest(server, prefix + goPath, options);

          expect(status).toBeLessThan(500);
          expect([server.url, 'https://docs.example.test']).toContain(
            new URL(headers.location ?? '/', server.url).origin,
          );
        },
      ),
      RUN_OPTIONS,
    );
  });

  it('keep the path and the query intact through sign-in', async () => {
    await fc.assert(
      fc.asyncProperty(goPathArbitrary, async (goPath) => {
        const { headers } = await sendRawRequest(server, `/go/${goPath}`);

        expect(new URL(headers.location, server.url).searchParams.get('next')).toBe(
          `/go/${goPath}`,
        );
      }),
      RUN_OPTIONS,
    );
  });
});
