import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestUser,
  createTestWorkspace,
  startTestServer,
} from '../../../test/helpers/index.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function postWorkspace(user, body) {
  return server.request('POST', '/workspaces', { as: user, body });
}

describe('POST /workspaces', () => {
  it('makes the caller its owner and admin, with all permissions on', async () => {
    const user = await createTestUser(server);

    const { status, body } = await postWorkspace(user, { name: ' Platform ' });

    expect(status).toBe(201);
    expect(body).toEqual({
      id: expect.any(String),
      name: 'Platform',
      slug: 'platform',
      ownerId: user.id,
      membersCanCreate: true,
      membersCanEdit: true,
      membersCanDelete: true,
      createdAt: expect.any(String),
      role: 'admin',
      membershipId: expect.any(String),
    });
  });

  it.each([
    ['Équipe R&D (Zürich)', 'equipe-r-d-zurich'],
    ['開発チーム', 'team'],
    [`${'a'.repeat(31)} b`, 'a'.repeat(31)],
  ])('gives %j the slug %j', async (name, expectedSlug) => {
    const { body } = await postWorkspace(await createTestUser(server), { name });

    expect(body.slug).toBe(expectedSlug);
  });

  it('gives different slugs to workspaces of one name that are created together', async () => {
    const owners = await Promise.all([1, 2, 3].map(() => createTestUser(server)));

    const responses = await Promise.all(
      owners.map((owner) => postWorkspace(owner, { name: 'Sales' })),
    );

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(new Set(responses.map(({ body }) => body.slug)).size).toBe(3);
  });

  it.each([
    ['x', 400],
    ['xy', 201],
    [`x${'🐇'.repeat(59)}`, 201],
    ['x'.repeat(61), 400],
  ])('answers the name %j with %i', async (name, expectedStatus) => {
    const { status } = await postWorkspace(await createTestUser(server), { name });

    expect(status).toBe(expectedStatus);
  });

  it('returns the stored workspace for a repeated id', async () => {
    const user = await createTestUser(server);
    const body = { id: randomUUID(), name: 'Ops' };

    const [first, second] = await Promise.all([
      postWorkspace(user, body),
      postWorkspace(user, body),
    ]);

    expect(first.body.id).toBe(body.id);
    expect(second.body).toEqual(first.body);
  });

  it("refuses the id of someone else's workspace", async () => {
    const { id } = await createTestWorkspace(server, await createTestUser(server));

    const { body } = await postWorkspace(await createTestUser(server), { id, name: 'Ops' });

    expect(Object.keys(body.error.details.fields)).toEqual(['id']);
  });
});

describe('GET /workspaces', () => {
  it('lists active memberships as workspaces and pending ones as invitations', async () => {
    const [user, owner] = await Promise.all([createTestUser(server), createTestUser(server)]);
    for (const status of ['active', 'pending', 'removed']) {
      await addTestMember(server, await createTestWorkspace(server, owner, { name: status }), {
        user,
        status,
      });
    }

    const { body } = await server.request('GET', '/workspaces', { as: user });

    expect(body).toMatchObject({
      workspaces: [{ name: 'active', role: 'member' }],
      invitations: [{ workspaceName: 'pending', userId: null }],
    });
  });
});

describe('PATCH /workspaces/:id', () => {
  it('changes only the given settings, and never the slug or the owner', async () => {
    const owner = await createTestUser(server);
    const { body: workspace } = await postWorkspace(owner, { name: 'Ops' });
    const changes = { name: 'Operations', membersCanDelete: false };

    const { body } = await server.request('PATCH', `/workspaces/${workspace.id}`, {
      as: owner,
      body: { ...changes, slug: 'other', ownerId: randomUUID() },
    });

    expect(body).toEqual({ ...workspace, ...changes });
  });
});
