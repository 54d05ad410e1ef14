import uFuzzy from '@leeoniya/ufuzzy';
import { compareUseCounts } from '../filters.js';
import { isValidKeyword } from '../keywords.js';

const MIN_TYPO_LENGTH = 3;
// A shorter text is within one typo of some part of most keywords: "nope" of "release-notes".
const MIN_PARTIAL_MATCH_LENGTH = 5;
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

/** One typo changes at most two adjacent characters, so one side of the middle one is intact. */
function listCandidates(links, needle) {
  const middleIndex = Math.floor(needle.length / 2);
  const prefix = needle.slice(0, middleIndex);
  const suffix = needle.slice(middleIndex + 1);
  return links.filter(({ keyword }) => keyword.includes(prefix) || keyword.includes(suffix));
}

/** Finds the links whose keyword contains `keyword` with at most one typo, closest length first. */
export function findSimilarLinks(links, keyword) {
  // uFuzzy reads a leading hyphen as a negation.
  const needle = keyword.replace(/^-+/, '');
  if (needle.length < MIN_TYPO_LENGTH || !isValidKeyword(needle)) return [];

  const candidates = listCandidates(links, needle);
  const keywords = candidates.map((link) => link.keyword);
  const getLengthDifference = (link) => Math.abs(link.keyword.length - needle.length);
  // A short needle must resemble the whole keyword, or start as it does.
  const isPlausibleMatch = (link) =>
    needle.length >= MIN_PARTIAL_MATCH_LENGTH ||
    getLengthDifference(link) <= 1 ||
    link.keyword[0] === needle[0];
  return (typoMatcher.filter(keywords, needle) ?? [])
    .map((index) => candidates[index])
    .filter(isPlausibleMatch)
    .sort(
      (first, second) =>
        getLengthDifference(first) - getLengthDifference(second) || compareUseCounts(first, second),
    );
}
