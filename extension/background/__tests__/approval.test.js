import { expect, it } from 'vitest';
import { TAB_ID } from './createFakeBrowser.js';
import { startConnectedExtension, startExtension } from './fixtures.js';

const REFUSAL = { code: 'extension_missing' };

it('describes the connection without its token', async () => {
  const { browser, serverUrl, admin } = await startConnectedExtension();

  expect(await browser.sendMessage('describeConnection')).toEqual({
    isConnected: true,
    serverUrl,
    email: admin.email,
    workspaceName: 'Ops',
  });
});

it('refuses a token that it did not ask for', async () => {
  const { deliverToken } = await startExtension();

  await expect(deliverToken()).rejects.toMatchObject(REFUSAL);
});

it.each([
  ['another server', { origin: 'https://other.example.test' }],
  ['another port of the same host', { origin: 'http://127.0.0.1:1' }],
  ['another tab', { tabId: TAB_ID + 1 }],
])('refuses a token from %s', async (_description, sender) => {
  const { beginApproval, deliverToken } = await startExtension();
  await beginApproval();

  await expect(deliverToken(sender)).rejects.toMatchObject(REFUSAL);
});

it('refuses a second token for one approval', async () => {
  const { deliverToken } = await startConnectedExtension();

  await expect(deliverToken()).rejects.toMatchObject(REFUSAL);
});

it('does not let a content script read links', async () => {
  const { browser, serverUrl } = await startConnectedExtension();
  const sender = { url: serverUrl, tab: { id: TAB_ID }, frameId: 0 };

  await expect(browser.sendMessage('searchLinks', { query: 'wiki' }, sender)).rejects.toMatchObject(
    { code: 'permission_denied' },
  );
});

it("clears its cache after Chrome's incognito instance removed the connection", async () => {
  const { browser, restart, cacheBackend } = await startConnectedExtension();
  await browser.storage.local.remove(Object.keys(browser.storage.local.values));
  restart();

  await browser.alarms.onAlarm.emit();

  await expect.poll(cacheBackend.getAllKeys).toEqual([]);
});

it('disconnects while the server is unreachable', async () => {
  const { browser, network, cacheBackend } = await startConnectedExtension();
  network.state = 'refusing';

  await browser.sendMessage('disconnect');

  expect(Object.keys(browser.storage.local.values)).toEqual(['v1/lastServerUrl']);
  expect(await cacheBackend.getAllKeys()).toEqual([]);
});
