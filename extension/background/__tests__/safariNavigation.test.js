import { expect, it } from 'vitest';
import { WIKI_URL } from './fixtures.js';
import { startFakeSafari } from './startFakeSafari.js';

const SEARCH_URL = 'https://www.google.com/search?q=go/wiki&ie=UTF-8&client=safari';

/** Waits for a periodic sync, which outlasts any redirect in progress and sends its visit. */
async function countVisits({ browser, getWikiUseCount }) {
  await browser.alarms.onAlarm.emit();
  return getWikiUseCount();
}

it('redirects the tab when Safari searches for go/wiki', async () => {
  const { requestUrl } = await startFakeSafari();

  expect(await requestUrl(SEARCH_URL)).toBe(WIKI_URL);
});

it.each([
  ['another search', 'https://www.google.com/search?q=go+wiki', 0],
  ['a frame', 'http://go/wiki', 3],
])('does not redirect %s', async (_description, url, frameId) => {
  const safari = await startFakeSafari();

  await safari.beginNavigation(url, frameId);

  expect(await countVisits(safari)).toBe(0);
  expect(safari.browser.tabs.update).not.toHaveBeenCalled();
});

it('leaves the redirect to the content script when the search page starts first', async () => {
  const safari = await startFakeSafari();

  safari.beginNavigation(SEARCH_URL);

  expect(await safari.claimNavigation(SEARCH_URL)).toBe(WIKI_URL);
  expect(await countVisits(safari)).toBe(1);
  expect(safari.browser.tabs.update).not.toHaveBeenCalled();
});

it('counts one visit when the content script claims a tab that is being redirected', async () => {
  const safari = await startFakeSafari();
  await safari.requestUrl(SEARCH_URL);

  expect(await safari.claimNavigation(SEARCH_URL)).toBe(WIKI_URL);
  expect(await countVisits(safari)).toBe(1);
});

it('answers the content script when Safari sent no navigation event', async () => {
  const { claimNavigation } = await startFakeSafari();

  expect(await claimNavigation(SEARCH_URL)).toBe(WIKI_URL);
});

it('does not redirect Back to a page that stayed in history, even after a restart', async () => {
  const safari = await startFakeSafari();
  await safari.requestUrl('http://go/wiki');
  await safari.commitNavigation('http://go/wiki');
  safari.restart();

  await safari.beginNavigation('http://go/wiki');

  expect(await countVisits(safari)).toBe(1);
  expect(safari.browser.tabs.update).toHaveBeenCalledOnce();
});

it('redirects the same address twice in one tab', async () => {
  const { requestUrl } = await startFakeSafari();
  await requestUrl('http://go/wiki');

  expect(await requestUrl('http://go/wiki')).toBe(WIKI_URL);
});
