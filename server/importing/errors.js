import { AppError } from '@hopword/core';

/** Rejects one row. Its `code` and `message` appear in the report. */
export class RowError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'RowError';
    this.code = code;
  }
}

/** Rejects the whole file. Users see `message`. */
export function createParseError(message) {
  return new AppError('import_parse_failed', message);
}
