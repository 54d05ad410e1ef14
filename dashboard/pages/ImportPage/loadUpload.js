import { AppError, MAX_IMPORT_BYTES } from '@hopword/core';

export const MAX_FILE_SIZE_LABEL = `${MAX_IMPORT_BYTES / 1024 / 1024} MB`;

const FORMATS_BY_EXTENSION = new Map([
  ['csv', 'csv'],
  ['tsv', 'csv'],
  ['json', 'json'],
  ['jsonl', 'json'],
  ['ndjson', 'json'],
  ['html', 'html'],
  ['htm', 'html'],
]);
const FORMATS_BY_FIRST_CHARACTER = { '{': 'json', '[': 'json', '<': 'html' };
const SNIFFED_BYTE_COUNT = 1024;

// A browser saves golink's export without an extension, or as .txt.
async function detectFormat(fileName, blob) {
  const format = FORMATS_BY_EXTENSION.get(fileName.split('.').at(-1).toLowerCase());
  if (format) return format;
  const [firstCharacter] = (await blob.slice(0, SNIFFED_BYTE_COUNT).text()).trimStart();
  return FORMATS_BY_FIRST_CHARACTER[firstCharacter] ?? 'csv';
}

/**
 * Returns `{ blob, format }`. The blob is a copy, so that what is imported is what was previewed
 * even if the file is saved again in between.
 */
export async function loadUpload(file) {
  if (file.size > MAX_IMPORT_BYTES) {
    const message = `The file is larger than ${MAX_FILE_SIZE_LABEL}. Split it into smaller files.`;
    throw new AppError('import_parse_failed', message);
  }
  try {
    const blob = new Blob([await file.arrayBuffer()]);
    return { blob, format: await detectFormat(file.name, blob) };
  } catch (error) {
    if (!(error instanceof DOMException)) throw error;
    throw new AppError('import_parse_failed', 'Your browser couldn’t open it. Choose it again.');
  }
}
