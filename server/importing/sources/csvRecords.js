import Papa from 'papaparse';
import { createParseError } from '../errors.js';

// Each unbalanced quote can cost a scan to the end of the file.
const MAX_UNBALANCED_RECORD_COUNT = 100;

// Papa Parse recognizes a quote only directly after the delimiter, and people type `a, "b, c"`.
function reparsePaddedQuotes(cells, recordText, delimiter) {
  if (!cells.some((cell) => /^ +"/.test(cell))) return cells;
  const unpaddedText = recordText.replace(new RegExp(`(^|[${delimiter}]) +"`, 'g'), '$1"');
  const { data, errors } = Papa.parse(unpaddedText, { delimiter, newline: '\n' });
  return errors.length === 0 ? data[0] : cells;
}

/** Returns the offset of the first record with an unbalanced quote, or null at the end of `text`. */
function readBalancedRecords(text, delimiter, onRecord) {
  let offset = 0;
  let unbalancedOffset = null;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, which delays a refusal.
    fastMode: false,
    step({ data, errors, meta }, parser) {
      if (errors.length > 0) {
        unbalancedOffset = offset;
        parser.abort();
        return;
      }
      const recordText = text.slice(offset, meta.cursor);
      offset = meta.cursor;
      onRecord({ cells: reparsePaddedQuotes(data, recordText, delimiter), text: recordText });
    },
  });
  return unbalancedOffset;
}

/**
 * Calls `onRecord({ cells, text, hasUnbalancedQuote })` for each record, empty ones included.
 * A record with an unbalanced quote ends with its line, so that it does not absorb the next ones.
 */
export function readCsvRecords(text, delimiter, onRecord) {
  let remainingText = `${text}\n`;
  for (let count = 0; count <= MAX_UNBALANCED_RECORD_COUNT; count += 1) {
    const offset = readBalancedRecords(remainingText, delimiter, onRecord);
    if (offset === null) return;
    const lineEnd = remainingText.indexOf('\n', offset);
    const line = remainingText.slice(offset, lineEnd);
    onRecord({ cells: line.split(delimiter), text: line, hasUnbalancedQuote: true });
    remainingText = remainingText.slice(lineEnd + 1);
  }
  throw createParseError(
    `More than ${MAX_UNBALANCED_RECORD_COUNT} rows have a misplaced quotation mark ("). ` +
      'Open the file in a spreadsheet and save it again as CSV UTF-8.',
  );
}
