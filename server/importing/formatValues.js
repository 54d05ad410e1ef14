import { truncateText } from '@hopword/core';

const MAX_QUOTED_LENGTH = 80;
const MAX_LISTED_COUNT = 12;

/** `truncateText` for a value of unbounded length. A code point has at most two code units. */
export function truncateValue(text, maxLength) {
  return text.length <= maxLength
    ? text
    : truncateText(text.slice(0, 2 * maxLength + 2), maxLength);
}

/** Formats a value from the file for a message. */
export function quoteValue(text) {
  return `“${truncateValue(text, MAX_QUOTED_LENGTH)}”`;
}

export function quoteValues(texts) {
  const list = texts.slice(0, MAX_LISTED_COUNT).map(quoteValue).join(', ');
  const omittedCount = texts.length - MAX_LISTED_COUNT;
  return omittedCount > 0 ? `${list} and ${omittedCount} more` : list || 'none';
}
