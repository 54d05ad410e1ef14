import { getFilter } from '@hopword/core';

function buildPath(pathname, parameters) {
  const query = new URLSearchParams(
    Object.entries(parameters).filter(([, value]) => value),
  ).toString();
  return query ? `${pathname}?${query}` : pathname;
}

/** Reads the library's view from a query string. A tag replaces the filter. */
export function parseLibraryView(search) {
  const parameters = new URLSearchParams(search);
  const tagId = parameters.get('tag');
  return {
    filterId: tagId ? null : getFilter(parameters.get('filter')).id,
    tagId,
    query: parameters.get('q') ?? '',
    linkId: parameters.get('link'),
  };
}

export function getLibraryPath({ filterId, tagId, query, linkId }) {
  return buildPath('/', {
    filter: filterId !== 'all' && filterId,
    tag: tagId,
    q: query,
    link: linkId,
  });
}

export function getCreatePath(keyword) {
  return buildPath('/create', { keyword });
}

/** `librarySearch` is the query string of the library view that the form returns to. */
export function getEditPath(link, librarySearch) {
  return `/links/${link.id}/edit${librarySearch}`;
}
