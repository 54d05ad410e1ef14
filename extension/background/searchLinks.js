import { getResultGoPath } from '@hopword/core';

/** Searches the cached library, and keeps the first `limit` links, each with its `goPath`. */
export async function searchLinks(session, query, limit) {
  const library = await session.openLibrary();
  const { links, terms, resolution, isApproximate, freeKeyword } = library.searchLinks(query);
  const addGoPath = (link) => ({ ...link, goPath: getResultGoPath({ query, resolution, link }) });
  return {
    links: links.slice(0, limit).map(addGoPath),
    matchCount: links.length,
    terms,
    isApproximate,
    freeKeyword,
  };
}
