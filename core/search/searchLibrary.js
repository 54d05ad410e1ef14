import { findLinkByKeyword } from '../keywordIndex.js';
import { isValidKeyword, stripGoPrefix, suggestKeyword } from '../keywords.js';
import { resolveKeyword } from '../resolution.js';
import { findLinksByUrl, getUrlOrigin } from '../urls.js';
import { findSimilarLinks } from './typos.js';

export const EMPTY_SEARCH_RESULT = {
  links: [],
  tags: [],
  terms: [],
  resolution: null,
  isApproximate: false,
  freeKeyword: null,
};

function moveToFront(links, firstLink) {
  if (links[0] === firstLink) return links;
  return [firstLink].concat(links.filter((link) => link.id !== firstLink.id));
}

/**
 * Runs the search for `query`. Returns:
 * - `links`, ranked, and `terms` to highlight in them; `isApproximate` when they match only by typo
 * - `tags` whose names match
 * - `resolution` when the query resolves as a go link (`jira/OPS-12`); its link is ranked first
 * - `freeKeyword` when the query spells a keyword that no link has
 */
export function searchLibrary({ searchIndex, keywordIndex, links: allLinks }, query) {
  const goPath = stripGoPrefix(query);
  if (goPath === '') return EMPTY_SEARCH_RESULT;
  if (getUrlOrigin(goPath)) {
    return { ...EMPTY_SEARCH_RESULT, links: findLinksByUrl(allLinks, goPath) };
  }

  const { links, tags, terms, tagTerms, keyword } = searchIndex.search(query);
  const result = { ...EMPTY_SEARCH_RESULT, links, tags, terms };
  if (tagTerms.length > 0) return result;

  const validKeyword = isValidKeyword(keyword) ? keyword : suggestKeyword(keyword);
  if (validKeyword && !findLinkByKeyword(keywordIndex, validKeyword)) {
    result.freeKeyword = validKeyword;
  }

  const resolution = resolveKeyword(keywordIndex, goPath);
  if (resolution.status === 'found') {
    return { ...result, resolution, links: moveToFront(links, resolution.link) };
  }
  if (links.length > 0) return result;

  const similarLinks = findSimilarLinks(allLinks, validKeyword);
  return { ...result, links: similarLinks, isApproximate: similarLinks.length > 0 };
}

/** The go path that opens a result: the query if it resolves to `link`, otherwise the keyword. */
export function getResultGoPath({ query, resolution, link }) {
  return link.id === resolution?.link.id ? stripGoPrefix(query) : link.keyword;
}
