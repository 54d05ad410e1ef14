/** The HTTP status of each error code that the server sends. */
export const ERROR_STATUSES = {
  validation_failed: 400,
  import_parse_failed: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  permission_denied: 403,
  not_found: 404,
  duplicate_keyword: 409,
  stale_update: 409,
  last_admin_required: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
};

/** An expected failure. Callers branch on `code`. */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

/** `fields` maps a field name to the message that is shown beside that field. */
export function createValidationError(fields) {
  const message = `Validation failed for: ${Object.keys(fields).join(', ')}`;
  return new AppError('validation_failed', message, { fields });
}

export function createDuplicateKeywordError({ id, keyword }) {
  return new AppError('duplicate_keyword', `go/${keyword} already exists`, { linkId: id, keyword });
}

/** Returns the parsed input, or throws `validation_failed` with the first issue of each field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = {};
  for (const issue of result.error.issues) fields[issue.path[0] ?? 'body'] ??= issue.message;
  throw createValidationError(fields);
}
