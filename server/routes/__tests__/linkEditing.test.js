import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestLink,
  createTestTeamWithLink,
  deleteTestLink,
  pullPage,
  sendRawRequest,
  startTestServer,
} from '../../../test/helpers/index.js';
import { links } from '../../db/schema/index.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function patchLink(user, link, changes) {
  const body = { updatedAt: link.updatedAt, ...changes };
  return server.request('PATCH', `/links/${link.id}`, { as: user, body });
}

describe('PATCH /links/:id', () => {
  it('changes only the given fields, the revision and updatedAt', async () => {
    const { admin, link } = await createTestTeamWithLink(server, {
      description: 'Old',
      newTagNames: ['HR'],
    });

    const { body } = await patchLink(admin, link, { title: 'Wiki', description: null });

    expect(body).toEqual({
      ...link,
      title: 'Wiki',
      description: null,
      revision: link.revision + 1,
      updatedAt: expect.any(String),
    });
    expect(Date.parse(body.updatedAt)).toBeGreaterThan(Date.parse(link.updatedAt));
  });

  it('raises updatedAt even when the clock is behind it', async () => {
    const { admin, link } = await createTestTeamWithLink(server);
    const updatedAt = new Date('2999-01-01T00:00:00.000Z');
    await server.db.update(links).set({ updatedAt }).where(eq(links.id, link.id));

    const { body } = await patchLink(admin, { id: link.id }, { pinned: true });

    expect(body.updatedAt).toBe('2999-01-01T00:00:00.001Z');
  });

  it('requires updatedAt for a change of content', async () => {
    const { admin, link } = await createTestTeamWithLink(server);

    const { body } = await patchLink(admin, { id: link.id }, { title: 'Wiki' });

    expect(body.error.details.fields).toHaveProperty('updatedAt');
  });

  it('accepts exactly one of several concurrent edits of one version', async () => {
    const { admin, link } = await createTestTeamWithLink(server);

    const responses = await Promise.all(
      ['A', 'B', 'C'].map((title) => patchLink(admin, link, { title })),
    );

    const errorCodes = responses.flatMap(({ body }) => body.error?.code ?? []);
    expect(errorCodes).toEqual(['stale_update', 'stale_update']);
  });

  it('returns the unchanged link for a retry with a stale updatedAt', async () => {
    const { admin, link } = await createTestTeamWithLink(server);
    const changes = { keyword: 'docs', keepAlias: true, tagIds: [], newTagNames: ['HR'] };
    const first = await patchLink(admin, link, changes);

    const retry = await patchLink(admin, link, changes);

    expect(retry.status).toBe(200);
    expect(retry.body).toEqual(first.body);
  });

  it('creates no tag when the edit is refused', async () => {
    const { workspace, admin, link } = await createTestTeamWithLink(server);
    await patchLink(admin, link, { title: 'Wiki' });

    const { status } = await patchLink(admin, link, { newTagNames: ['HR'] });

    expect(status).toBe(409);
    expect((await pullPage(server, admin, workspace)).tags).toEqual([]);
  });

  it("returns 409 for another link's keyword", async () => {
    const { workspace, admin, link } = await createTestTeamWithLink(server);
    const otherLink = await createTestLink(server, admin, workspace);

    const { body } = await patchLink(admin, link, { keyword: otherLink.keyword });

    expect(body.error).toMatchObject({
      code: 'duplicate_keyword',
      details: { linkId: otherLink.id },
    });
  });

  it('returns 404 for a deleted link', async () => {
    const { admin, link } = await createTestTeamWithLink(server);
    await deleteTestLink(server, admin, link);

    expect((await patchLink(admin, link, { pinned: true })).status).toBe(404);
  });

  it.each([
    ['url', { url: 'go/wiki' }],
    ['url', { keyword: 'target' }],
    ['urlTemplate', { urlTemplate: 'go/wiki/{*}' }],
  ])('reports an alias cycle on %s for %o', async (field, changes) => {
    const { admin, link } = await createTestTeamWithLink(server, { url: 'go/target' });

    const { body } = await patchLink(admin, link, changes);

    expect(Object.keys(body.error.details.fields)).toEqual([field]);
  });
});

describe('PATCH /links/:id with tags', () => {
  it('replaces the tags with tagIds, in their order', async () => {
    const { admin, link } = await createTestTeamWithLink(server, { newTagNames: ['A', 'B', 'C'] });
    const tagIds = [link.tagIds[2], link.tagIds[0]];

    expect((await patchLink(admin, link, { tagIds })).body.tagIds).toEqual(tagIds);
  });

  it('adds newTagNames to the current tags when tagIds is absent', async () => {
    const { admin, link } = await createTestTeamWithLink(server, { newTagNames: ['A'] });

    const { body } = await patchLink(admin, link, { newTagNames: ['a', 'B'] });

    expect(body.tagIds).toEqual([link.tagIds[0], expect.any(String)]);
  });

  it('refuses an eleventh tag', async () => {
    const { admin, link } = await createTestTeamWithLink(server, {
      newTagNames: [...'0123456789'],
    });

    const { body } = await patchLink(admin, link, { newTagNames: ['Eleventh'] });

    expect(body.error.details.fields).toEqual({ tagIds: 'Choose at most 10 tags' });
  });
});

describe('PATCH /links/:id with a new keyword', () => {
  it('keeps the old keyword working with keepAlias', async () => {
    const { admin, link } = await createTestTeamWithLink(server);

    await patchLink(admin, link, { keyword: 'docs', keepAlias: true });

    const { headers } = await sendRawRequest(server, '/go/wiki/Setup', { as: admin });
    expect(headers.location).toBe('https://docs.example.test/Setup');
  });

  it('frees the old keyword without keepAlias', async () => {
    const { admin, link } = await createTestTeamWithLink(server);

    await patchLink(admin, link, { keyword: 'docs' });

    const { headers } = await sendRawRequest(server, '/go/wiki', { as: admin });
    expect(headers.location).toMatch(/^\/app\/create\?keyword=wiki&/);
  });
});
