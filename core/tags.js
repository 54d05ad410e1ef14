import { foldText } from './text.js';

export const UNCLASSIFIED_TITLE = 'Other tags';

export function compareNames(first, second) {
  const firstName = foldText(first.name);
  const secondName = foldText(second.name);
  if (firstName === secondName) return 0;
  return firstName < secondName ? -1 : 1;
}

/** Finds a tag or classification. Names are unique in a workspace, ignoring letter case. */
export function findByName(items, name) {
  const lowercaseName = name.trim().toLowerCase();
  return items.find((item) => item.name.toLowerCase() === lowercaseName);
}

/** Returns the tags whose name contains every word of `query`. */
export function searchTags(tags, query) {
  const terms = foldText(query).split(/\s+/);
  return tags.filter((tag) => {
    const name = foldText(tag.name);
    return terms.every((term) => name.includes(term));
  });
}

/** Returns a Map from tag id to link count. An unused tag has no entry. */
export function countLinksByTag(links) {
  const linkCounts = new Map();
  for (const link of links) {
    for (const tagId of link.tagIds) linkCounts.set(tagId, (linkCounts.get(tagId) ?? 0) + 1);
  }
  return linkCounts;
}

/**
 * Groups tags into `{ classification, title, tags }` sections; the section of unclassified tags
 * comes last, with a null classification. An empty classification is listed only without a query.
 */
export function groupTags({ tags, classifications, query = '' }) {
  const matchingTags = searchTags(tags, query);
  const sections = [...classifications, null].map((classification) => ({
    classification,
    title: classification?.name ?? UNCLASSIFIED_TITLE,
    tags: matchingTags.filter((tag) => tag.classificationId === (classification?.id ?? null)),
  }));
  const hasQuery = query.trim() !== '';
  return sections.filter(
    (section) => section.tags.length > 0 || (section.classification && !hasQuery),
  );
}
