import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestLink,
  createTestTeam,
  createTestWorkspace,
  deleteTestLink,
  pullPage,
  startTestServer,
} from '../../../test/helpers/index.js';
import { recordQueries } from '../../../test/helpers/queries.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function setFavorite(method, user, link) {
  return server.request(method, `/links/${link.id}/favorite`, { as: user });
}

describe('a pull without since', () => {
  it('includes every list, even in an empty workspace', async () => {
    const { workspace, admin } = await createTestTeam(server);

    expect(await pullPage(server, admin, workspace)).toEqual({
      links: [],
      tags: [],
      classifications: [],
      favoriteLinkIds: [],
      workspace: { ...workspace, createdAt: workspace.createdAt.toISOString() },
      revision: 0,
      cursor: expect.any(String),
      hasMore: false,
      reset: false,
    });
  });

  it('returns links and tombstones in revision order', async () => {
    const { workspace, admin } = await createTestTeam(server);
    const deletedLink = await createTestLink(server, admin, workspace);
    const link = await createTestLink(server, admin, workspace);
    await deleteTestLink(server, admin, deletedLink);

    const { links } = await pullPage(server, admin, workspace);

    expect(links).toEqual([
      link,
      { id: deletedLink.id, revision: 3, deletedAt: expect.any(String) },
    ]);
  });
});

describe('a pull with since', () => {
  it('returns only what changed', async () => {
    const { workspace, admin } = await createTestTeam(server);
    await setFavorite(
      'PUT',
      admin,
      await createTestLink(server, admin, workspace, { newTagNames: ['HR'] }),
    );
    const { cursor } = await pullPage(server, admin, workspace);
    const newLink = await createTestLink(server, admin, workspace);

    const page = await pullPage(server, admin, workspace, cursor);

    expect(page.links).toEqual([newLink]);
    expect(Object.keys(page).sort()).toEqual([
      'cursor',
      'hasMore',
      'links',
      'reset',
      'revision',
      'workspace',
    ]);
  });

  it('reads no link, tag or favorite when nothing is new', async () => {
    const { workspace, admin } = await createTestTeam(server);
    await createTestLink(server, admin, workspace);
    const { cursor } = await pullPage(server, admin, workspace);

    const queries = await recordQueries(() => pullPage(server, admin, workspace, cursor));

    expect(queries.filter((query) => query.startsWith('select'))).toHaveLength(3);
    expect(queries.join()).not.toMatch(/"(links|tags|favorites)"/);
  });

  it("returns a link again after its creator's name changes", async () => {
    const { workspace, admin, member } = await createTestTeam(server);
    const link = await createTestLink(server, member, workspace);
    await createTestLink(server, admin, workspace);
    const { cursor } = await pullPage(server, admin, workspace);

    await server.request('PATCH', '/me', { as: member, body: { displayName: 'Maxine' } });

    const { links, revision } = await pullPage(server, admin, workspace, cursor);
    expect(links).toEqual([{ ...link, creatorName: 'Maxine', revision }]);
  });

  it("returns a link without a creator after that account's deletion", async () => {
    const { workspace, admin, member } = await createTestTeam(server);
    const link = await createTestLink(server, member, workspace);
    const { cursor } = await pullPage(server, admin, workspace);

    await server.request('DELETE', '/me', { as: member });

    const { links, revision } = await pullPage(server, admin, workspace, cursor);
    expect(links).toEqual([{ ...link, creatorId: null, creatorName: null, revision }]);
  });

  it.each([
    'nonsense',
    '2027-01-01T00:00:00Z',
    'a&since=b',
    btoa('{"revision":1e30,"token":null}'),
    btoa('{"revision":1,"token":"x"}'),
  ])('returns 400 for the malformed cursor %s', async (since) => {
    const { workspace, admin } = await createTestTeam(server);

    const path = `/workspaces/${workspace.id}/links?since=${since}`;
    const { status, body } = await server.request('GET', path, { as: admin });

    expect(status).toBe(400);
    expect(body.error.details.fields).toHaveProperty('since');
  });
});

describe('favorites in a pull', () => {
  async function createFavorite() {
    const team = await createTestTeam(server);
    const link = await createTestLink(server, team.admin, team.workspace);
    const { cursor: cursorBefore } = await pullPage(server, team.member, team.workspace);
    await setFavorite('PUT', team.member, link);
    const { cursor: cursorAfter } = await pullPage(server, team.member, team.workspace);
    return { ...team, link, cursorBefore, cursorAfter };
  }

  it('reach only their user, and leave the link unchanged', async () => {
    const { workspace, admin, member, link, cursorBefore } = await createFavorite();

    const memberPage = await pullPage(server, member, workspace, cursorBefore);
    const adminPage = await pullPage(server, admin, workspace, cursorBefore);

    expect(memberPage).toMatchObject({ links: [], favoriteLinkIds: [link.id] });
    expect(adminPage).not.toHaveProperty('favoriteLinkIds');
  });

  it('are sent again after a removal', async () => {
    const { workspace, member, link, cursorAfter } = await createFavorite();

    await setFavorite('DELETE', member, link);

    expect((await pullPage(server, member, workspace, cursorAfter)).favoriteLinkIds).toEqual([]);
  });

  it('do not change on a repeated PUT', async () => {
    const { workspace, member, link, cursorAfter } = await createFavorite();

    expect((await setFavorite('PUT', member, link)).status).toBe(204);

    expect((await pullPage(server, member, workspace, cursorAfter)).cursor).toBe(cursorAfter);
  });

  it('include a deleted link', async () => {
    const { workspace, admin, member, link } = await createFavorite();

    await deleteTestLink(server, admin, link);

    expect((await pullPage(server, member, workspace)).favoriteLinkIds).toEqual([link.id]);
  });

  it("exclude the user's other workspaces", async () => {
    const { member } = await createFavorite();
    const otherWorkspace = await createTestWorkspace(server, member);

    expect((await pullPage(server, member, otherWorkspace)).favoriteLinkIds).toEqual([]);
  });
});
