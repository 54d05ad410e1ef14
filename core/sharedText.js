import { suggestKeyword } from './keywords.js';
import { MAX_TITLE_LENGTH } from './limits.js';
import { collapseWhitespace, truncateText } from './text.js';
import { decodeEscapes, getUrlHost, normalizeUrl, splitUrl } from './urls.js';

// Chinese and Japanese text puts no space between a URL and the punctuation after it.
const WEB_URL = /https?:\/\/[^\s<>"“”«»、。，！？（）「」]+/i;
const SCHEMELESS_URL = /^(?:go\/\S+|[a-z0-9-]+(?:\.[a-z0-9-]+)*\.[a-z]{2,}(?:[:/?#]\S*)?)$/i;
const SENTENCE_PUNCTUATION = ".,;:!?'’*";
const OPENING_BRACKETS = { ')': '(', ']': '[' };
const HIDDEN_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;
const PUNCTUATION_BEFORE_URL = /[\s<(["'“«（「*:：|–—-]+$/;
const PUNCTUATION_AFTER_URL = /^[\s>)\]"'’”»）」*.,;:!?、。，！？|–—-]+/;
const MARKDOWN_LABEL = /^\[([^\]]*)\]$/;

const SITE_NAME_SEPARATOR = / [-–—|·•] /;
const UNREAD_COUNT = /^\(\d+\+?\) /;
const STOP_WORDS = new Set(['a', 'an', 'and', 'for', 'in', 'of', 'the', 'to']);
const MAX_KEYWORD_WORDS = 3;

/** Removes what the sentence put after a URL. A bracket stays when the URL itself opened it. */
function trimTrailingPunctuation(url) {
  const countOccurrences = (character) => url.split(character).length - 1;
  const unmatchedCounts = Object.fromEntries(
    Object.entries(OPENING_BRACKETS).map(([closing, opening]) => [
      closing,
      countOccurrences(closing) - countOccurrences(opening),
    ]),
  );
  let length = url.length;
  while (SENTENCE_PUNCTUATION.includes(url[length - 1]) || unmatchedCounts[url[length - 1]] > 0) {
    length -= 1;
    if (url[length] in unmatchedCounts) unmatchedCounts[url[length]] -= 1;
  }
  return url.slice(0, length);
}

/** Turns any text into a title that `linkFormSchema` accepts. */
export function normalizePageTitle(text) {
  return truncateText(collapseWhitespace(text.replace(HIDDEN_CHARACTERS, ' ')), MAX_TITLE_LENGTH);
}

/** The text before the URL, or else the text after it. */
function findTitle(textBeforeUrl, textAfterUrl) {
  return (
    normalizePageTitle(textBeforeUrl)
      .replace(PUNCTUATION_BEFORE_URL, '')
      .replace(MARKDOWN_LABEL, '$1') ||
    normalizePageTitle(textAfterUrl.replace(PUNCTUATION_AFTER_URL, ''))
  );
}

/**
 * Finds the first web address in the `text` that another app shared, and returns `{ url, title }`
 * or null. The sharing app's own `title` takes precedence over the text around the address.
 */
export function parseSharedText({ text, title }) {
  const sharedText = (text ?? '').trim();
  const sharedTitle = title === text ? '' : normalizePageTitle(title ?? '');
  if (SCHEMELESS_URL.test(sharedText)) return { url: normalizeUrl(sharedText), title: sharedTitle };

  const match = WEB_URL.exec(sharedText);
  if (!match) return null;
  const isWholeText = match.index === 0 && !/\s/.test(sharedText);
  const url = isWholeText ? sharedText : trimTrailingPunctuation(match[0]);
  const textBeforeUrl = sharedText.slice(0, match.index);
  const textAfterUrl = sharedText.slice(match.index + url.length);
  return { url, title: sharedTitle || findTitle(textBeforeUrl, textAfterUrl) };
}

function buildShortKeyword(text) {
  const words = suggestKeyword(text.replace(/['’]/g, '')).split(/[-/]/);
  return words
    .filter((word) => !STOP_WORDS.has(word))
    .slice(0, MAX_KEYWORD_WORDS)
    .join('-');
}

/** A short keyword from a page's title without the site's name, or else from its path or host. */
export function suggestKeywordForPage({ url, title }) {
  const [pageName] = title.replace(UNREAD_COUNT, '').split(SITE_NAME_SEPARATOR);
  const lastSegment = splitUrl(url).base.split('/').slice(3).filter(Boolean).pop() ?? '';
  const [fileName] = decodeEscapes(lastSegment).split('.');
  const [hostLabel] = getUrlHost(url)
    .replace(/^www\./, '')
    .split('.');
  return [pageName, fileName, hostLabel].map(buildShortKeyword).find(Boolean) ?? '';
}
