import { formatCsvHeader, formatCsvRows, LINK_COLUMNS } from '../exporting/csvText.js';
import { joinTagList } from './fields/tagList.js';

/** The columns that explain a rejection. An import ignores them without a notice. */
export const ANNOTATION_COLUMNS = ['row', 'problem', 'originalText'];

const REQUIRED_FIELDS = ['keyword', 'url'];
const COLUMNS = {
  rowNumber: 'row',
  message: 'problem',
  ...LINK_COLUMNS,
  // Kept, so that a private link is imported only once someone clears its flag.
  private: 'private',
  unlisted: 'unlisted',
  originalText: 'originalText',
};

/** Returns the rejected rows, with the file's own values, as a CSV file that can be imported. */
export function formatRejectedCsv(outcomes) {
  const records = outcomes.map(({ row, message }) => ({
    ...row,
    tags: joinTagList(row.tags),
    message,
  }));
  const fields = Object.keys(COLUMNS).filter(
    (field) => REQUIRED_FIELDS.includes(field) || records.some((record) => record[field]),
  );
  return formatCsvHeader(fields.map((field) => COLUMNS[field])) + formatCsvRows(records, fields);
}
