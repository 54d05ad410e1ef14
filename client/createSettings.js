import { ACCENTS, collapseWhitespace, MAX_RECENT_SEARCHES } from '@hopword/core';
import { createStore } from 'zustand/vanilla';
import { RECENT_SEARCHES_KEY, SETTINGS_KEY } from './storageKeys.js';

export const COLOR_SCHEME_OPTIONS = [
  { id: 'system', label: 'System' },
  { id: 'light', label: 'Light' },
  { id: 'dark', label: 'Dark' },
];

const DEFAULT_SETTINGS = {
  widgetSuggestions: true,
  preferNativeApp: true,
  activeWorkspaceId: null,
  colorScheme: 'system',
  accentId: ACCENTS[0].id,
};

/** What is kept on this device only: its settings and the user's recent searches. */
export function createSettings(storage) {
  const store = createStore(() => ({ ...DEFAULT_SETTINGS, recentSearches: [] }));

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
      store.setState({ ...settings, recentSearches: Array.isArray(searches) ? searches : [] });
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
