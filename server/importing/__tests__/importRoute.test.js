import { MAX_IMPORT_BYTES, MAX_LINKS_PER_WORKSPACE } from '@hopword/core';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  buildLinksCsv,
  createTestLink,
  createTestTeam,
  deleteTestLink,
  pullPage,
  readImportFixture,
  sendImport,
  startTestServer,
  subscribeToEvents,
} from '../../../test/helpers/index.js';
import { adjustLinkCount } from '../../services/linkWrites.js';
import { arbitraryFiles } from './arbitraryFiles.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const pullLibrary = ({ admin, workspace }, since) => pullPage(server, admin, workspace, since);

describe('POST /workspaces/:id/import', () => {
  it.each([
    ['golink.jsonl', 'json', 'call', 'https://video.example.test/lobby'],
    ['golink.jsonl', 'json', 'bug/R&D', 'https://bugs.example.test/find?text=R%26D'],
    ['golink.jsonl', 'json', 'style.guide', 'https://design.example.test/style'],
    ['trotto.json', 'json', 'ticket/OPS-12', 'https://desk.example.test/view/OPS-12'],
    ['trotto.json', 'json', 'eng/build/api/7', 'https://ci.example.test/api/runs/7'],
    ['spreadsheet.csv', 'csv', 'expenses', 'https://expenses.example.test'],
    ['bookmarks.html', 'html', 'code/main', 'https://code.example.test/?query=main&case=no'],
  ])('after %s (%s), redirects go/%s', async (fileName, format, goPath, expectedUrl) => {
    const team = await createTestTeam(server);
    await sendImport(server, team, readImportFixture(fileName), { format });

    const { headers } = await server.request('GET', `/go/${goPath}`, { as: team.member });

    expect(headers.get('Location')).toBe(expectedUrl);
  });

  it('stores tags, dates and counts', async () => {
    const team = await createTestTeam(server);
    const { cursor } = await pullLibrary(team);

    await sendImport(server, team, readImportFixture('shlink.csv'));

    const { links, tags } = await pullLibrary(team, cursor);
    const tagIds = ['ops', 'on call'].map((name) => tags.find((tag) => tag.name === name).id);
    expect(links).toMatchObject([{ tagIds, useCount: 312, createdAt: '2023-06-14T08:15:00.000Z' }]);
  });

  it('with dryRun, stores nothing', async () => {
    const team = await createTestTeam(server);

    const { body } = await sendImport(server, team, readImportFixture('spreadsheet.csv'), {
      dryRun: true,
    });

    expect(body.createdCount).toBe(3);
    expect(await pullLibrary(team)).toMatchObject({ links: [], tags: [] });
  });

  it('with dryRun, returns the same report', async () => {
    const team = await createTestTeam(server);
    const content = readImportFixture('spreadsheet.csv');

    const preview = await sendImport(server, team, content, { dryRun: true });

    expect((await sendImport(server, team, content, { dryRun: '' })).body).toEqual(preview.body);
  });

  it('changes nothing the second time', async () => {
    const team = await createTestTeam(server);
    const content = readImportFixture('trotto.json');
    await sendImport(server, team, content, { format: 'json' });
    const expectedLibrary = await pullLibrary(team);

    const { body } = await sendImport(server, team, content, { format: 'json' });

    expect(body).toMatchObject({ createdCount: 0, unchangedCount: 3 });
    expect(await pullLibrary(team)).toEqual(expectedLibrary);
  });

  it('creates each link once when the same file is imported concurrently', async () => {
    const team = await createTestTeam(server);

    const responses = await Promise.all(
      [1, 2, 3].map(() => sendImport(server, team, buildLinksCsv(200))),
    );

    expect(responses.map(({ body }) => body.createdCount).sort()).toEqual([0, 0, 200]);
  });

  it('reuses the keyword of a deleted link', async () => {
    const team = await createTestTeam(server);
    const link = await createTestLink(server, team.admin, team.workspace, { keyword: 'link0' });
    await deleteTestLink(server, team.admin, link);

    const { body } = await sendImport(server, team, buildLinksCsv(1));

    expect(body.createdCount).toBe(1);
  });

  it.each([2, 4500])('sends other devices one sync.required for %i links', async (linkCount) => {
    const team = await createTestTeam(server);
    const client = await subscribeToEvents(server, team.member, team.workspace);

    await sendImport(server, team, buildLinksCsv(linkCount));
    await client.waitForEvent('sync.required');
    await createTestLink(server, team.admin, team.workspace);
    await client.waitForEvent('link.updated');

    expect(client.events.map(({ type }) => type)).toEqual(['sync.required', 'link.updated']);
  });

  it('reads the bytes whatever the Content-Type', async () => {
    const { admin, workspace } = await createTestTeam(server);

    const { body } = await server.request(
      'POST',
      `/workspaces/${workspace.id}/import?format=json`,
      {
        as: admin,
        body: readImportFixture('golink.jsonl'),
        headers: { 'Content-Type': 'application/json' },
      },
    );

    expect(body.createdCount).toBe(4);
  });
});

describe('a refused import', () => {
  it.each([{ format: 'xlsx' }, { dryRun: 'maybe' }, { dateOrder: 'ymd' }])(
    'is 400 for %j',
    async (query) => {
      const team = await createTestTeam(server);

      const { status, body } = await sendImport(server, team, buildLinksCsv(1), query);

      expect(status).toBe(400);
      expect(Object.keys(body.error.details.fields)).toEqual(Object.keys(query));
    },
  );

  it.each(['', 'keyword,address\nwiki,docs.example.test'])(
    'is import_parse_failed for %j',
    async (content) => {
      const { status, body } = await sendImport(server, await createTestTeam(server), content);

      expect([status, body.error.code]).toEqual([400, 'import_parse_failed']);
    },
  );

  it('is 413 for a file over 20 MB', async () => {
    const team = await createTestTeam(server);

    const { status, body } = await sendImport(server, team, Buffer.alloc(MAX_IMPORT_BYTES + 1));

    expect([status, body.error.details]).toEqual([413, { maxBytes: MAX_IMPORT_BYTES }]);
  });

  it('stores neither links nor tags past the limit of the workspace', async () => {
    const team = await createTestTeam(server);
    await adjustLinkCount(server.db, team.workspace.id, MAX_LINKS_PER_WORKSPACE - 2);

    const { status, body } = await sendImport(server, team, readImportFixture('spreadsheet.csv'));

    expect([status, body.error.details]).toEqual([413, { maxLinks: MAX_LINKS_PER_WORKSPACE }]);
    expect(await pullLibrary(team)).toMatchObject({ links: [], tags: [] });
  });

  it('is never a 500', async () => {
    const property = fc.asyncProperty(arbitraryFiles, async ({ content, format }) => {
      const { status } = await sendImport(server, await createTestTeam(server), content, {
        format,
      });

      expect([200, 400]).toContain(status);
    });

    await fc.assert(property, { seed: 1, numRuns: 80 });
  });
});
