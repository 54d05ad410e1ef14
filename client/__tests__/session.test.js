import { expect, it } from 'vitest';
import './fakeTimers.js';
import { advanceTime, startTestClient } from './startTestClient.js';

it('refreshes an expired access token once for concurrent requests', async () => {
  const { server, device } = await startTestClient();
  server.expireAccessTokens();

  await Promise.all([device.account.api.getProfile(), device.account.api.listWorkspaces()]);

  expect(server.countRequests('POST /auth/refresh')).toBe(1);
});

it('stores the rotated tokens for the next start', async () => {
  const { server, device } = await startTestClient();
  server.expireAccessTokens();
  await device.account.api.getProfile();

  await device.restart();
  await advanceTime();

  expect(device.session.status).toBe('signedIn');
});

it('expires when the server ends the session, and keeps the library', async () => {
  const { server, device } = await startTestClient();

  server.endSessions();
  await advanceTime();

  expect(device.session.status).toBe('expired');
  expect(device.listKeywords()).toEqual(['wiki']);
});

it('stays signed in while offline with an expired access token', async () => {
  const { server, device } = await startTestClient();
  server.expireAccessTokens();
  server.setOffline(true);

  await advanceTime(600_000);

  expect(device.session).toMatchObject({ status: 'signedIn', isOffline: true });
});

it('stays signed in when the refresh fails with 503', async () => {
  const { server, device } = await startTestClient();
  server.expireAccessTokens();
  server.rejectNext('POST /auth/refresh', 'database_unavailable');

  await expect(device.account.api.getProfile()).rejects.toMatchObject({
    code: 'database_unavailable',
  });

  expect(device.session.status).toBe('signedIn');
});

it("removes the user's data at sign-out", async () => {
  const { device } = await startTestClient();
  device.client.settings.addRecentSearch('payroll');

  await device.client.auth.signOut();
  await advanceTime();

  expect([...device.platform.storage.entries.keys()]).toEqual(['v1/settings']);
  expect(await device.platform.tokenStorage.loadTokens()).toBeNull();
});

it("ends the server's session at sign-out", async () => {
  const { server, device } = await startTestClient();

  await device.client.auth.signOut();
  await advanceTime();

  expect(server.tables.sessions).toEqual([]);
});

it('signs out without a connection', async () => {
  const { server, device } = await startTestClient();
  server.setOffline(true);

  await device.client.auth.signOut();

  expect(device.session.status).toBe('signedOut');
});

it('clears the tokens that survived an uninstall', async () => {
  const { device } = await startTestClient();
  device.platform.storage.entries.clear();

  await device.restart();

  expect(await device.platform.tokenStorage.loadTokens()).toBeNull();
});

it('clears the tokens, the cache and pending visits when the server changes', async () => {
  const { server, device, links } = await startTestClient();
  server.rejectNext('POST /links/:id/visits', 'internal_error');
  await device.library.recordVisit(links.wiki.id, 'app');

  await device.client.auth.changeServer('https://other.example.test');

  expect([...device.platform.storage.entries.keys()]).toEqual(['v1/settings', 'v1/serverUrl']);
  expect(await device.platform.tokenStorage.loadTokens()).toBeNull();
});

it('keeps a session on its own server when an update changes the default', async () => {
  const { device } = await startTestClient();
  device.platform.defaultServerUrl = 'https://other.example.test';

  await device.restart();

  expect(device.session.serverUrl).toBe('https://go.example.test');
});

it('removes a workspace from the device when its membership ends', async () => {
  const { member, device, sendRemotely } = await startTestClient({ signedInAs: 'member' });

  await sendRemotely('DELETE', `/memberships/${member.membershipId}`);

  expect(device.account.store.getState()).toMatchObject({ workspaces: [], library: null });
  expect(device.readStorage()).not.toContain('wiki');
});
