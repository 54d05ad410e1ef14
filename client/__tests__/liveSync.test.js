import { describe, expect, it, vi } from 'vitest';
import './fakeTimers.js';
import { advanceTime, PULL_ROUTE, startTestClient } from './startTestClient.js';

describe('with the socket up', () => {
  it('merges a link event without a pull', async () => {
    const { server, device, addRemoteLink } = await startTestClient();
    const pullCount = server.countRequests(PULL_ROUTE);

    await addRemoteLink('new');

    expect(device.listKeywords()).toEqual(['new', 'wiki']);
    expect(server.countRequests(PULL_ROUTE)).toBe(pullCount);
  });

  it('keeps the identity of the links that an event does not change', async () => {
    const { device, addRemoteLink } = await startTestClient();
    const [wiki] = device.state.links;

    await addRemoteLink('new');

    expect(device.state.links[1]).toBe(wiki);
  });

  it('searches a renamed link under its new keyword only', async () => {
    const { links, device, sendRemotely } = await startTestClient();
    device.library.searchLinks('wiki');

    await sendRemotely('PATCH', `/links/${links.wiki.id}`, {
      keyword: 'handbook',
      updatedAt: links.wiki.updatedAt,
    });

    expect(device.library.searchLinks('wiki').links).toEqual([]);
    expect(device.library.searchLinks('hand').links).toMatchObject([{ keyword: 'handbook' }]);
  });

  it('resolves a renamed link under its new keyword only', async () => {
    const { links, device, sendRemotely } = await startTestClient();
    device.library.resolveKeyword('wiki');

    await sendRemotely('PATCH', `/links/${links.wiki.id}`, {
      keyword: 'handbook',
      updatedAt: links.wiki.updatedAt,
    });

    expect(device.library.resolveKeyword('wiki').status).toBe('unknown');
    expect(device.library.resolveKeyword('handbook').status).toBe('found');
  });

  it('makes no request while nothing changes', async () => {
    const { server } = await startTestClient();
    const requestCount = server.requests.length;

    await advanceTime(120_000);

    expect(server.requests).toHaveLength(requestCount);
  });

  it('ignores a late event for a link that has since been deleted', async () => {
    const { server, workspace, links, device, sendRemotely } = await startTestClient();
    const link = await sendRemotely('PATCH', `/links/${links.wiki.id}`, { pinned: true });
    await sendRemotely('DELETE', `/links/${link.id}`);

    server.emitEvent(workspace.id, { type: 'link.updated', link });

    expect(device.listKeywords()).toEqual([]);
  });

  it("receives a favorite from the user's other device", async () => {
    const { links, device, sendRemotely } = await startTestClient();

    await sendRemotely('PUT', `/links/${links.wiki.id}/favorite`);

    expect([...device.state.favoriteIds]).toEqual([links.wiki.id]);
  });

  it('receives a new tag', async () => {
    const { workspace, device, sendRemotely } = await startTestClient();

    await sendRemotely('POST', '/tags', { workspaceId: workspace.id, name: 'Design' });

    expect(device.state.tags).toMatchObject([{ name: 'Design' }]);
  });

  it("receives the user's new role", async () => {
    const { member, device, sendRemotely } = await startTestClient({ signedInAs: 'member' });

    await sendRemotely('PATCH', `/memberships/${member.membershipId}`, { role: 'admin' });

    expect(device.account.store.getState().workspaces).toMatchObject([{ role: 'admin' }]);
  });

  it('repeats a pull that failed', async () => {
    const { server, workspace, device, sendRemotely } = await startTestClient();
    server.rejectNext(PULL_ROUTE, 'internal_error');
    await sendRemotely('POST', '/tags', { workspaceId: workspace.id, name: 'Design' });

    await advanceTime(5_000);

    expect(device.state.tags).toHaveLength(1);
  });
});

describe('with the socket down', () => {
  async function startWithoutSocket() {
    const context = await startTestClient();
    context.server.settings.areSocketsRefused = true;
    context.server.dropSockets();
    return context;
  }

  it('polls every 5 seconds', async () => {
    const { device, addRemoteLink } = await startWithoutSocket();
    await addRemoteLink('new');

    await advanceTime(4_999);
    expect(device.listKeywords()).toEqual(['wiki']);
    await advanceTime(1);
    expect(device.listKeywords()).toEqual(['new', 'wiki']);
  });

  it.each([
    [0, [500, 1_000, 2_000, 4_000, 8_000, 15_000, 15_000]],
    [1, [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]],
  ])('backs off between reconnects, with a jitter of %i', async (randomValue, expectedDelays) => {
    vi.spyOn(Math, 'random').mockReturnValue(randomValue);
    const { server, device } = await startWithoutSocket();
    const times = [Date.now()];
    device.platform.createSocket.mockImplementation((url) => {
      times.push(Date.now());
      return server.createSocket(url);
    });

    await advanceTime(100_000);

    expect(times.slice(1, 8).map((time, index) => time - times[index])).toEqual(expectedDelays);
  });

  it('replaces a socket that no longer answers pings', async () => {
    const { server, device } = await startTestClient();
    server.settings.areSocketsSilent = true;

    await advanceTime(36_000);

    expect(device.platform.createSocket).toHaveBeenCalledTimes(2);
  });

  it('reconnects after its access token has expired', async () => {
    const { server } = await startTestClient();
    server.expireAccessTokens();
    server.dropSockets();

    await advanceTime(3_000);

    expect(server.countSockets()).toBe(1);
  });

  it('pulls every page', async () => {
    const { server, device, addRemoteLink } = await startWithoutSocket();
    server.settings.pageSize = 1;
    for (const keyword of ['a', 'b', 'c']) await addRemoteLink(keyword);

    await advanceTime(5_000);

    expect(device.listKeywords()).toEqual(['a', 'b', 'c', 'wiki']);
  });
});

describe('after a restore from backup', () => {
  it('reloads when its cursor is from the lost history', async () => {
    const { server, device, addRemoteLink } = await startTestClient();
    const restoreBackup = server.createBackup();
    await addRemoteLink('lost');
    await device.library.pull();

    restoreBackup();
    for (const keyword of ['a', 'b']) await addRemoteLink(keyword);
    await advanceTime(5_000);

    expect(device.listKeywords()).toEqual(['a', 'b', 'wiki']);
  });

  it('reloads when only an event came from the lost history', async () => {
    const { server, device, addRemoteLink } = await startTestClient();
    const restoreBackup = server.createBackup();
    await addRemoteLink('lost');

    restoreBackup();
    await advanceTime(5_000);

    expect(device.listKeywords()).toEqual(['wiki']);
  });
});
