import { buildDeepLink, getLetterTile, listSuggestedLinks } from '@hopword/core';
import { buildTheme } from './buildTheme';

function buildSuggestion({ id, keyword, title }) {
  const url = buildDeepLink(`open/${id}`);
  return { id, label: `go/${keyword}`, title, ...getLetterTile(keyword), url };
}

/** The content of widget.json: everything that the iOS and Android widgets draw. */
export function buildWidgetContent({ libraryState, settings }) {
  const suggestedLinks = settings.widgetSuggestions ? listSuggestedLinks(libraryState) : [];
  return {
    theme: buildTheme(settings.accentId),
    search: { label: 'Search', url: buildDeepLink('search', { q: '' }) },
    recent: { label: 'Recent', url: buildDeepLink('filter/recent') },
    favorites: { label: 'Favorites', url: buildDeepLink('filter/favorites') },
    suggestions: suggestedLinks.map(buildSuggestion),
  };
}
