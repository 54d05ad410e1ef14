import Papa from 'papaparse';
import { createParseError } from '../errors.js';

// After an unbalanced quote, Papa Parse scans the rest of its input and records an error for each
// further quote. These two limits bound that time and memory.
const MAX_RECORD_LENGTH = 1024 * 1024;
const MAX_MALFORMED_COUNT = 100;

// Papa Parse recognizes a quote only directly after the delimiter, and people type `a, "b, c"`.
function reparsePaddedQuotes(cells, recordText, delimiter) {
  if (!cells.some((cell) => /^ +"/.test(cell))) return cells;
  const unpaddedText = recordText.replace(new RegExp(`(^|[${delimiter}]) +"`, 'g'), '$1"');
  const { data, errors } = Papa.parse(unpaddedText, { delimiter, newline: '\n' });
  return errors.length === 0 ? data[0] : cells;
}

/** Returns the length of what it read, which ends before any record with an unbalanced quote. */
function readBalancedRecords(text, delimiter, onRecord) {
  let offset = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      if (errors.length > 0 || offset === text.length) {
        parser.abort();
        return;
      }
      const recordText = text.slice(offset, meta.cursor);
      offset = meta.cursor;
      onRecord({ cells: reparsePaddedQuotes(data, recordText, delimiter), text: recordText });
    },
  });
  return offset;
}

function createMalformedRecord(line, delimiter) {
  const syntaxError =
    line.length < MAX_RECORD_LENGTH
      ? 'A quotation mark (") is misplaced or never closed'
      : 'This row has over a million characters';
  const text = line.slice(0, MAX_RECORD_LENGTH);
  return { cells: text.split(delimiter), text, syntaxError };
}

/**
 * Calls `onRecord({ cells, text, syntaxError })` for each record, empty ones included. A record
 * with a syntax error ends with its line, so that an open quote does not absorb the next ones.
 */
export function readCsvRecords(fileText, delimiter, onRecord) {
  // Joined files have a BOM at the start of a line. Papa Parse would drop it and shift its offsets.
  const text = `${fileText.replace(/^\ufeff+/gm, '')}\n`;
  let offset = 0;
  let malformedCount = 0;
  while (offset < text.length) {
    const chunkEnd = text.lastIndexOf('\n', offset + MAX_RECORD_LENGTH) + 1;
    const readLength = readBalancedRecords(text.slice(offset, chunkEnd), delimiter, onRecord);
    offset += readLength;
    if (readLength > 0) continue;

    malformedCount += 1;
    if (malformedCount > MAX_MALFORMED_COUNT) {
      throw createParseError(
        `More than ${MAX_MALFORMED_COUNT} rows have a misplaced quotation mark ("). ` +
          'Open the file in a spreadsheet and save it again as CSV UTF-8.',
      );
    }
    const line = text.slice(offset, text.indexOf('\n', offset));
    onRecord(createMalformedRecord(line, delimiter));
    offset += line.length + 1;
  }
}
