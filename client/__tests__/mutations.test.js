import { expect, it } from 'vitest';
import { createLinkActions } from '../library/createLinkActions.js';
import './fakeTimers.js';
import { advanceTime, PULL_ROUTE, startTestClient } from './startTestClient.js';

async function startWithActions() {
  const context = await startTestClient();
  const { library, client } = context.device;
  return { ...context, actions: createLinkActions({ library, toasts: client.toasts }) };
}

it('shows a change before the server answers', async () => {
  const { device, links, actions } = await startWithActions();

  actions.togglePinned(links.wiki);

  expect(device.state.links[0].pinned).toBe(true);
});

it.each([
  ['togglePinned', 'PATCH /links/:id'],
  ['toggleLocked', 'PATCH /links/:id'],
  ['toggleFavorite', 'PUT /links/:id/favorite'],
  ['deleteLink', 'DELETE /links/:id'],
])('reverts %s after a 403, and says why', async (actionName, routeName) => {
  const { server, device, links, actions } = await startWithActions();
  server.rejectNext(routeName, 'permission_denied');

  await actions[actionName](links.wiki);

  expect(device.state).toMatchObject({ links: [links.wiki], favoriteIds: new Set() });
  expect(device.listToasts()).toMatchObject([
    { message: "You don't have permission", action: undefined },
  ]);
});

it("keeps another user's edit when it reverts", async () => {
  const { server, device, links, actions, sendRemotely } = await startWithActions();
  server.interceptNext('PATCH /links/:id', () => new Promise(() => {}));
  actions.togglePinned(links.wiki);
  await sendRemotely('PATCH', `/links/${links.wiki.id}`, {
    title: 'Edited',
    updatedAt: links.wiki.updatedAt,
  });

  await advanceTime(10_000);

  expect(device.state.links).toMatchObject([{ pinned: false, title: 'Edited' }]);
});

it('offers Retry after 10 seconds without an answer', async () => {
  const { server, device, links, actions } = await startWithActions();
  server.interceptNext('PATCH /links/:id', () => new Promise(() => {}));
  actions.togglePinned(links.wiki);
  await advanceTime(10_000);

  await device.listToasts()[0].action.onPress();

  expect(server.tables.links[0].pinned).toBe(true);
});

it('restores a link whose deletion is still in flight', async () => {
  const { server, device, links, actions } = await startWithActions();
  const releaseResponse = server.holdNextResponse('DELETE /links/:id');
  actions.deleteLink(links.wiki);
  await advanceTime();

  device.listToasts()[0].action.onPress();
  releaseResponse();
  await advanceTime();

  expect(device.listKeywords()).toEqual(['wiki']);
  expect(server.tables.links[0].deletedAt).toBeNull();
});

it('keeps an accepted favorite while the pull that would confirm it fails', async () => {
  const { server, device, links, actions } = await startWithActions();
  device.client.pauseSync();
  server.rejectNext(PULL_ROUTE, 'internal_error');

  await actions.toggleFavorite(links.wiki);
  await advanceTime();

  expect([...device.state.favoriteIds]).toEqual([links.wiki.id]);
});

it('keeps a workspace change on screen when an older pull arrives during its save', async () => {
  const { server, workspace, device } = await startWithActions();
  server.interceptNext('PATCH /workspaces/:id', () => new Promise(() => {}));
  device.account.updateWorkspace(workspace.id, { membersCanEdit: false });

  await device.library.pull();

  expect(device.account.store.getState().workspaces).toMatchObject([{ membersCanEdit: false }]);
});

it("shows the server's value after two overlapping workspace changes both fail", async () => {
  const { server, workspace, device } = await startWithActions();
  server.setOffline(true);

  await Promise.allSettled([
    device.account.updateWorkspace(workspace.id, { membersCanEdit: false }),
    device.account.updateWorkspace(workspace.id, { membersCanEdit: true }),
  ]);

  expect(device.account.store.getState().workspaces).toMatchObject([{ membersCanEdit: true }]);
});

it('stores the later of two workspace changes when the first request is slow', async () => {
  const { server, workspace, device } = await startWithActions();
  server.interceptNext('PATCH /workspaces/:id', (respond) =>
    new Promise((resolve) => setTimeout(resolve, 1_000)).then(respond),
  );

  device.account.updateWorkspace(workspace.id, { membersCanEdit: false });
  device.account.updateWorkspace(workspace.id, { membersCanEdit: true });
  await advanceTime(1_000);

  expect(server.tables.workspaces).toMatchObject([{ membersCanEdit: true }]);
});

it('accepts the repeated deletion of a tag', async () => {
  const { device } = await startTestClient({ links: [{ keyword: 'wiki', newTagNames: ['Docs'] }] });
  const [{ id }] = device.state.tags;
  await device.library.deleteTag(id);

  await expect(device.library.deleteTag(id)).resolves.toBeUndefined();
});
