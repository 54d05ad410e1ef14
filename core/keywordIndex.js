import { getLookupKey } from './keywords.js';

/** Builds the Map from lookup key to links that `resolveKeyword` reads. */
export function createKeywordIndex(links) {
  const keywordIndex = new Map();
  for (const link of links) addToKeywordIndex(keywordIndex, link);
  return keywordIndex;
}

export function addToKeywordIndex(keywordIndex, link) {
  const lookupKey = getLookupKey(link.keyword);
  keywordIndex.set(lookupKey, keywordIndex.get(lookupKey)?.concat(link) ?? [link]);
}

export function removeFromKeywordIndex(keywordIndex, link) {
  const lookupKey = getLookupKey(link.keyword);
  const remainingLinks = keywordIndex.get(lookupKey).filter(({ id }) => id !== link.id);
  keywordIndex.set(lookupKey, remainingLinks);
}

export function findLinkByKeyword(keywordIndex, keyword) {
  return keywordIndex.get(getLookupKey(keyword))?.find((link) => link.keyword === keyword);
}
