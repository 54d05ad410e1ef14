import {
  collapseWhitespace,
  deviceSettingsSchema,
  MAX_RECENT_SEARCHES,
  recentSearchesSchema,
} from '@hopword/core';
import { createStore } from 'zustand/vanilla';
import { RECENT_SEARCHES_KEY, SETTINGS_KEY } from './storageKeys.js';

export const COLOR_SCHEME_OPTIONS = [
  { id: 'system', label: 'System' },
  { id: 'light', label: 'Light' },
  { id: 'dark', label: 'Dark' },
];

/** What is kept on this device only: its settings and the user's recent searches. */
export function createSettings(storage) {
  const store = createStore(() => ({ ...deviceSettingsSchema.parse({}), recentSearches: [] }));

  function setRecentSearches(recentSearches) {
    store.setState({ recentSearches });
    if (recentSearches.length === 0) return storage.remove([RECENT_SEARCHES_KEY]);
    return storage.write({ [RECENT_SEARCHES_KEY]: recentSearches });
  }

  function listOtherSearches(query) {
    const { recentSearches } = store.getState();
    return recentSearches.filter((search) => search.query.toLowerCase() !== query.toLowerCase());
  }

  return {
    store,

    async loadSettings() {
      const [settings, searches] = await storage.read([SETTINGS_KEY, RECENT_SEARCHES_KEY]);
      store.setState({
        ...deviceSettingsSchema.parse({ ...settings }),
        recentSearches: recentSearchesSchema.parse(searches),
      });
    },

    updateSettings(changes) {
      store.setState(changes);
      const { recentSearches, ...settings } = store.getState();
      return storage.write({ [SETTINGS_KEY]: settings });
    },

    addRecentSearch(text) {
      const query = collapseWhitespace(text);
      if (query === '') return;
      const search = { query, searchedAt: new Date().toISOString() };
      setRecentSearches([search, ...listOtherSearches(query)].slice(0, MAX_RECENT_SEARCHES));
    },

    removeRecentSearch: (query) => setRecentSearches(listOtherSearches(query)),
    clearRecentSearches: () => setRecentSearches([]),
  };
}
