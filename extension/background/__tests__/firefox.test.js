import { expect, it } from 'vitest';
import {
  getRedirectPageUrl,
  startConnectedExtension,
  startExtension,
  WIKI_URL,
} from './fixtures.js';

it.each(['http://go/wiki', 'https://www.google.com/search?client=firefox-b-m&q=go%2Fwiki'])(
  'redirects %s on Android',
  async (url) => {
    const { requestUrl } = await startConnectedExtension({ os: 'android' });

    expect(await requestUrl(url)).toBe(WIKI_URL);
  },
);

it('does not redirect another search', async () => {
  const { requestUrl } = await startConnectedExtension();

  expect(await requestUrl('https://www.google.com/search?q=go%2Fwiki+help')).toBeUndefined();
});

it('opens the dashboard for go/ alone', async () => {
  const { requestUrl, serverUrl } = await startConnectedExtension();

  expect(await requestUrl('http://go/')).toBe(`${serverUrl}/app/`);
});

it("opens the dashboard's Create for an unknown keyword on a desktop", async () => {
  const { requestUrl, getCreateUrl } = await startConnectedExtension();

  expect(await requestUrl('http://go/nope')).toBe(getCreateUrl('nope'));
});

it("routes an unknown keyword to the app's Create on Android", async () => {
  const { browser, requestUrl, getCreateUrl } = await startConnectedExtension({ os: 'android' });

  expect(await requestUrl('http://go/nope')).toBe(getRedirectPageUrl('http://go/nope'));
  expect(await browser.sendMessage('routeGoPath', { goPath: 'nope' })).toEqual({
    status: 'unknown',
    keyword: 'nope',
    appUrl: 'app://create?keyword=nope',
    dashboardUrl: getCreateUrl('nope'),
  });
});

it('shows its own page while it is not connected', async () => {
  const { requestUrl } = await startExtension();

  expect(await requestUrl('http://go/wiki')).toBe(getRedirectPageUrl('http://go/wiki'));
});
