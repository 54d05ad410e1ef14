import { expect, it, onTestFinished } from 'vitest';
import { waitUntil } from '../helpers/index.js';
import { createWorkspaceWithLink, describeBackends } from './backends.js';

async function openSocket(backend, api, workspaceId) {
  const events = [];
  const socket = backend.createSocket(api.getEventsUrl(workspaceId));
  socket.onopen = () =>
    socket.send(JSON.stringify({ type: 'auth', accessToken: api.getAccessToken() }));
  socket.onmessage = ({ data }) => events.push(JSON.parse(data));
  socket.onclose = ({ code }) => events.push({ type: 'closed', code });
  onTestFinished(() => socket.close());

  const waitForEvent = (type) => waitUntil(() => events.find((event) => event.type === type));
  await waitForEvent('ready');
  return { waitForEvent };
}

describeBackends((backend) => {
  it('returns everything in a pull without a cursor', async () => {
    const { admin, workspace, link } = await createWorkspaceWithLink(backend);

    expect(await admin.pullChanges(workspace.id)).toMatchObject({
      links: [link],
      tags: [],
      classifications: [],
      favoriteLinkIds: [],
      workspace,
      revision: link.revision,
      hasMore: false,
    });
  });

  it('returns no lists and the same cursor when nothing changed', async () => {
    const { admin, workspaceId } = await createWorkspaceWithLink(backend);
    const { cursor } = await admin.pullChanges(workspaceId);

    const page = await admin.pullChanges(workspaceId, cursor);

    expect([page.links, page.tags, page.favoriteLinkIds, page.cursor]).toEqual([
      [],
      undefined,
      undefined,
      cursor,
    ]);
  });

  it('returns a deleted link as a tombstone', async () => {
    const { admin, workspaceId, link } = await createWorkspaceWithLink(backend);
    const { cursor } = await admin.pullChanges(workspaceId);

    await admin.deleteLink(link.id);

    expect((await admin.pullChanges(workspaceId, cursor)).links).toEqual([
      { id: link.id, revision: link.revision + 1, deletedAt: expect.any(String) },
    ]);
  });

  it("returns a deleted tag's links again, without the tag", async () => {
    const { admin, workspaceId, link } = await createWorkspaceWithLink(backend);
    const { tagIds } = await admin.updateLink(link.id, {
      newTagNames: ['Docs'],
      updatedAt: link.updatedAt,
    });
    const { cursor } = await admin.pullChanges(workspaceId);

    await admin.deleteTag(tagIds[0]);

    expect(await admin.pullChanges(workspaceId, cursor)).toMatchObject({
      links: [{ id: link.id, tagIds: [] }],
      tags: [],
    });
  });

  it('sends the edited link in link.updated', async () => {
    const { admin, workspaceId, link } = await createWorkspaceWithLink(backend);
    const { waitForEvent } = await openSocket(backend, admin, workspaceId);

    const lockedLink = await admin.updateLink(link.id, { locked: true });

    expect((await waitForEvent('link.updated')).link).toEqual(lockedLink);
  });

  it.each([
    ['link.deleted', ({ admin, link }) => admin.deleteLink(link.id)],
    ['tag.changed', ({ admin, workspaceId }) => admin.createTag({ workspaceId, name: 'Docs' })],
    ['favorite.changed', ({ admin, link }) => admin.setFavorite(link.id, true)],
    [
      'workspace.changed',
      ({ admin, workspaceId }) => admin.updateWorkspace(workspaceId, { name: 'New' }),
    ],
  ])('sends %s', async (type, sendRequest) => {
    const context = await createWorkspaceWithLink(backend);
    const { waitForEvent } = await openSocket(backend, context.admin, context.workspaceId);

    await sendRequest(context);

    expect(await waitForEvent(type)).toMatchObject({ type });
  });

  it("closes a removed member's socket with 4404", async () => {
    const { admin, workspaceId, addMember } = await createWorkspaceWithLink(backend);
    const member = await addMember();
    const { waitForEvent } = await openSocket(backend, member, workspaceId);

    await admin.deleteMembership(member.membership.id);

    expect((await waitForEvent('closed')).code).toBe(4404);
  });
});
