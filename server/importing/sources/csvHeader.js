import Papa from 'papaparse';
import { createParseError } from '../errors.js';
import { quoteValues } from '../formatValues.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 64 * 1024;
const REQUIRED_FIELD_LABELS = { keyword: 'keyword', url: 'URL' };

/** The column names of each field of the common row. The first one that is present wins. */
const COLUMN_NAMES = {
  keyword: ['keyword', 'go link', 'short', 'slug', 'name', 'source', 'shortCode', 'shortpath'],
  url: ['url', 'long', 'destination', 'destination_url', 'target', 'longUrl'],
  urlTemplate: ['urlTemplate'],
  title: ['title'],
  description: ['description'],
  tags: ['tags', 'tag'],
  owner: ['owner', 'owner email', 'creator', 'created by'],
  createdAt: ['created', 'createdAt', 'date created', 'created date', 'created on', 'timestamp'],
  updatedAt: ['updatedAt'],
  useCount: ['visits', 'clicks', 'hits', 'visits_count', 'useCount'],
  pinned: ['pinned'],
  locked: ['locked'],
  private: ['private'],
  unlisted: ['unlisted'],
  visibility: ['visibility'],
};

const normalizeColumnName = (name) => name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

const NORMALIZED_COLUMN_NAMES = Object.entries(COLUMN_NAMES).map(([field, names]) => [
  field,
  names.map(normalizeColumnName),
]);

function findColumnIndexes(cells) {
  const cellNames = cells.map(normalizeColumnName);
  const columnIndexes = new Map();
  for (const [field, names] of NORMALIZED_COLUMN_NAMES) {
    const presentName = names.find((name) => cellNames.includes(name));
    if (presentName) columnIndexes.set(field, cellNames.indexOf(presentName));
  }
  return columnIndexes;
}

function listCandidates(text) {
  return DELIMITERS.flatMap((delimiter) =>
    Papa.parse(text, { delimiter, newline: '\n' }).data.flatMap((cells, rowIndex) => {
      const names = cells.map((cell) => cell.trim()).filter(Boolean);
      if (names.length === 0) return [];
      const columnIndexes = findColumnIndexes(cells);
      return { delimiter, rowNumber: rowIndex + 1, cells, names, columnIndexes };
    }),
  );
}

function listMissingFields({ columnIndexes }) {
  return Object.keys(REQUIRED_FIELD_LABELS).filter((field) => !columnIndexes.has(field));
}

function createMissingColumnError(candidates) {
  const [closest = { names: [], columnIndexes: new Map() }] = candidates.toSorted(
    (first, second) =>
      second.columnIndexes.size - first.columnIndexes.size ||
      second.names.length - first.names.length,
  );
  const fields = listMissingFields(closest);
  const problems = fields.map((field) => `no ${REQUIRED_FIELD_LABELS[field]} column`);
  return createParseError(
    `The file has ${problems.join(' and ')}. Columns found: ${quoteValues(closest.names)}. ` +
      'Add a header row that names one column “keyword” and one “url”.',
  );
}

/**
 * Finds the first row that names a keyword and a URL column, which also determines the delimiter.
 * Returns `{ delimiter, rowNumber, cells, columnIndexes }`; the last maps a field to its column.
 */
export function findHeader(text) {
  const candidates = listCandidates(text.slice(0, HEADER_SEARCH_LENGTH));
  const [header] = candidates
    .filter((candidate) => listMissingFields(candidate).length === 0)
    .sort((first, second) => first.rowNumber - second.rowNumber);
  if (!header) throw createMissingColumnError(candidates);
  return header;
}
