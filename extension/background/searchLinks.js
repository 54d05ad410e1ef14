import { stripGoPrefix } from '@hopword/core';

/**
 * Searches the cached library and keeps the first `limit` links. Each gets the `goPath` that opens
 * it: the query itself for the link that it resolves to (`jira/OPS-12`), otherwise its keyword.
 */
export async function searchLinks(session, query, limit) {
  const library = await session.openLibrary();
  const { links, terms, resolution, isApproximate, freeKeyword } = library.searchLinks(query);
  const addGoPath = (link) => ({
    ...link,
    goPath: link.id === resolution?.link.id ? stripGoPrefix(query) : link.keyword,
  });
  const matchCount = links.length;
  return {
    links: links.slice(0, limit).map(addGoPath),
    matchCount,
    terms,
    isApproximate,
    freeKeyword,
  };
}
