import uFuzzy from '@leeoniya/ufuzzy';
import { compareUseCounts } from '../filters.js';
import { isValidKeyword } from '../keywords.js';

const MIN_TYPO_LENGTH = 3;
const SINGLE_ERROR_RULES = {
  intraSlice: [0, Infinity],
  intraIns: 1,
  intraSub: 1,
  intraTrn: 1,
  intraDel: 1,
};

// A whole keyword is one term, in which one insertion, substitution, transposition or deletion is allowed.
const typoMatcher = new uFuzzy({
  intraMode: 1,
  interSplit: '[^a-z0-9_/-]+',
  intraChars: '[a-z0-9_/-]',
  intraRules: () => SINGLE_ERROR_RULES,
});

/** Finds the links whose keyword contains `keyword` with at most one typo, closest length first. */
export function findSimilarLinks(links, keyword) {
  // uFuzzy reads a leading hyphen as a negation.
  const needle = keyword.replace(/^-+/, '');
  if (needle.length < MIN_TYPO_LENGTH || !isValidKeyword(needle)) return [];

  const keywords = links.map((link) => link.keyword);
  const getLengthDifference = (link) => Math.abs(link.keyword.length - needle.length);
  return (typoMatcher.filter(keywords, needle) ?? [])
    .map((index) => links[index])
    .sort(
      (first, second) =>
        getLengthDifference(first) - getLengthDifference(second) || compareUseCounts(first, second),
    );
}
