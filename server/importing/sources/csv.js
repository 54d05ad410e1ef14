import { unescapeFormula } from '../../exporting/csvText.js';
import { assertWithinLinkLimit } from '../../services/linkLimit.js';
import { quoteValues } from '../formatValues.js';
import { splitTagList } from '../fields/tagList.js';
import { ANNOTATION_COLUMNS } from '../rejectedCsv.js';
import { findHeader } from './csvHeader.js';
import { readCsvRecords } from './csvRecords.js';
import { createMalformedRow, createSourceRow, isRestrictedVisibility } from './sourceRow.js';

// Excel reads this line as a setting, and does not show it as a row.
const DELIMITER_DIRECTIVE = /^sep=.\n/i;

const isBlank = (cell) => cell.trim() === '';

function getSyntaxError({ cells, syntaxError }, header) {
  if (syntaxError) return syntaxError;
  if (cells.slice(header.cells.length).every(isBlank)) return null;
  return 'This row has more cells than the header. Put quotes around a value that has a separator.';
}

function mapRecord(record, rowNumber, header) {
  const fields = {};
  for (const [field, columnIndex] of header.columnIndexes) {
    fields[field] = unescapeFormula(record.cells[columnIndex]?.trim() ?? '');
  }
  const syntaxError = getSyntaxError(record, header);
  if (syntaxError) {
    const originalText = record.text.trim();
    return createMalformedRow(rowNumber, { keyword: fields.keyword, originalText, syntaxError });
  }
  fields.tags = splitTagList(fields.tags ?? '');
  if (isRestrictedVisibility(fields.visibility)) fields.private = true;
  return createSourceRow(rowNumber, fields);
}

/** Text in a column that is not imported, such as a note beside the table, does not count. */
function isEmptyRow({ cells, syntaxError }, header) {
  if (syntaxError) return false;
  return [...header.columnIndexes.values()].every((index) => isBlank(cells[index] ?? ''));
}

function isRepeatedHeader({ cells }, header) {
  return header.cells.every((name, columnIndex) => name.trim() === cells[columnIndex]?.trim());
}

function listNotices({ cells, columnIndexes }) {
  const usedIndexes = new Set(columnIndexes.values());
  const ignoredNames = cells
    .map((name) => name.trim())
    .filter((name, index) => name && !usedIndexes.has(index) && !ANNOTATION_COLUMNS.includes(name));
  if (ignoredNames.length === 0) return [];
  const message = `Columns that are not imported: ${quoteValues(ignoredNames)}.`;
  return [{ code: 'ignored_columns', message }];
}

/** Reads a spreadsheet, or the CSV export of Shlink, YOURLS or Hopword. */
export function readCsv(fileText) {
  const text = fileText.replace(DELIMITER_DIRECTIVE, '');
  const header = findHeader(text);
  const rows = [];
  let rowNumber = 0;
  readCsvRecords(text, header.delimiter, (record) => {
    rowNumber += 1;
    if (rowNumber <= header.rowNumber) return;
    if (isEmptyRow(record, header) || isRepeatedHeader(record, header)) return;
    rows.push(mapRecord(record, rowNumber, header));
    assertWithinLinkLimit(rows.length);
  });
  return { rows, notices: listNotices(header) };
}
