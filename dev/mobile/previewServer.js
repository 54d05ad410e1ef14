import http from 'node:http';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { runExpo } from '../expoCli.js';
import { startListening } from '../httpServer.js';

export const PREVIEW_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));

const API_PATH = /^\/(?:auth|me|workspaces|memberships|links|tags|classifications)(?:\/|$)/;

/** Exports the preview as static files, for `startPreviewServer` without a `metroUrl`. */
export async function buildPreview() {
  await runExpo(['export', '--platform', 'web', '--no-minify'], {
    projectDirectory: PREVIEW_DIRECTORY,
  }).exited;
}

/** Serves the preview, with the API of `serverUrl` under the same origin so that it needs no CORS. */
export function startPreviewServer({ serverUrl, metroUrl, ...address }) {
  const app = express();
  const apiProxy = createProxyMiddleware({
    target: serverUrl,
    pathFilter: (path) => API_PATH.test(path),
  });
  const metroProxy = metroUrl && createProxyMiddleware({ target: metroUrl });

  // Cookies ignore ports, and a phone would not have the dashboard's.
  const removeCookies = (request) => delete request.headers.cookie;
  app.get(['/app/*path', '/w/*path'], (request, response) =>
    response.redirect(serverUrl + request.originalUrl),
  );
  app.get('/phone', (_request, response) =>
    response.sendFile('frame.html', { root: PREVIEW_DIRECTORY }),
  );
  app.get('/sso-return', (_request, response) => response.send('Signing in…'));
  app.use(apiProxy, metroProxy ?? express.static(`${PREVIEW_DIRECTORY}/dist`));

  const httpServer = http.createServer(app).prependListener('request', removeCookies);
  httpServer.on('upgrade', (request, socket, head) => {
    removeCookies(request);
    (API_PATH.test(request.url) ? apiProxy : metroProxy)?.upgrade(request, socket, head);
  });
  return startListening(httpServer, address);
}
