import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { waitUntil } from '../../../test/helpers/index.js';
import { expireCache, getRedirectPageUrl, NEW_URL, WIKI_URL } from './fixtures.js';
import { startFakeSafari } from './startFakeSafari.js';

const SIGNED_OUT_ROUTE = { status: 'signed_out', signInMethod: 'app' };
const routeGoPath = (browser, goPath) => browser.sendMessage('routeGoPath', { goPath });

it('resolves from a fresh container, and sends only the visit', async () => {
  const { requestUrl, phone, wiki, getWikiUseCount } = await startFakeSafari();

  expect(await requestUrl('http://go/wiki')).toBe(WIKI_URL);

  await waitUntil(getWikiUseCount);
  expect(phone.requestPaths).toEqual([`/links/${wiki.id}/visits`]);
});

it("pulls an edit from the container's cursor when the app has not synced lately", async () => {
  const { requestUrl, phone, editWiki } = await startFakeSafari();
  await editWiki();
  expireCache();

  expect(await requestUrl('http://go/wiki')).toBe(NEW_URL);
  expect(phone.requestPaths.filter((path) => path.endsWith('/links'))).toEqual([]);
});

it('reads the container again after the app rewrites it', async () => {
  const { requestUrl, phone, editWiki } = await startFakeSafari();
  phone.isOnline = false;
  await requestUrl('http://go/wiki');
  await editWiki();
  await phone.writeContainer();

  expect(await requestUrl('http://go/wiki')).toBe(NEW_URL);
});

it('resolves from an old container offline, and sends the visit later', async () => {
  const { browser, requestUrl, restart, phone, getWikiUseCount } = await startFakeSafari();
  phone.isOnline = false;
  expireCache();
  expect(await requestUrl('http://go/wiki')).toBe(WIKI_URL);

  restart();
  phone.isOnline = true;
  await browser.alarms.onAlarm.emit();

  expect(await getWikiUseCount()).toBe(1);
});

it("routes an unknown keyword to the app's Create", async () => {
  const { browser, requestUrl } = await startFakeSafari();

  expect(await requestUrl('http://go/nope')).toBe(getRedirectPageUrl('http://go/nope'));
  expect(await routeGoPath(browser, 'nope')).toMatchObject({ appUrl: 'app://create?keyword=nope' });
});

it('is signed out, and drops its queued visits, once the container is empty', async () => {
  const { browser, requestUrl, phone } = await startFakeSafari();
  phone.isOnline = false;
  await requestUrl('http://go/wiki');

  phone.linksText = null;

  expect(await routeGoPath(browser, 'wiki')).toEqual(SIGNED_OUT_ROUTE);
  expect(browser.storage.local.values).toEqual({});
});

it('is signed out after the token is revoked', async () => {
  const { browser, revokeToken } = await startFakeSafari();
  await revokeToken();
  expireCache();

  expect(await routeGoPath(browser, 'wiki')).toEqual(SIGNED_OUT_ROUTE);
});

it('ignores a container that belongs to another workspace than the token', async () => {
  const { browser, phone } = await startFakeSafari();
  phone.scope = { ...phone.scope, workspaceId: randomUUID() };

  expect(await routeGoPath(browser, 'wiki')).toEqual(SIGNED_OUT_ROUTE);
});

it('fills the popup from the container while offline', async () => {
  const { browser, phone } = await startFakeSafari();
  phone.isOnline = false;

  expect(await browser.sendMessage('getOverview', { pageUrl: NEW_URL })).toMatchObject({
    linkCount: 1,
    suggestions: { filterId: 'favorites', links: [{ keyword: 'wiki' }] },
  });
  expect(await browser.sendMessage('searchLinks', { query: 'r&d' })).toMatchObject({
    matchCount: 1,
  });
});

it("adds the server's changes to the container's links for the popup", async () => {
  const { browser, createLink } = await startFakeSafari();
  await createLink({ keyword: 'roadmap', url: NEW_URL });

  await browser.sendMessage('refreshLibrary');

  expect(await browser.sendMessage('getOverview', { pageUrl: NEW_URL })).toMatchObject({
    workspaceName: 'Ops',
    linkCount: 2,
    pageLinks: [{ keyword: 'roadmap' }],
  });
});

it("reports the server's refusal of a link through the native handler", async () => {
  const { browser } = await startFakeSafari();

  const creation = browser.sendMessage('createLink', {
    id: randomUUID(),
    keyword: 'wiki',
    url: NEW_URL,
  });

  await expect(creation).rejects.toMatchObject({ code: 'duplicate_keyword' });
});
