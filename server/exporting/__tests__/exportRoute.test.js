import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  addTestMember,
  buildLinksCsv,
  createTestClassification,
  createTestLink,
  createTestTag,
  createTestTeam,
  deleteTestLink,
  requestExport,
  requestSuccessfully,
  sendImport,
  startTestServer,
} from '../../../test/helpers/index.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function exportLink(format, fields) {
  const team = await createTestTeam(server);
  await createTestLink(server, team.admin, team.workspace, fields);
  return (await requestExport(server, team, format)).body;
}

/** A pinned and locked link of the member, a used and an unused tag, and two classifications. */
async function createClassifiedLibrary({ admin, member, workspace }) {
  const { id } = await createTestClassification(server, admin, workspace, { name: 'Team' });
  await createTestClassification(server, admin, workspace, { name: 'Empty' });
  const tag = await createTestTag(server, admin, workspace, { name: 'Ops', classificationId: id });
  await createTestTag(server, admin, workspace, { name: 'Unused' });
  const link = await createTestLink(server, member, workspace, { tagIds: [tag.id] });
  await server.request('GET', `/go/${link.keyword}`, { as: member });
  const body = { pinned: true, locked: true };
  return requestSuccessfully(server, 'PATCH', `/links/${link.id}`, { as: admin, body });
}

describe('GET /workspaces/:id/export', () => {
  it.each([
    ['csv', 'text/csv'],
    ['json', 'application/json'],
    ['html', 'text/html'],
  ])('sends %s as an attachment', async (format, expectedType) => {
    const team = await createTestTeam(server);

    const { headers } = await requestExport(server, team, format);

    expect(headers.get('Content-Type')).toBe(`${expectedType}; charset=utf-8`);
    expect(headers.get('Content-Disposition')).toMatch(
      new RegExp(`^attachment; filename="?${team.workspace.slug}-go-links.${format}"?$`),
    );
  });

  it('returns 400 for an unknown format', async () => {
    const { body } = await requestExport(server, await createTestTeam(server), 'xlsx');

    expect(body.error.details.fields).toEqual({ format: 'Must be csv, json or html' });
  });

  it('leaves out deleted links', async () => {
    const team = await createTestTeam(server);
    await deleteTestLink(
      server,
      team.admin,
      await createTestLink(server, team.admin, team.workspace),
    );

    expect((await requestExport(server, team, 'json')).body.links).toEqual([]);
  });

  it.each(['=1+1', '+1', '-1', '@A1', '=1\n+1'])(
    'keeps the CSV cell %j as text',
    async (description) => {
      expect(await exportLink('csv', { description })).toContain(`,"'${description}",`);
    },
  );

  it('keeps markup as text in bookmarks', async () => {
    const html = await exportLink('html', { title: 'Using <b>', url: 'docs.example.test/"><i>' });

    expect(html).toContain('>Using &lt;b&gt;</A>');
    expect(html).toContain('HREF="https://docs.example.test/&quot;&gt;&lt;i&gt;"');
  });

  it.each(['csv', 'json', 'html'])('joins several pages into one valid %s file', async (format) => {
    const team = await createTestTeam(server);
    await sendImport(server, team, buildLinksCsv(1001));
    const { body } = await requestExport(server, team, format);

    const content = format === 'json' ? JSON.stringify(body) : body;
    const response = await sendImport(server, team, content, { format });

    expect(response.body).toMatchObject({
      createdCount: 0,
      unchangedCount: 1001,
      rejectedRows: [],
    });
  });
});

describe('the JSON export', () => {
  it('holds every field, tag and classification', async () => {
    const team = await createTestTeam(server);
    const { keyword, url, title, createdAt, updatedAt } = await createClassifiedLibrary(team);

    const { body } = await requestExport(server, team, 'json');

    expect(body).toEqual({
      classifications: [{ name: 'Empty' }, { name: 'Team' }],
      tags: [
        { name: 'Ops', classification: 'Team' },
        { name: 'Unused', classification: null },
      ],
      links: [
        {
          keyword,
          url,
          urlTemplate: null,
          title,
          description: null,
          tags: ['Ops'],
          owner: team.member.email,
          pinned: true,
          locked: true,
          useCount: 1,
          createdAt,
          updatedAt,
        },
      ],
    });
  });

  it('gives the same library in an empty workspace', async () => {
    const [source, target] = [await createTestTeam(server), await createTestTeam(server)];
    await createClassifiedLibrary(source);
    await addTestMember(server, target.workspace, { user: source.member });
    const { body: expectedLibrary } = await requestExport(server, source, 'json');

    await sendImport(server, target, JSON.stringify(expectedLibrary), { format: 'json' });

    expect((await requestExport(server, target, 'json')).body).toEqual(expectedLibrary);
  });
});
