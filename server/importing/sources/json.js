import { MAX_LINKS_PER_WORKSPACE } from '@hopword/core';
import { parseJson } from '../../parseJson.js';
import { assertWithinLinkLimit } from '../../services/linkLimit.js';
import { createParseError } from '../errors.js';
import { quoteValues } from '../formatValues.js';
import { JSON_MAPPINGS } from './jsonMappings.js';
import { createMalformedRow, createSourceRow } from './sourceRow.js';

/** Where Hopword, GoLinks.io and Slash keep their records. */
const RECORD_LIST_FIELDS = ['links', 'results', 'shortcuts'];

// JSON.parse takes up to 100 bytes of memory for each bracket. No source has 20 in a record.
const MAX_BRACKET_COUNT = 20 * MAX_LINKS_PER_WORKSPACE;

const PARTIAL_FILE_NOTICE = {
  code: 'partial_file',
  message: 'This file is one page of a longer list. Import the other pages too.',
};

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const listObjects = (value) => (Array.isArray(value) ? value.filter(isObject) : []);

/** Returns null when `text` is not JSON Lines. A line that is not JSON stays a string. */
function parseJsonLines(text) {
  const lines = text.match(/\S[^\n]*/g).map((line) => line.trimEnd());
  const objectLines = lines.filter((line) => line.startsWith('{') && line.endsWith('}'));
  const isPartOfArray = lines.some((line) => line.startsWith('[') || line.endsWith('['));
  if (isPartOfArray || objectLines.length < lines.length / 2) return null;
  assertWithinLinkLimit(lines.length);
  const records = lines.map((line) => parseJson(line) ?? line);
  return records.some(isObject) ? records : null;
}

function countOpeningBrackets(text) {
  let count = 0;
  for (let index = 0; index < text.length; index += 1) {
    if (text[index] === '{' || text[index] === '[') count += 1;
  }
  return count;
}

function parseDocument(text) {
  if (countOpeningBrackets(text) > MAX_BRACKET_COUNT) {
    throw createParseError('The file has too many objects and lists. Split it into smaller files.');
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    const records = parseJsonLines(text);
    if (records) return records;
    throw createParseError(`The file is not valid JSON (${error.message}). Export it again.`);
  }
}

function listRecords(document) {
  const candidates = [document, ...RECORD_LIST_FIELDS.map((field) => document?.[field])];
  return candidates.find(Array.isArray) ?? [document];
}

function findMapping(objects) {
  for (const record of objects) {
    const mapping = JSON_MAPPINGS.find(({ identifyingFields }) =>
      identifyingFields.every((field) => field in record),
    );
    if (mapping) return mapping;
  }
  throw createParseError(
    'The file is not an export of Hopword, golink, Trotto, GoLinks.io or Slash: no record has ' +
      `a keyword and a URL field. Fields found: ${quoteValues(Object.keys(objects[0] ?? {}))}.`,
  );
}

function mapRecords(records) {
  if (records.length === 0) return [];
  const { mapRecord, getContext } = findMapping(listObjects(records));
  const context = getContext?.(listObjects(records));
  return records.map((record, index) => {
    if (isObject(record)) return createSourceRow(index + 1, mapRecord(record, context));
    return createMalformedRow(index + 1, {
      originalText: typeof record === 'string' ? record.trim() : '',
      syntaxError: 'This record is not a valid JSON object',
    });
  });
}

/** Reads the JSON export of Hopword, golink, Trotto, GoLinks.io or Slash. */
export function readJson(text) {
  const document = parseDocument(text);
  const records = listRecords(document);
  assertWithinLinkLimit(records.length);
  const isHopwordExport = records === document?.links;
  return {
    rows: mapRecords(records),
    tags: isHopwordExport ? listObjects(document.tags) : [],
    classifications: isHopwordExport ? listObjects(document.classifications) : [],
    notices: document.metadata?.links?.next ? [PARTIAL_FILE_NOTICE] : [],
  };
}
