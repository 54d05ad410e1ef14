import { parse as parseCookies } from 'cookie';
import { SESSION_LIFETIME_SECONDS } from '../services/authentication.js';

export const SESSION_COOKIE_NAME = 'hopword_session';

function getCookieOptions({ publicUrl }) {
  return { httpOnly: true, sameSite: 'lax', secure: publicUrl.startsWith('https:') };
}

export function readSessionCookie(request) {
  return parseCookies(request.headers.cookie ?? '')[SESSION_COOKIE_NAME];
}

export function setSessionCookie(response, settings, token) {
  const maxAge = SESSION_LIFETIME_SECONDS.cookie * 1000;
  response.cookie(SESSION_COOKIE_NAME, token, { ...getCookieOptions(settings), maxAge });
}

export function clearSessionCookie(response, settings) {
  response.clearCookie(SESSION_COOKIE_NAME, getCookieOptions(settings));
}
