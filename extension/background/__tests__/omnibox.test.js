import { expect, it } from 'vitest';
import { startChrome } from '../chrome/startChrome.js';
import { getRedirectPageUrl, startConnectedExtension, startExtension } from './fixtures.js';

function listSuggestions({ omnibox }, text) {
  return new Promise((resolve) => omnibox.onInputChanged.emit(text, resolve));
}

it('suggests matching links as plain text in Firefox', async () => {
  const { browser } = await startConnectedExtension();

  expect(await listSuggestions(browser, 'wi')).toEqual([
    { content: 'go/wiki', description: 'go/wiki – R&D <wiki>' },
  ]);
});

it('escapes a title for XML in Chrome', async () => {
  const start = (services) => startChrome({ ...services, serviceWorker: new EventTarget() });
  const { browser } = await startConnectedExtension({ target: 'chrome', start });

  expect(await listSuggestions(browser, 'wi')).toMatchObject([
    { description: 'go/wiki – R&amp;D &lt;wiki&gt;' },
  ]);
});

it('keeps the typed path in the suggestion that resolves it', async () => {
  const { browser } = await startConnectedExtension();

  expect(await listSuggestions(browser, 'wiki/Setup')).toMatchObject([
    { content: 'go/wiki/Setup' },
  ]);
});

it('suggests nothing while it is not connected', async () => {
  const { browser } = await startExtension();

  expect(await listSuggestions(browser, 'wi')).toEqual([]);
});

it.each(['wiki', 'go/wiki'])('opens the entered text "%s" as a go link', async (text) => {
  const { browser } = await startExtension();

  await browser.omnibox.onInputEntered.emit(text, 'currentTab');

  expect(browser.tabs.update).toHaveBeenCalledWith({ url: getRedirectPageUrl('http://go/wiki') });
});

it('searches the web for a sentence that starts with "go"', async () => {
  const { browser } = await startExtension();

  await browser.omnibox.onInputEntered.emit('to market', 'currentTab');

  expect(browser.search.query).toHaveBeenCalledWith({
    text: 'go to market',
    disposition: 'CURRENT_TAB',
  });
});
