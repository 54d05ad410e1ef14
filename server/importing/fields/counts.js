import { RowError } from '../errors.js';
import { quoteValue } from '../formatValues.js';

// Far enough below Number.MAX_SAFE_INTEGER that sums and later visits stay exact.
const MAX_COUNT = 1e15;
const MAX_COUNT_LENGTH = 40;

// A count is an integer, so a separator before three digits groups thousands, except in `1.000`.
const GROUPED_INTEGER = /^([1-9]\d{0,2}([,.'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,]0+)?$/;
const PLAIN_INTEGER = /^\+?(\d+)(?:[.,]0+)?$/;
const SCIENTIFIC_NUMBER = /^\d(?:[.,]\d+)?e\+?\d+$/i;
const AMBIGUOUS_INTEGER = /^[1-9]\d{0,2}[.,]000$/;

/** Whether a column with these counts could be formatted with three decimal places. */
export function mayHaveThreeDecimals(texts) {
  return texts.every((text) => !/\d/.test(text) || /[.,]000$/.test(text));
}

function convertToNumber(text) {
  if (text.length > MAX_COUNT_LENGTH) return NaN;
  if (SCIENTIFIC_NUMBER.test(text)) return Number(text.replace(',', '.'));
  const match = GROUPED_INTEGER.exec(text) ?? PLAIN_INTEGER.exec(text);
  return match ? Number(match[1].replace(/\D/g, '')) : NaN;
}

/** `allowsThreeDecimals` is the result of `mayHaveThreeDecimals` for the column of `text`. */
export function parseCount(text, allowsThreeDecimals) {
  const count = convertToNumber(text);
  if (allowsThreeDecimals && AMBIGUOUS_INTEGER.test(text)) {
    throw new RowError(
      'ambiguous_count',
      `${quoteValue(text)} could be ${count / 1000} or ${count} visits. Write it with digits only.`,
    );
  }
  if (Number.isInteger(count) && count <= MAX_COUNT) return count;
  throw new RowError(
    'invalid_count',
    `${quoteValue(text)} is not a number of visits. Write a whole number, or leave it empty.`,
  );
}
