import * as z from 'zod';
import { countCharacters } from '../text.js';

// PostgreSQL cannot store NUL or an unpaired surrogate.
const CONTROL_CHARACTER = /[\p{Cc}\p{Cs}]/u;
const CONTROL_CHARACTER_EXCEPT_WHITESPACE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

export const idField = z.guid('Must be a UUID').toLowerCase();

export const timestampField = z.iso
  .datetime({ offset: true, error: 'Must be an ISO 8601 time' })
  .refine((text) => text >= '1970' && text < '9999', 'Must be between 1970 and 9998');

/** A string that `normalize` rewrites and `getError` checks; the latter returns a message or null. */
export function createStringField({ requiredMessage, normalize, getError }) {
  return z
    .string(requiredMessage)
    .overwrite(normalize)
    .check((context) => {
      const message = getError(context.value);
      if (message) context.issues.push({ code: 'custom', message, input: context.value });
    });
}

export function createTextField({ requiredMessage, minLength = 1, maxLength, isMultiline }) {
  const forbiddenCharacter = isMultiline ? CONTROL_CHARACTER_EXCEPT_WHITESPACE : CONTROL_CHARACTER;
  return createStringField({
    requiredMessage,
    normalize: (text) => text.trim(),
    getError(text) {
      const length = countCharacters(text);
      if (length < minLength) {
        return text ? `Use at least ${minLength} characters` : requiredMessage;
      }
      if (length > maxLength) return `Use at most ${maxLength} characters`;
      return forbiddenCharacter.test(text) ? 'Remove the line break or hidden character' : null;
    },
  });
}
