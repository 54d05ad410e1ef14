import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { readCredentials, renewSessionIfDue } from '../middleware/authentication.js';
import {
  sendAliasLoopPage,
  sendUnknownPathPage,
  sendWorkspaceNotFoundPage,
} from '../pages/errorPages.js';

const SHORT_HOSTNAME = 'go';
// Express decodes capture groups and fails on a malformed escape, so the route has none.
const REDIRECT_ROUTE = /^\/(?:go|w\/[^/]+)(?:\/|$)/;
const REDIRECT_PATH = /^\/(?:go|w\/(?<slug>[^/?#]+))\/?(?<goPath>.*)$/s;
// A forward proxy sends the origin as a part of the request target.
const TARGET_ORIGIN = /^https?:\/\/[^/?#]*/i;
const PURPOSE_HEADERS = ['sec-purpose', 'purpose', 'x-purpose', 'x-moz'];

/** The path and the query exactly as they were sent. */
function getRawPath(request) {
  return request.originalUrl.replace(TARGET_ORIGIN, '');
}

function isPrefetch({ headers }) {
  return PURPOSE_HEADERS.some((name) => headers[name] && /prefetch|preview/i.test(headers[name]));
}

/** Unlike `response.redirect`, this negotiates and sends no body. */
export function sendRedirect(response, url) {
  response.location(url);
  response.writeHead(302, {
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'no-referrer',
    'Content-Length': 0,
  });
  response.end();
}

function redirectToDashboard(response, page, parameters) {
  sendRedirect(response, `/app/${page}?${new URLSearchParams(parameters)}`);
}

/** Offers `/go/wiki` to a browser that asks for `/wiki`, which no route matched. */
export function suggestGoLink(request, response, next) {
  if (request.method !== 'GET' || request.accepts(['json', 'html']) !== 'html') return next();
  return sendUnknownPathPage(response, `/go${getRawPath(request)}`);
}

export function createRedirectsRouter(context) {
  const { settings, keywordResolver, recordVisit } = context;
  const router = Router();

  // A server whose own name is `go` would redirect to itself forever.
  if (new URL(settings.publicUrl).hostname !== SHORT_HOSTNAME) {
    router.use((request, response, next) => {
      if (request.hostname?.toLowerCase() !== SHORT_HOSTNAME) return next();
      return sendRedirect(response, `${settings.publicUrl}/go${getRawPath(request)}`);
    });
  }

  router.get(REDIRECT_ROUTE, async (request, response, next) => {
    const rawPath = getRawPath(request);
    const match = REDIRECT_PATH.exec(rawPath);
    if (!match) return next();
    const slug = match.groups.slug?.toLowerCase();

    // A browser shows a page that it loaded speculatively without asking again, which would lose
    // the visit. After an error status, it sends the navigation when the user makes it.
    if (isPrefetch(request) && request.headers['sec-fetch-mode'] === 'navigate') {
      return response.status(412).set('Cache-Control', 'no-store').end();
    }

    const credentials = readCredentials(request);
    if (!credentials) return redirectToDashboard(response, 'sign-in', { next: rawPath });
    const { caller, workspace, resolution } = await keywordResolver.resolveGoPath({
      token: credentials.token,
      slug,
      goPath: match.groups.goPath,
    });
    if (!caller) return redirectToDashboard(response, 'sign-in', { next: rawPath });
    request.caller = caller;
    await renewSessionIfDue(context, response, { caller, credentials });

    if (!workspace) {
      if (slug) return sendWorkspaceNotFoundPage(response);
      return redirectToDashboard(response, 'workspaces', { next: rawPath });
    }
    if (resolution.status === 'alias_loop') {
      return sendAliasLoopPage(response, { workspace, link: resolution.link });
    }
    if (resolution.status === 'unknown') {
      const { keyword } = resolution;
      if (keyword === '') return redirectToDashboard(response, '', { workspace: workspace.slug });
      return redirectToDashboard(response, 'create', { keyword, workspace: workspace.slug });
    }
    if (request.method === 'GET' && !isPrefetch(request)) {
      await recordVisit({
        id: randomUUID(),
        linkId: resolution.link.id,
        userId: caller.userId,
        source: 'browser',
      });
    }
    return sendRedirect(response, resolution.destination);
  });

  return router;
}
