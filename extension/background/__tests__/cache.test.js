import { expect, it, vi } from 'vitest';
import { waitUntil } from '../../../test/helpers/index.js';
import {
  expireCache,
  getRedirectPageUrl,
  NEW_URL,
  shiftClock,
  startConnectedExtension,
  WIKI_URL,
} from './fixtures.js';

it('resolves a hit after a restart without a pull, and without loading the library', async () => {
  const { requestUrl, restart, network, cacheBackend } = await startConnectedExtension();
  const multiGet = vi.spyOn(cacheBackend, 'multiGet');
  restart();

  expect(await requestUrl('http://go/wiki')).toBe(WIKI_URL);
  expect(network.pullCount).toBe(0);
  expect(multiGet.mock.calls.flat(2)).toEqual([
    expect.stringMatching(/status$/),
    expect.stringMatching(/shards/),
  ]);
});

it('follows an alias into a template from the cache alone', async () => {
  const { browser, requestUrl, restart, network, createLink } = await startConnectedExtension();
  await createLink({
    keyword: 'issue-tracker',
    urlTemplate: 'https://jira.example.test/browse/{*}',
  });
  await createLink({ keyword: 'jira', url: 'http://go/issuetracker' });
  await browser.alarms.onAlarm.emit();
  network.state = 'refusing';
  restart();

  expect(await requestUrl('http://go/JIRA/OPS-12')).toBe('https://jira.example.test/browse/OPS-12');
});

it('checks an old cache once, and then treats it as fresh for another minute', async () => {
  const { requestUrl, network } = await startConnectedExtension();
  expireCache();

  await requestUrl('http://go/wiki');
  await requestUrl('http://go/wiki');

  expect(network.pullCount).toBe(1);
});

it.each([
  ['is over a minute old', 61_000],
  ['is from the future', -3_600_000],
])('follows an edit when the cache %s', async (_description, offsetMs) => {
  const { requestUrl, restart, editWiki } = await startConnectedExtension();
  await editWiki();
  shiftClock(offsetMs);
  restart();

  expect(await requestUrl('http://go/wiki')).toBe(NEW_URL);
});

it('stores an edit that a check found, for use offline', async () => {
  const { requestUrl, network, cacheBackend, editWiki } = await startConnectedExtension();
  const multiSet = vi.spyOn(cacheBackend, 'multiSet');
  await editWiki();
  expireCache();
  await requestUrl('http://go/wiki');

  await waitUntil(() => multiSet.mock.calls.flat(2).some(([key]) => key.includes('/shards/')));
  network.state = 'refusing';

  expect(await requestUrl('http://go/wiki')).toBe(NEW_URL);
});

it('forgets the old keyword of a link that was renamed elsewhere', async () => {
  const { requestUrl, callApi, wiki, getCreateUrl } = await startConnectedExtension();
  await callApi('PATCH', `/links/${wiki.id}`, { keyword: 'docs', updatedAt: wiki.updatedAt });
  expireCache();

  expect(await requestUrl('http://go/wiki')).toBe(getCreateUrl('wiki'));
  expect(await requestUrl('http://go/docs')).toBe(WIKI_URL);
});

it('pulls the library again after the browser evicts the cache', async () => {
  const { requestUrl, restart, cacheBackend } = await startConnectedExtension();
  await cacheBackend.multiRemove(await cacheBackend.getAllKeys());
  restart();

  expect(await requestUrl('http://go/wiki')).toBe(WIKI_URL);
});

it('opens Create for a link that was deleted elsewhere', async () => {
  const { requestUrl, callApi, wiki, getCreateUrl } = await startConnectedExtension();
  await callApi('DELETE', `/links/${wiki.id}`);
  expireCache();

  expect(await requestUrl('http://go/wiki')).toBe(getCreateUrl('wiki'));
});

it('asks the server on a miss, however fresh the cache is', async () => {
  const { requestUrl, createLink } = await startConnectedExtension();
  await createLink({ keyword: 'roadmap', url: NEW_URL });

  expect(await requestUrl('http://go/roadmap')).toBe(NEW_URL);
});

it('uses an old cache when the check gets no answer in time', async () => {
  const { requestUrl, network } = await startConnectedExtension();
  network.state = 'unresponsive';
  expireCache();

  expect(await requestUrl('http://go/wiki')).toBe(WIKI_URL);
});

it('does not call a keyword unknown while the server is unreachable', async () => {
  const { browser, requestUrl, network } = await startConnectedExtension();
  network.state = 'refusing';

  expect(await requestUrl('http://go/nope')).toBe(getRedirectPageUrl('http://go/nope'));
  await expect(browser.sendMessage('routeGoPath', { goPath: 'nope' })).rejects.toMatchObject({
    code: 'network_error',
  });
});

it('keeps an offline visit across a restart, and sends it once', async () => {
  const { browser, requestUrl, restart, network, getWikiUseCount } =
    await startConnectedExtension();
  network.state = 'refusing';
  await requestUrl('http://go/wiki');
  await browser.alarms.onAlarm.emit();
  expect(await getWikiUseCount()).toBe(0);

  restart();
  network.state = 'online';
  await browser.alarms.onAlarm.emit();

  expect(await waitUntil(getWikiUseCount)).toBe(1);
});

it('clears the cache at the next periodic sync after the token is revoked', async () => {
  const { browser, cacheBackend, revokeToken } = await startConnectedExtension();
  await revokeToken();

  await browser.alarms.onAlarm.emit();

  expect(await browser.sendMessage('describeConnection')).toMatchObject({ isConnected: false });
  expect(await cacheBackend.getAllKeys()).toEqual([]);
});

it('follows an edit although the cache cannot be written', async () => {
  const { requestUrl, cacheBackend, editWiki } = await startConnectedExtension();
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  vi.spyOn(cacheBackend, 'multiSet').mockRejectedValue(new Error('The quota was exceeded'));
  await editWiki();
  expireCache();

  expect(await requestUrl('http://go/wiki')).toBe(NEW_URL);
});
