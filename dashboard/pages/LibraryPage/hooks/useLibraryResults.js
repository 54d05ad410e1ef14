import { useFilteredLinks, useSearch } from '@hopword/client/react';
import { filterLinksByTag, getResultGoPath, stripGoPrefix } from '@hopword/core';
import { useMemo } from 'react';

/**
 * The `links` that a view lists: its filter or tag, narrowed by its query. `search` is the result
 * for the whole library, of which `hiddenMatchCount` links are outside the filter or tag.
 */
export function useLibraryResults({ filterId, tagId, query }) {
  const filteredLinks = useFilteredLinks(filterId);
  const search = useSearch(query);
  const isSearching = stripGoPrefix(query) !== '';

  const scopeLinks = useMemo(
    () => (tagId ? filterLinksByTag(filteredLinks, tagId) : filteredLinks),
    [filteredLinks, tagId],
  );
  const isScopedSearch = isSearching && filterId !== 'all';
  const scope = useMemo(() => isScopedSearch && new Set(scopeLinks), [isScopedSearch, scopeLinks]);
  const matchingLinks = useMemo(
    () => (scope ? search.links.filter((link) => scope.has(link)) : search.links),
    [scope, search],
  );

  return {
    search,
    isSearching,
    links: isSearching ? matchingLinks : scopeLinks,
    scopeCount: scopeLinks.length,
    hiddenMatchCount: search.links.length - matchingLinks.length,
    getGoPath: (link) => getResultGoPath({ query, resolution: search.resolution, link }),
  };
}
