import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestLink,
  createTestTag,
  createTestTeam,
  deleteTestLink,
  insertTestLinks,
  pullPage,
  requestSuccessfully,
  startTestServer,
} from '../../../test/helpers/index.js';
import { waitForBlockedQuery } from '../../../test/helpers/queries.js';
import { tags } from '../../db/schema/index.js';
import { resolveTagIds } from '../../services/linkTags.js';
import { writeLinkFields } from '../../services/linkWrites.js';

const WRITER_COUNT = 5;
const LINKS_PER_WRITER = 15;

let server;

beforeAll(async () => {
  server = await startTestServer({ poolSize: WRITER_COUNT + 1 });
});
afterAll(() => server.close());

/** A client that knows only what its pulls returned. */
function createSyncClient(user, workspace) {
  const linksById = new Map();
  let cursor;
  async function pullNextPage() {
    const page = await pullPage(server, user, workspace, cursor);
    for (const link of page.links) linksById.set(link.id, link);
    cursor = page.cursor;
    return page;
  }
  return { linksById, pullNextPage };
}

describe('paging', () => {
  it('returns each link once when more than a page share a revision', async () => {
    const { workspace, admin } = await createTestTeam(server);
    await insertTestLinks(server, workspace, { linkCount: 2_100 });
    const { linksById, pullNextPage } = createSyncClient(admin, workspace);

    const pages = [await pullNextPage(), await pullNextPage(), await pullNextPage()];

    expect(pages.map(({ links }) => links.length)).toEqual([2_000, 100, 0]);
    expect(pages.map(({ hasMore }) => hasMore)).toEqual([true, false, false]);
    expect(linksById.size).toBe(2_100);
  });

  it('returns on a later page what changed after an earlier one', async () => {
    const { workspace, admin } = await createTestTeam(server);
    await insertTestLinks(server, workspace, { linkCount: 2_001 });
    const { pullNextPage } = createSyncClient(admin, workspace);
    const [link] = (await pullNextPage()).links;

    await deleteTestLink(server, admin, link);
    const tag = await createTestTag(server, admin, workspace);

    expect(await pullNextPage()).toMatchObject({
      links: [{ deletedAt: null }, { id: link.id, deletedAt: expect.any(String) }],
      tags: [tag],
    });
  });
});

describe('a pull during writes', () => {
  it('misses no row of concurrent writers', async () => {
    const { workspace, admin } = await createTestTeam(server);
    const { linksById, pullNextPage } = createSyncClient(admin, workspace);
    async function runWriter() {
      for (let index = 0; index < LINKS_PER_WRITER; index += 1) {
        const link = await createTestLink(server, admin, workspace, {
          newTagNames: [`Tag ${index}`],
        });
        if (index % 3 === 0) await deleteTestLink(server, admin, link);
        if (index % 3 === 1) {
          await requestSuccessfully(server, 'PATCH', `/links/${link.id}`, {
            as: admin,
            body: { pinned: true },
          });
        }
      }
    }

    let isWriting = true;
    const writes = Promise.all(Array.from({ length: WRITER_COUNT }, runWriter)).finally(
      () => (isWriting = false),
    );
    while (isWriting) await pullNextPage();
    await writes;
    await pullNextPage();

    const { links: expectedLinks } = await pullPage(server, admin, workspace);
    expect(expectedLinks).toHaveLength(WRITER_COUNT * LINKS_PER_WRITER);
    expect(linksById).toEqual(new Map(expectedLinks.map((link) => [link.id, link])));
  });

  it('misses no row of a transaction that commits late', async () => {
    const { workspace, admin } = await createTestTeam(server);
    const link = await createTestLink(server, admin, workspace);
    const { linksById, pullNextPage } = createSyncClient(admin, workspace);

    let laterWrite;
    await server.db.transaction(async (tx) => {
      await writeLinkFields(tx, link, { title: 'Late' });
      laterWrite = createTestLink(server, admin, workspace, { title: 'Later' });
      await waitForBlockedQuery(server);
      await pullNextPage();
    });
    await laterWrite;
    await pullNextPage();

    expect([...linksById.values()]).toMatchObject([{ title: 'Late' }, { title: 'Later' }]);
  });

  it('reads a page from one snapshot', async () => {
    const { workspace, admin } = await createTestTeam(server);

    let pendingPage;
    await server.db.transaction(async (tx) => {
      await tx.execute(sql`lock table ${tags}`);
      pendingPage = pullPage(server, admin, workspace);
      await waitForBlockedQuery(server);
      await resolveTagIds(tx, workspace.id, { newTagNames: ['HR'] });
    });

    expect(await pendingPage).toMatchObject({ revision: 0, tags: [] });
  });
});
