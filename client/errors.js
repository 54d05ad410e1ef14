import { AppError, formatCount } from '@hopword/core';

export const OFFLINE_WRITE_MESSAGE = "You're offline. Connect to make changes.";

const MESSAGES = {
  network_error: "Can't reach the server. Check your connection.",
  timeout: 'The server took too long to answer',
  server_unavailable: 'The server is unavailable right now',
  database_unavailable: 'The server is unavailable right now',
  mail_unavailable: "The server couldn't send the email. Try again later.",
  unexpected_response: "That address didn't answer like a Hopword server",
  invalid_credentials: 'Wrong email or password',
  invalid_token: 'Your session expired. Sign in and try again.',
  permission_denied: "You don't have permission",
  not_found: 'This no longer exists',
  stale_update: 'Changed by someone else',
  sso_cancelled: 'Single sign-on was cancelled',
  sso_failed: "Single sign-on didn't work. Try again.",
  signup_not_allowed: 'Ask an admin to invite your email address',
};

const RETRYABLE_CODES = [
  'network_error',
  'timeout',
  'server_unavailable',
  'database_unavailable',
  'mail_unavailable',
  'internal_error',
  'invalid_token',
];

/** Whether sending the same request again may succeed. */
export function isRetryableError(error) {
  return RETRYABLE_CODES.includes(error.code);
}

/** Rethrows anything but an AppError. Use it in a `catch` that handles every expected failure. */
export function rethrowUnexpectedError(error) {
  if (!(error instanceof AppError)) throw error;
}

/** The words that a user sees for an AppError. */
export function getErrorMessage({ code, message, details }) {
  switch (code) {
    case 'validation_failed':
      return Object.values(details.fields ?? {})[0] ?? message;
    case 'import_parse_failed':
      return message;
    case 'duplicate_keyword':
      return `go/${details.keyword} already exists`;
    case 'last_admin_required':
      return `Make someone else an admin of ${details.workspaceNames.join(', ')} first`;
    case 'payload_too_large':
      return details.maxLinks
        ? `A workspace holds at most ${formatCount(details.maxLinks, 'link')}`
        : "That's more than the server accepts at once";
    case 'rate_limited': {
      const minutes = Math.ceil(details.retryAfterSeconds / 60);
      return `Too many attempts. Try again in ${formatCount(minutes, 'minute')}.`;
    }
    default:
      return MESSAGES[code] ?? 'Something went wrong on the server';
  }
}
