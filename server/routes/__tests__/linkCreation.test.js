import { randomUUID } from 'node:crypto';
import { MAX_LINKS_PER_WORKSPACE } from '@hopword/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestLink,
  createTestTag,
  createTestTeam,
  createTestWorkspace,
  deleteTestLink,
  pullPage,
  startTestServer,
} from '../../../test/helpers/index.js';
import { adjustLinkCount } from '../../services/linkWrites.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function postLink(user, workspace, fields) {
  const body = { workspaceId: workspace.id, keyword: 'wiki', url: 'docs.example.test', ...fields };
  return server.request('POST', '/links', { as: user, body });
}

describe('POST /links', () => {
  it('returns the GoLink with its defaults', async () => {
    const { workspace, member } = await createTestTeam(server);

    const response = await postLink(member, workspace, { keyword: 'Wiki' });

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: expect.any(String),
      workspaceId: workspace.id,
      keyword: 'wiki',
      url: 'https://docs.example.test',
      urlTemplate: null,
      title: 'docs.example.test',
      description: null,
      tagIds: [],
      creatorId: member.id,
      creatorName: member.displayName,
      pinned: false,
      locked: false,
      useCount: 0,
      revision: 1,
      createdAt: expect.stringMatching(/^\d{4}-.+\.\d{3}Z$/),
      updatedAt: response.body.createdAt,
      deletedAt: null,
    });
  });

  it('stores the longest allowed text as it was typed', async () => {
    const { workspace, member } = await createTestTeam(server);
    const fields = {
      keyword: 'k'.repeat(64),
      url: 'https://docs.example.test/日本?a=%2f&b='.padEnd(2048, 'x'),
      title: '😀'.repeat(120),
      description: '"Line" one\\\nLine two'.padEnd(500, 'é'),
    };

    expect((await postLink(member, workspace, fields)).body).toMatchObject(fields);
  });

  it('ignores fields that the creator may not set', async () => {
    const { workspace, admin, member } = await createTestTeam(server);

    const { body } = await postLink(member, workspace, {
      pinned: true,
      useCount: 9,
      creatorId: admin.id,
    });

    expect(body).toMatchObject({ pinned: false, useCount: 0, creatorId: member.id });
  });

  it('returns 409 with the existing link for a keyword that differs only in case', async () => {
    const { workspace, member } = await createTestTeam(server);
    const link = await createTestLink(server, member, workspace, { keyword: 'wiki' });

    const { status, body } = await postLink(member, workspace, { keyword: 'WIKI' });

    expect(status).toBe(409);
    expect(body.error).toMatchObject({
      code: 'duplicate_keyword',
      details: { linkId: link.id, keyword: 'wiki' },
    });
  });

  it('gives a keyword to exactly one of several concurrent requests', async () => {
    const { workspace, member } = await createTestTeam(server);

    const responses = await Promise.all([1, 2, 3, 4].map(() => postLink(member, workspace)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });

  it('allows only admins when membersCanCreate is off', async () => {
    const { workspace, admin, member } = await createTestTeam(server, { membersCanCreate: false });

    expect((await postLink(member, workspace)).status).toBe(403);
    expect((await postLink(admin, workspace)).status).toBe(201);
  });

  it('refuses an alias that closes a cycle', async () => {
    const { workspace, member } = await createTestTeam(server);
    await postLink(member, workspace, { keyword: 'a', url: 'go/b' });

    const { status, body } = await postLink(member, workspace, { keyword: 'b', url: 'go/a' });

    expect(status).toBe(400);
    expect(body.error.details.fields).toHaveProperty('url');
  });
});

describe('POST /links with an id', () => {
  it('returns the stored link for a repeated request', async () => {
    const { workspace, member } = await createTestTeam(server);
    const id = randomUUID();

    const [first, second] = await Promise.all([
      postLink(member, workspace, { id }),
      postLink(member, workspace, { id }),
    ]);

    expect([first.status, second.status]).toEqual([201, 201]);
    expect(second.body).toEqual({ ...first.body, id });
  });

  it('returns 400 for the id of a link in another workspace', async () => {
    const { workspace, admin } = await createTestTeam(server);
    const { id } = await createTestLink(server, admin, await createTestWorkspace(server, admin));

    const { status, body } = await postLink(admin, workspace, { id });

    expect(status).toBe(400);
    expect(body.error.details.fields).toHaveProperty('id');
  });

  it("does not reveal another user's deleted link", async () => {
    const { workspace, admin, member } = await createTestTeam(server);
    const link = await createTestLink(server, admin, workspace);
    await deleteTestLink(server, admin, link);

    expect((await postLink(member, workspace, { id: link.id })).status).toBe(400);
  });
});

describe('POST /links with tags', () => {
  it('reuses tags by name in any letter case, and creates the others once', async () => {
    const { workspace, admin, member } = await createTestTeam(server);
    await createTestTag(server, admin, workspace, { name: 'Équipe' });

    const { body } = await postLink(member, workspace, { newTagNames: ['éQUIPE', 'HR', 'hr'] });

    const { tags } = await pullPage(server, member, workspace);
    expect(tags.map(({ name }) => name)).toEqual(['Équipe', 'HR']);
    expect(body.tagIds).toEqual(tags.map(({ id }) => id));
  });

  it('refuses a tag of another workspace', async () => {
    const { workspace, admin } = await createTestTeam(server);
    const tag = await createTestTag(server, admin, await createTestWorkspace(server, admin));

    const { status, body } = await postLink(admin, workspace, { tagIds: [tag.id] });

    expect(status).toBe(400);
    expect(body.error.details.fields).toHaveProperty('tagIds');
  });
});

describe('the limit of links in a workspace', () => {
  async function createFullWorkspace() {
    const team = await createTestTeam(server);
    await adjustLinkCount(server.db, team.workspace.id, MAX_LINKS_PER_WORKSPACE - 1);
    return { ...team, lastLink: await createTestLink(server, team.admin, team.workspace) };
  }

  it('refuses a further link with 413', async () => {
    const { workspace, admin } = await createFullWorkspace();

    const { status, body } = await postLink(admin, workspace);

    expect(status).toBe(413);
    expect(body.error.details).toEqual({ maxLinks: 50_000 });
  });

  it('counts a deleted link again only when it is restored', async () => {
    const { workspace, admin, lastLink } = await createFullWorkspace();
    await deleteTestLink(server, admin, lastLink);

    const creation = await postLink(admin, workspace);
    const restoration = await server.request('POST', `/links/${lastLink.id}/restore`, {
      as: admin,
    });

    expect([creation.status, restoration.status]).toEqual([201, 413]);
  });
});
