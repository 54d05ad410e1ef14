import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestLink,
  createTestTeam,
  deleteTestLink,
  insertTestLinks,
  pullPage,
  requestSuccessfully,
  startTestServer,
} from '../../../test/helpers/index.js';
import { links } from '../../db/schema/index.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function createDeletedLink(user, workspace, fields) {
  const link = await createTestLink(server, user, workspace, fields);
  await deleteTestLink(server, user, link);
  return link;
}

function restoreLink(user, link) {
  return server.request('POST', `/links/${link.id}/restore`, { as: user });
}

function listTrash(user, workspace, cursor = '') {
  const path = `/workspaces/${workspace.id}/trash?cursor=${cursor}`;
  return requestSuccessfully(server, 'GET', path, { as: user });
}

describe('DELETE /links/:id', () => {
  it('makes GET /links/:id answer 404', async () => {
    const { workspace, member } = await createTestTeam(server);
    const link = await createDeletedLink(member, workspace);

    expect((await server.request('GET', `/links/${link.id}`, { as: member })).status).toBe(404);
  });

  it('answers 204 and changes nothing when the link is already deleted', async () => {
    const { workspace, member } = await createTestTeam(server);
    const link = await createDeletedLink(member, workspace);
    const expectedPage = await pullPage(server, member, workspace);

    const { status } = await server.request('DELETE', `/links/${link.id}`, { as: member });

    expect(status).toBe(204);
    expect(await pullPage(server, member, workspace)).toEqual(expectedPage);
  });
});

describe('POST /links/:id/restore', () => {
  it('returns the link as it was, with a newer revision', async () => {
    const { workspace, member } = await createTestTeam(server);
    const link = await createDeletedLink(member, workspace, { newTagNames: ['HR'] });

    const { body } = await restoreLink(member, link);

    expect(body).toEqual({ ...link, revision: link.revision + 2 });
  });

  it('returns a link that is not deleted unchanged', async () => {
    const { workspace, member } = await createTestTeam(server);
    const link = await createTestLink(server, member, workspace);

    expect((await restoreLink(member, link)).body).toEqual(link);
  });

  it('returns 409 when the keyword is in use again', async () => {
    const { workspace, member } = await createTestTeam(server);
    const link = await createDeletedLink(member, workspace);
    const newLink = await createTestLink(server, member, workspace, { keyword: link.keyword });

    const { body } = await restoreLink(member, link);

    expect(body.error).toMatchObject({
      code: 'duplicate_keyword',
      details: { linkId: newLink.id },
    });
  });

  it('refuses an alias that would now close a cycle', async () => {
    const { workspace, member } = await createTestTeam(server);
    const link = await createDeletedLink(member, workspace, { keyword: 'a', url: 'go/b' });
    await createTestLink(server, member, workspace, { keyword: 'b', url: 'go/a' });

    expect((await restoreLink(member, link)).body.error.details.fields).toHaveProperty('url');
  });

  it('requires the permission to delete the link', async () => {
    const { workspace, admin, member } = await createTestTeam(server);
    const link = await createDeletedLink(admin, workspace);

    expect((await restoreLink(member, link)).status).toBe(403);
  });
});

describe('GET /workspaces/:id/trash', () => {
  it('lists every deleted link for an admin, newest first', async () => {
    const { workspace, admin, member } = await createTestTeam(server);
    await createTestLink(server, admin, workspace);
    await createDeletedLink(member, workspace, { keyword: 'older' });
    await createDeletedLink(admin, workspace, { keyword: 'newer' });

    const page = await listTrash(admin, workspace);

    expect(page).toMatchObject({
      links: [{ keyword: 'newer' }, { keyword: 'older' }],
      hasMore: false,
    });
  });

  it('lists only their own unlocked links for a member', async () => {
    const { workspace, admin, member } = await createTestTeam(server);
    const lockedFields = { linkCount: 1, creatorId: member.id, locked: true };
    const [lockedLink] = await insertTestLinks(server, workspace, lockedFields);
    await deleteTestLink(server, admin, lockedLink);
    await createDeletedLink(admin, workspace);
    await createDeletedLink(member, workspace, { keyword: 'own' });

    expect((await listTrash(member, workspace)).links).toMatchObject([{ keyword: 'own' }]);
  });

  it('is empty for a member when membersCanDelete is off', async () => {
    const { workspace, admin, member } = await createTestTeam(server, { membersCanDelete: false });
    await deleteTestLink(server, admin, await createTestLink(server, member, workspace));

    expect((await listTrash(member, workspace)).links).toEqual([]);
  });

  it('pages through links that share a deletion time', async () => {
    const { workspace, admin } = await createTestTeam(server);
    await insertTestLinks(server, workspace, { linkCount: 130 });
    await server.db
      .update(links)
      .set({ deletedAt: new Date() })
      .where(eq(links.workspaceId, workspace.id));

    const firstPage = await listTrash(admin, workspace);
    const secondPage = await listTrash(admin, workspace, firstPage.cursor);

    const ids = [...firstPage.links, ...secondPage.links].map(({ id }) => id);
    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([ids.length, new Set(ids).size]).toEqual([130, 130]);
  });
});
