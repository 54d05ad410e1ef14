import { assertPermission } from '../services/access.js';
import { createInvalidTokenError, findCaller, renewSession } from '../services/authentication.js';
import { readSessionCookie, setSessionCookie } from './sessionCookie.js';

const BEARER_HEADER = /^Bearer +(\S+)$/i;
const SAFE_METHODS = ['GET', 'HEAD'];

/** Returns the `{ token, isCookie }` of an HTTP or upgrade request, or null. */
export function readCredentials(request) {
  const bearerToken = BEARER_HEADER.exec(request.headers.authorization ?? '')?.[1];
  if (bearerToken) return { token: bearerToken, isCookie: false };
  const cookieToken = readSessionCookie(request);
  return cookieToken ? { token: cookieToken, isCookie: true } : null;
}

/** A write or a socket that uses the cookie must pass this check against request forgery. */
export function hasTrustedOrigin(request, settings) {
  return request.headers.origin === settings.publicUrl;
}

/** Restarts the lifetime of the session and of its cookie, at most once in five minutes. */
export async function renewSessionIfDue({ db, settings }, response, { caller, credentials }) {
  if (!caller.isRenewalDue) return;
  await renewSession(db, caller);
  if (credentials.isCookie) setSessionCookie(response, settings, credentials.token);
}

/**
 * Returns two middleware functions that set `request.caller`. `requireSession` refuses extension
 * tokens; a route that they may call uses `requireSessionOrExtension`.
 */
export function createAuthentication({ db, settings }) {
  function createMiddleware({ allowsExtension }) {
    return async (request, response, next) => {
      const credentials = readCredentials(request);
      const caller = credentials && (await findCaller(db, credentials.token));
      if (!caller) throw createInvalidTokenError();
      if (credentials.isCookie && !SAFE_METHODS.includes(request.method)) {
        assertPermission(
          hasTrustedOrigin(request, settings),
          `Origin must be ${settings.publicUrl}`,
        );
      }
      assertPermission(
        allowsExtension || caller.sessionType !== 'extension',
        'An extension token may not call this route',
      );
      await renewSessionIfDue({ db, settings }, response, { caller, credentials });
      request.caller = caller;
      next();
    };
  }

  return {
    requireSession: createMiddleware({ allowsExtension: false }),
    requireSessionOrExtension: createMiddleware({ allowsExtension: true }),
  };
}
