import { isUtf8 } from 'node:buffer';
import { createParseError } from '../errors.js';
import { readBookmarks } from './bookmarks.js';
import { readCsv } from './csv.js';
import { readJson } from './json.js';

const READERS = { csv: readCsv, json: readJson, html: readBookmarks };

/** Returns the file's common `rows`, the `tags` and `classifications` it lists, and `notices`. */
export function readImportFile(bytes, format) {
  // ASCII text in UTF-16 without a BOM is valid UTF-8, with a NUL in every other byte.
  if (!isUtf8(bytes) || bytes.subarray(0, 2).includes(0)) {
    throw createParseError(
      'The file is not UTF-8 text. In a spreadsheet, save it as “CSV UTF-8”; ' +
        'in a text editor, save it with the UTF-8 encoding.',
    );
  }
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw createParseError('The file is empty.');
  return { tags: [], classifications: [], notices: [], ...READERS[format](text) };
}
