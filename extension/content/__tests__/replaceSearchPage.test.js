import { expect, it, vi } from 'vitest';
import { replaceSearchPage } from '../replaceSearchPage.js';

const GO_SEARCH_URL = 'https://www.google.com/search?q=go/wiki';
const WIKI_URL = 'https://docs.example.test/wiki';

async function loadSearchPage(href, navigationType) {
  const window = {
    location: { href, replace: vi.fn() },
    performance: { getEntriesByType: () => [{ type: navigationType }] },
    stop: vi.fn(),
  };
  await replaceSearchPage(window, async () => WIKI_URL);
  return window;
}

it('stops a search for go/wiki and replaces its history entry', async () => {
  const window = await loadSearchPage(GO_SEARCH_URL, 'navigate');

  expect(window.stop).toHaveBeenCalledBefore(window.location.replace);
  expect(window.location.replace).toHaveBeenCalledWith(WIKI_URL);
});

it.each([
  ['a search that Back returned to', GO_SEARCH_URL, 'back_forward'],
  ['another search', 'https://www.google.com/search?q=weather', 'navigate'],
])('does not redirect %s', async (_description, url, navigationType) => {
  const window = await loadSearchPage(url, navigationType);

  expect(window.stop).not.toHaveBeenCalled();
  expect(window.location.replace).not.toHaveBeenCalled();
});
