import { normalizeKeyword, stripGoPrefix } from '../keywords.js';
import { foldText } from '../text.js';

const TAG_OPERATOR = /(?:^|\s)tag:\s*/;
const QUOTED_NAME = /^["“”]([^"“”]*)["“”]?(.*)$/;

function splitWords(text) {
  return text.split(/\s+/).filter(Boolean);
}

/** An unquoted name is the longest run of leading words that some tag name contains. */
function splitTagName(text, tagNames) {
  const quoted = QUOTED_NAME.exec(text);
  if (quoted) return { tagName: quoted[1].trim(), remainingWords: splitWords(quoted[2]) };

  const words = splitWords(text);
  const joinWords = (count) => words.slice(0, count).join(' ');
  const matchesTag = (name) => tagNames.some((tagName) => tagName.includes(name));
  let wordCount = 1;
  while (wordCount < words.length && matchesTag(joinWords(wordCount + 1))) wordCount += 1;
  return { tagName: joinWords(wordCount), remainingWords: words.slice(wordCount) };
}

/**
 * Splits a query into folded `terms`, one `tagTerms` entry for each `tag:`, and the `keyword` that
 * the terms spell. `tagNames` are the workspace's folded tag names.
 */
export function parseQuery(query, tagNames) {
  const [freeText, ...tagTexts] = foldText(stripGoPrefix(query)).split(TAG_OPERATOR);
  const words = splitWords(freeText);
  const tagTerms = [];
  for (const tagText of tagTexts) {
    const { tagName, remainingWords } = splitTagName(tagText, tagNames);
    tagTerms.push(tagName);
    words.push(...remainingWords);
  }
  return { terms: words, tagTerms, keyword: normalizeKeyword(words.join('-')) };
}
