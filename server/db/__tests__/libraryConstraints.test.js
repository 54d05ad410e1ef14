import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestDatabase,
  createTestTeam,
  insertTestLinks,
} from '../../../test/helpers/index.js';
import { buildNameColumns } from '../../services/tags.js';
import { links, tags, workspaces } from '../schema/index.js';

let database;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

async function insertTags(workspace, names) {
  const rows = names.map((name) => ({ workspaceId: workspace.id, ...buildNameColumns(name) }));
  const insertedRows = await database.db.insert(tags).values(rows).returning();
  return insertedRows.map(({ id }) => id);
}

describe("the library's constraints", () => {
  it.each([
    ['links_keyword_format', { keyword: 'Wiki' }],
    ['links_keyword_format', { keyword: 'a//b' }],
    ['links_keyword_length', { keyword: 'a'.repeat(65) }],
    ['links_keyword_unique', { keyword: 'wiki', linkCount: 2 }],
    ['links_url_scheme', { url: 'javascript:alert(1)' }],
    ['links_url_length', { url: 'https://'.padEnd(2049, 'a') }],
    ['links_url_template_scheme', { urlTemplate: 'ftp://example.test/{*}' }],
    ['links_title_length', { title: '' }],
    ['links_title_length', { title: 'a'.repeat(121) }],
    ['links_description_length', { description: 'a'.repeat(501) }],
    ['links_use_count_range', { useCount: -1 }],
  ])('refuse a link that violates %s (%#)', async (constraint, fields) => {
    const { workspace } = await createTestTeam(database);

    const insertion = insertTestLinks(database, workspace, { linkCount: 1, ...fields });

    await expect(insertion).rejects.toMatchObject({ cause: { constraint } });
  });

  it('refuse an eleventh tag on a link', async () => {
    const { workspace } = await createTestTeam(database);
    const tagIds = await insertTags(workspace, [...'abcdefghijk']);

    const insertion = insertTestLinks(database, workspace, { linkCount: 1, tagIds });

    await expect(insertion).rejects.toMatchObject({
      cause: { constraint: 'link_tags_position_range' },
    });
  });

  it('delete the links of a deleted workspace', async () => {
    const { workspace } = await createTestTeam(database);
    const tagIds = await insertTags(workspace, ['HR']);
    const [link] = await insertTestLinks(database, workspace, { linkCount: 1, tagIds });

    await database.db.delete(workspaces).where(eq(workspaces.id, workspace.id));

    expect(await database.db.$count(links, eq(links.id, link.id))).toBe(0);
  });
});
