import { createValidationError, timestampField } from '@hopword/core';
import { parseJson } from '../parseJson.js';

export const cursorTimeField = timestampField.transform((text) => new Date(text));

export function encodeCursor(position) {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Returns the position in `query[name]`, or null when that parameter is absent or empty. */
export function parseCursor(schema, query, name) {
  if (!query[name]) return null;
  const result = schema.safeParse(
    parseJson(Buffer.from(String(query[name]), 'base64url').toString()),
  );
  if (!result.success) throw createValidationError({ [name]: 'Must be a cursor from this route' });
  return result.data;
}
