import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestClassification,
  createTestLink,
  createTestTag,
  createTestTeam,
  createTestWorkspace,
  pullPage,
  requestSuccessfully,
  startTestServer,
} from '../../../test/helpers/index.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function listTags(user, workspace) {
  return requestSuccessfully(server, 'GET', `/workspaces/${workspace.id}/tags`, { as: user });
}

describe.each(['tags', 'classifications'])('/%s', (resource) => {
  function postRow(user, workspace, fields) {
    const body = { workspaceId: workspace.id, name: 'Équipe', ...fields };
    return server.request('POST', `/${resource}`, { as: user, body });
  }

  function patchRow(user, { id }, body) {
    return server.request('PATCH', `/${resource}/${id}`, { as: user, body });
  }

  it('lists what was created in name order', async () => {
    const { workspace, admin, member } = await createTestTeam(server);
    for (const name of ['Sales', 'Équipe', 'design']) await postRow(admin, workspace, { name });

    const lists = await listTags(member, workspace);

    expect(lists[resource].map(({ name }) => name)).toEqual(['design', 'Équipe', 'Sales']);
  });

  it('refuses a new name that differs only in letter case', async () => {
    const { workspace, admin } = await createTestTeam(server);
    await postRow(admin, workspace);

    const { status, body } = await postRow(admin, workspace, { name: ' éQUIPE ' });

    expect(status).toBe(400);
    expect(body.error.details.fields).toEqual({ name: 'Équipe already exists' });
  });

  it('refuses a rename to a name that is in use', async () => {
    const { workspace, admin } = await createTestTeam(server);
    await postRow(admin, workspace, { name: 'Sales' });
    const { body: row } = await postRow(admin, workspace);

    expect((await patchRow(admin, row, { name: 'sales' })).status).toBe(400);
  });

  it('allows a rename that changes only the letter case', async () => {
    const { workspace, admin } = await createTestTeam(server);
    const { body: row } = await postRow(admin, workspace, { name: 'hr' });

    await patchRow(admin, row, { name: 'HR' });

    expect((await listTags(admin, workspace))[resource]).toEqual([{ ...row, name: 'HR' }]);
  });

  it('returns the stored object for a repeated id', async () => {
    const { workspace, admin } = await createTestTeam(server);
    const id = randomUUID();
    const { body } = await postRow(admin, workspace, { id });

    expect(await postRow(admin, workspace, { id })).toMatchObject({
      status: 201,
      body: { ...body, id },
    });
  });

  it('returns 400 for an id from another workspace', async () => {
    const { workspace, admin } = await createTestTeam(server);
    const { body: row } = await postRow(admin, await createTestWorkspace(server, admin));

    const { body } = await postRow(admin, workspace, { id: row.id });

    expect(body.error.details.fields).toHaveProperty('id');
  });

  it("refuses a member's writes", async () => {
    const { workspace, admin, member } = await createTestTeam(server);
    const { body: row } = await postRow(admin, workspace);

    const responses = [
      await postRow(member, workspace, { name: 'Sales' }),
      await patchRow(member, row, { name: 'Sales' }),
      await server.request('DELETE', `/${resource}/${row.id}`, { as: member }),
    ];

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
  });
});

describe("a tag's classification", () => {
  it('can be set and cleared', async () => {
    const { workspace, admin } = await createTestTeam(server);
    const { id } = await createTestTag(server, admin, workspace, { name: 'HR' });
    const classification = await createTestClassification(server, admin, workspace);

    for (const classificationId of [classification.id, null]) {
      await server.request('PATCH', `/tags/${id}`, { as: admin, body: { classificationId } });

      const { tags } = await listTags(admin, workspace);
      expect(tags).toEqual([{ id, workspaceId: workspace.id, classificationId, name: 'HR' }]);
    }
  });

  it('must belong to the same workspace', async () => {
    const { workspace, admin } = await createTestTeam(server);
    const { id } = await createTestClassification(
      server,
      admin,
      await createTestWorkspace(server, admin),
    );

    const body = { workspaceId: workspace.id, name: 'HR', classificationId: id };
    const response = await server.request('POST', '/tags', { as: admin, body });

    expect(response.body.error.details.fields).toHaveProperty('classificationId');
  });

  it('becomes null when it is deleted', async () => {
    const { workspace, admin } = await createTestTeam(server);
    const { id } = await createTestClassification(server, admin, workspace);
    const tag = await createTestTag(server, admin, workspace, { classificationId: id });

    await server.request('DELETE', `/classifications/${id}`, { as: admin });

    expect(await listTags(admin, workspace)).toEqual({
      tags: [{ ...tag, classificationId: null }],
      classifications: [],
    });
  });
});

describe('DELETE /tags/:id', () => {
  it('restamps only its own links, which keep their other tags and their updatedAt', async () => {
    const { workspace, admin } = await createTestTeam(server);
    const link = await createTestLink(server, admin, workspace, { newTagNames: ['A', 'B'] });
    await createTestLink(server, admin, workspace, { newTagNames: ['B'] });
    const { cursor } = await pullPage(server, admin, workspace);

    await server.request('DELETE', `/tags/${link.tagIds[0]}`, { as: admin });

    const page = await pullPage(server, admin, workspace, cursor);
    expect(page.links).toEqual([{ ...link, tagIds: [link.tagIds[1]], revision: page.revision }]);
    expect(page.tags).toMatchObject([{ name: 'B' }]);
  });
});
