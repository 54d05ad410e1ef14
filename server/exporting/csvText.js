import Papa from 'papaparse';

// Apostrophes that are already there get one more, which makes the escape reversible.
const FORMULA_START = /^'*[=+\-@\t\r]/;
// A spreadsheet may be set to split on these as well.
const OTHER_DELIMITER = /[;\t]/;

/** The column name of each exported field. */
export const LINK_COLUMNS = {
  keyword: 'keyword',
  url: 'url',
  title: 'title',
  description: 'description',
  tags: 'tags',
  urlTemplate: 'urlTemplate',
  owner: 'owner',
  createdAt: 'created',
  updatedAt: 'updatedAt',
  useCount: 'visits',
  pinned: 'pinned',
  locked: 'locked',
};

function formatLines(rows) {
  const needsQuotes = (cell) => OTHER_DELIMITER.test(cell);
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_START, quotes: needsQuotes })}\r\n`;
}

/** Starts with a BOM, without which Excel does not read the file as UTF-8. */
export function formatCsvHeader(columnNames) {
  return Papa.BYTE_ORDER_MARK + formatLines([columnNames]);
}

/** A cell that a spreadsheet would evaluate as a formula gets a leading apostrophe. */
export function formatCsvRows(records, fields) {
  return formatLines(records.map((record) => fields.map((field) => record[field])));
}

export function unescapeFormula(cell) {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
