import {
  buildDeepLink,
  getLetterTile,
  listSuggestedLinks,
  MAX_SUGGESTED_LINKS,
} from '@hopword/core';
import { buildTheme } from './buildTheme';

function buildSuggestion({ id, keyword, title }) {
  const url = buildDeepLink(`open/${id}`);
  return { id, label: `go/${keyword}`, title, ...getLetterTile(keyword), url };
}

/** The content of widget.json: everything that the iOS and Android widgets draw. */
export function buildWidgetContent({ libraryState, settings }) {
  const suggestedLinks = settings.widgetSuggestions ? listSuggestedLinks(libraryState) : [];
  const hasEmptyRow = settings.widgetSuggestions && suggestedLinks.length < MAX_SUGGESTED_LINKS;
  return {
    theme: buildTheme(settings.accentId),
    search: { label: 'Search', url: buildDeepLink('search', { q: '' }) },
    recent: { label: 'Recent', url: buildDeepLink('filter/recent') },
    favorites: { label: 'Favorites', url: buildDeepLink('filter/favorites') },
    suggestions: suggestedLinks.map(buildSuggestion),
    hint: hasEmptyRow ? 'Links that you open appear here' : null,
  };
}
