import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createWorkspaceWithLink, describeBackends } from './backends.js';

describeBackends((backend) => {
  it('returns a new link with its defaults', async () => {
    const { admin, workspaceId, link } = await createWorkspaceWithLink(backend);

    expect(link).toEqual({
      id: expect.any(String),
      workspaceId,
      keyword: 'wiki',
      url: 'https://docs.example.test',
      urlTemplate: null,
      title: 'docs.example.test',
      description: null,
      tagIds: [],
      creatorId: admin.user.id,
      creatorName: 'Ada',
      pinned: false,
      locked: false,
      useCount: 0,
      revision: expect.any(Number),
      createdAt: expect.any(String),
      updatedAt: link.createdAt,
      deletedAt: null,
    });
  });

  it('names the existing link when a keyword is a duplicate', async () => {
    const { admin, workspaceId, link } = await createWorkspaceWithLink(backend);

    await expect(
      admin.createLink({ workspaceId, keyword: 'WIKI', url: 'example.test' }),
    ).rejects.toMatchObject({
      code: 'duplicate_keyword',
      details: { linkId: link.id, keyword: 'wiki' },
    });
  });

  it('returns the stored link when a create is repeated with its id', async () => {
    const { admin, workspaceId, link } = await createWorkspaceWithLink(backend);

    expect(
      await admin.createLink({ id: link.id, workspaceId, keyword: 'wiki', url: link.url }),
    ).toEqual(link);
  });

  it('refuses an edit whose updatedAt is stale', async () => {
    const { admin, link } = await createWorkspaceWithLink(backend);
    await admin.updateLink(link.id, { title: 'First', updatedAt: link.updatedAt });

    await expect(
      admin.updateLink(link.id, { title: 'Second', updatedAt: link.updatedAt }),
    ).rejects.toMatchObject({ code: 'stale_update' });
  });

  it('accepts the same edit twice', async () => {
    const { admin, link } = await createWorkspaceWithLink(backend);
    const changes = { title: 'Edited', updatedAt: link.updatedAt };
    const editedLink = await admin.updateLink(link.id, changes);

    expect(await admin.updateLink(link.id, changes)).toEqual(editedLink);
  });

  it('keeps a renamed keyword as an alias on request', async () => {
    const { admin, workspaceId, link } = await createWorkspaceWithLink(backend);

    await admin.updateLink(link.id, {
      keyword: 'docs',
      keepAlias: true,
      updatedAt: link.updatedAt,
    });

    const { links } = await admin.pullChanges(workspaceId);
    expect(links).toContainEqual(
      expect.objectContaining({ keyword: 'wiki', url: 'http://go/docs' }),
    );
  });

  it('refuses an alias to itself on the url field', async () => {
    const { admin, workspaceId } = await createWorkspaceWithLink(backend);

    await expect(
      admin.createLink({ workspaceId, keyword: 'loop', url: 'go/loop' }),
    ).rejects.toHaveProperty('details.fields.url');
  });

  it('refuses to let a member pin', async () => {
    const { link, addMember } = await createWorkspaceWithLink(backend);
    const member = await addMember();

    await expect(member.updateLink(link.id, { pinned: true })).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it('refuses to restore a link whose keyword is in use again', async () => {
    const { admin, workspaceId, link } = await createWorkspaceWithLink(backend);
    await admin.deleteLink(link.id);
    await admin.createLink({ workspaceId, keyword: 'wiki', url: 'example.test' });

    await expect(admin.restoreLink(link.id)).rejects.toMatchObject({ code: 'duplicate_keyword' });
  });

  it('counts a repeated visit once', async () => {
    const { admin, workspaceId, link } = await createWorkspaceWithLink(backend);
    const visit = { id: randomUUID(), visitedAt: '2026-05-01T08:00:00.000Z', source: 'app' };

    await admin.recordVisit(link.id, visit);
    await admin.recordVisit(link.id, visit);

    expect((await admin.getUseCounts(workspaceId)).useCounts).toEqual({ [link.id]: 1 });
    expect(await admin.listRecentVisits(workspaceId)).toEqual({
      recentVisits: [{ linkId: link.id, lastVisitedAt: visit.visitedAt, visitCount: 1 }],
    });
  });

  it('refuses a tag name that differs from another only in case', async () => {
    const { admin, workspaceId } = await createWorkspaceWithLink(backend);
    await admin.createTag({ workspaceId, name: 'Design' });

    await expect(admin.createTag({ workspaceId, name: 'DESIGN' })).rejects.toHaveProperty(
      'details.fields.name',
    );
  });
});
