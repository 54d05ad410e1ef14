import { expect, it } from 'vitest';
import { createMemoryStorage } from '../../test/fakeApi/index.js';
import { createSettings } from '../createSettings.js';
import { createJsonStorage } from '../index.js';

const listQueries = ({ store }) => store.getState().recentSearches.map(({ query }) => query);

async function loadSettings(backend = createMemoryStorage()) {
  const settings = createSettings(createJsonStorage(backend));
  await settings.loadSettings();
  return settings;
}

it('keeps the 10 newest searches', async () => {
  const settings = await loadSettings();

  for (const query of 'abcdefghijk') settings.addRecentSearch(query);

  expect(listQueries(settings)).toEqual([...'kjihgfedcb']);
});

it('moves a repeated search to the top', async () => {
  const settings = await loadSettings();

  for (const query of ['wiki', 'jira', ' Wiki ']) settings.addRecentSearch(query);

  expect(listQueries(settings)).toEqual(['Wiki', 'jira']);
});

it('restores the settings at the next start', async () => {
  const backend = createMemoryStorage();
  await (await loadSettings(backend)).updateSettings({ preferNativeApp: false });

  const { store } = await loadSettings(backend);

  expect(store.getState().preferNativeApp).toBe(false);
});

it('replaces damaged values with the defaults', async () => {
  const backend = createMemoryStorage();
  backend.entries.set('v1/settings', '{"colorScheme":"sepia","accentId":"teal"}');
  backend.entries.set('v1/account/recentSearches', '[null]');

  const { store } = await loadSettings(backend);

  expect(store.getState()).toMatchObject({
    colorScheme: 'system',
    accentId: 'teal',
    recentSearches: [],
  });
});
