import { MAX_KEYWORD_LENGTH } from './limits.js';
import { foldText } from './text.js';

const KEYWORD_CHARACTERS = /^[a-z0-9_/-]+$/;
const GO_PREFIX = /^(?:(?:https?:\/\/)?go)?\//i;

/** Trims `text` and removes a leading `go/`, `http://go/` or `/`. */
export function stripGoPrefix(text) {
  return text.trim().replace(GO_PREFIX, '');
}

/** Lowercases a keyword and drops its empty segments, which no request could reach. */
export function normalizeKeyword(text) {
  return text.trim().toLowerCase().split('/').filter(Boolean).join('/');
}

export function isValidKeyword(keyword) {
  return keyword.length <= MAX_KEYWORD_LENGTH && KEYWORD_CHARACTERS.test(keyword);
}

/** Derives a valid keyword from any text; returns '' when the text has no usable character. */
export function suggestKeyword(text) {
  const hyphenatedText = foldText(text)
    .replace(/[^a-z0-9_/]+/g, '-')
    .replace(/-?\/-?/g, '/')
    .replace(/^-/, '');
  return normalizeKeyword(hyphenatedText).slice(0, MAX_KEYWORD_LENGTH).replace(/[-/]$/, '');
}

/** Returns the message for an invalid normalized keyword, or null. */
export function getKeywordError(keyword) {
  if (isValidKeyword(keyword)) return null;
  if (keyword === '') return 'Enter a keyword';
  if (keyword.length > MAX_KEYWORD_LENGTH) return `Use at most ${MAX_KEYWORD_LENGTH} characters`;
  const rule = 'Use only a–z, 0–9, -, _ and /';
  const suggestion = suggestKeyword(keyword);
  return suggestion ? `${rule}. Try ${suggestion}` : rule;
}

/** The key under which resolution looks up a lowercase keyword: without `-`, `_` and `.`. */
export function getLookupKey(keyword) {
  return keyword.replace(/[-_.]/g, '');
}

export function compareKeywords(first, second) {
  if (first.keyword === second.keyword) return 0;
  return first.keyword < second.keyword ? -1 : 1;
}
