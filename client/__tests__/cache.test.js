import { expect, it, vi } from 'vitest';
import './fakeTimers.js';
import { advanceTime, PULL_ROUTE, startTestClient } from './startTestClient.js';

function findStorageKey({ platform }, isMatch) {
  return [...platform.storage.entries].find(([key, value]) => isMatch(key, value))[0];
}

it('shows the library after a cold start without a connection', async () => {
  const { server, device } = await startTestClient({
    links: [{ keyword: 'wiki', newTagNames: ['Docs'] }],
  });
  server.setOffline(true);

  await device.restart();

  expect(device.state).toMatchObject({
    status: 'ready',
    links: [{ keyword: 'wiki' }],
    tags: [{ name: 'Docs' }],
  });
});

it('rewrites one chunk for one event, and then the manifest', async () => {
  const { device, addRemoteLink } = await startTestClient();
  const multiSet = vi.spyOn(device.platform.storage, 'multiSet');

  await addRemoteLink('new');

  const writtenKeys = multiSet.mock.calls.map(([entries]) => entries.map(([key]) => key));
  expect(writtenKeys).toEqual([
    [expect.stringMatching(/chunks\/\d+$/)],
    [expect.stringMatching(/manifest$/)],
  ]);
});

it.each([
  ['a chunk that is not JSON', (_key, value) => value.includes('"wiki"'), '[{"id":'],
  [
    'a chunk with an incomplete link',
    (_key, value) => value.includes('"wiki"'),
    '[{"id":"1","revision":1}]',
  ],
  ['a missing chunk', (_key, value) => value.includes('"wiki"'), null],
  [
    'a manifest of the wrong shape',
    (key) => key.endsWith('manifest'),
    '{"position":{"cursor":"1"}}',
  ],
])('reloads from the server after finding %s', async (_description, isMatch, damagedValue) => {
  const { device } = await startTestClient();
  device.platform.storage.entries.set(findStorageKey(device, isMatch), damagedValue);

  await device.restart();
  await advanceTime();

  expect(device.listKeywords()).toEqual(['wiki']);
});

it('reloads from the server when it refuses the stored cursor', async () => {
  const { server, device, addRemoteLink } = await startTestClient();
  device.client.pauseSync();
  await addRemoteLink('new');
  server.rejectNext(PULL_ROUTE, 'validation_failed');

  await device.library.pull();

  expect(device.listKeywords()).toEqual(['new', 'wiki']);
});

it('does not store a cursor whose links could not be written', async () => {
  const { device, addRemoteLink } = await startTestClient();
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  device.client.pauseSync();
  await addRemoteLink('new');
  vi.spyOn(device.platform.storage, 'multiSet').mockRejectedValueOnce(
    new Error('The disk is full'),
  );
  await device.library.pull();

  await device.restart();
  await advanceTime();

  expect(device.listKeywords()).toEqual(['new', 'wiki']);
});

it('discards a response that arrives after a workspace switch', async () => {
  const { server, device, addRemoteLink } = await startTestClient();
  await addRemoteLink('late');
  const releaseResponse = server.holdNextResponse(PULL_ROUTE);
  const pull = device.library.pull();
  await device.account.createWorkspace({ name: 'Other' });

  releaseResponse();
  await pull;
  await advanceTime();

  expect(device.state).toMatchObject({ status: 'ready', links: [] });
});

it('stores nothing from a response that arrives after sign-out', async () => {
  const { server, device, addRemoteLink } = await startTestClient();
  await addRemoteLink('late');
  const releaseResponse = server.holdNextResponse(PULL_ROUTE);
  const pull = device.library.pull();
  await advanceTime();
  await device.client.auth.signOut();

  releaseResponse();
  await pull;

  expect([...device.platform.storage.entries.keys()]).toEqual(['v1/settings']);
});
