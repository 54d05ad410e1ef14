import { compareUseCounts } from '../filters.js';
import { compareKeywords } from '../keywords.js';
import { insertSorted } from '../sortedArrays.js';
import { collapseWhitespace, foldText } from '../text.js';
import { parseQuery } from './query.js';

function compareEntries({ link: first }, { link: second }) {
  return compareUseCounts(first, second) || compareKeywords(first, second);
}

function rankEntries(entries, keyword) {
  const exactMatches = [];
  const prefixMatches = [];
  const otherMatches = [];
  const initial = keyword[0];
  entries.forEach((entry) => {
    // Comparing initials first avoids reading most of the links.
    if (entry.initial !== initial || !entry.link.keyword.startsWith(keyword)) {
      otherMatches.push(entry.link);
    } else if (entry.link.keyword === keyword) exactMatches.push(entry.link);
    else prefixMatches.push(entry.link);
  });
  return exactMatches.concat(prefixMatches, otherMatches);
}

/**
 * Precomputes the folded text of `links`. Its `search(query)` returns the parsed query with the
 * ranked `links` and the matching `tags`.
 */
export function createSearchIndex({ links, tags }) {
  const tagNamesById = new Map(tags.map((tag) => [tag.id, foldText(collapseWhitespace(tag.name))]));
  const tagNames = [...tagNamesById.values()];

  function createEntry(link) {
    let text = `${link.keyword}\n${link.title}\n${link.description ?? ''}`;
    link.tagIds.forEach((tagId) => {
      text += `\n${tagNamesById.get(tagId) ?? ''}`;
    });
    return { link, initial: link.keyword[0], text: foldText(text) };
  }

  // Entries are in use count order, so ranking a result needs no sort.
  const allEntries = links.slice().sort(compareUseCounts).map(createEntry);
  const emptySearch = { terms: [], entries: allEntries };
  let previous = emptySearch;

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

  /** Either link may be undefined, to only add or only remove. */
  function replaceLink(oldLink, newLink) {
    if (oldLink) {
      allEntries.splice(
        allEntries.findIndex((entry) => entry.link === oldLink),
        1,
      );
    }
    if (newLink) insertSorted(allEntries, createEntry(newLink), compareEntries);
    previous = emptySearch;
  }

  return { tags, search, replaceLink };
}
