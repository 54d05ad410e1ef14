const TEXT_FIELDS = [
  'keyword',
  'url',
  'urlTemplate',
  'title',
  'description',
  'owner',
  'createdAt',
  'updatedAt',
  'useCount',
  'pinned',
  'locked',
  'private',
  'unlisted',
];

// Far above the limit of every field, so a value that is cut here is rejected or shortened anyway.
const MAX_TEXT_LENGTH = 100_000;

const isScalar = (value) => value === null || typeof value !== 'object';

export function convertToText(value) {
  const text = isScalar(value) ? String(value ?? '') : '';
  return text.trim().slice(0, MAX_TEXT_LENGTH);
}

/**
 * Builds the common row that every source maps onto: unvalidated text for each of `TEXT_FIELDS`,
 * and an array of it for `tags`.
 */
export function createSourceRow(rowNumber, fields) {
  const tags = fields.tags ?? [];
  const row = { rowNumber, tags: tags.map(convertToText).filter(Boolean) };
  for (const field of TEXT_FIELDS) {
    row[field] = convertToText(fields[field]);
    if (!isScalar(fields[field])) row.syntaxError = `The value of ${field} is not text`;
  }
  if (!tags.every(isScalar)) row.syntaxError = 'One of the tags is not text';
  return row;
}

/** A row whose fields cannot be parsed. `originalText` goes into the file of rejected rows. */
export function createMalformedRow(rowNumber, { keyword, originalText, syntaxError }) {
  return { ...createSourceRow(rowNumber, { keyword }), originalText, syntaxError };
}

/** Whether `visibility` is private or unlisted in any letter case, such as Slash's `PRIVATE`. */
export function isRestrictedVisibility(visibility) {
  return /^(?:private|unlisted)$/i.test(convertToText(visibility));
}
