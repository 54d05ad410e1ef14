import { compareUseCounts } from '../filters.js';
import { collapseWhitespace, foldText } from '../text.js';
import { parseQuery } from './query.js';

function rankEntries(entries, keyword) {
  const exactMatches = [];
  const prefixMatches = [];
  const otherMatches = [];
  for (const { link } of entries) {
    if (!link.keyword.startsWith(keyword)) otherMatches.push(link);
    else if (link.keyword === keyword) exactMatches.push(link);
    else prefixMatches.push(link);
  }
  return exactMatches.concat(prefixMatches, otherMatches);
}

/**
 * Precomputes the folded text of `links`. Its `search(query)` returns the parsed query with the
 * ranked `links` and the matching `tags`.
 */
export function createSearchIndex({ links, tags }) {
  const tagNamesById = new Map(tags.map((tag) => [tag.id, foldText(collapseWhitespace(tag.name))]));
  const tagNames = [...tagNamesById.values()];

  // Entries are in use count order, so ranking a result needs no sort.
  const allEntries = links
    .slice()
    .sort(compareUseCounts)
    .map((link) => {
      let text = `${link.keyword}\n${link.title}\n${link.description ?? ''}`;
      for (const tagId of link.tagIds) text += `\n${tagNamesById.get(tagId) ?? ''}`;
      return { link, text: foldText(text) };
    });
  let previous = { terms: [], entries: allEntries };

  function findEntries(terms) {
    const isNarrower = previous.terms.every((term, index) => terms[index]?.includes(term));
    let entries = isNarrower ? previous.entries : allEntries;
    for (const term of terms) {
      if (isNarrower && previous.terms.includes(term)) continue;
      entries = entries.filter((entry) => entry.text.includes(term));
    }
    previous = { terms, entries };
    return entries;
  }

  function findTags(terms) {
    return tags.filter((tag) => terms.every((term) => tagNamesById.get(tag.id).includes(term)));
  }

  function search(query) {
    const { terms, tagTerms, keyword } = parseQuery(query, tagNames);
    const tagGroups = tagTerms.map((tagTerm) => findTags([tagTerm]));
    let entries = findEntries(terms);
    for (const tagGroup of tagGroups) {
      const tagIds = new Set(tagGroup.map((tag) => tag.id));
      entries = entries.filter(({ link }) => link.tagIds.some((tagId) => tagIds.has(tagId)));
    }
    return {
      terms,
      tagTerms,
      keyword,
      links: rankEntries(entries, keyword),
      tags: tagTerms.length > 0 ? [...new Set(tagGroups.flat())] : findTags(terms),
    };
  }

  return { search };
}
