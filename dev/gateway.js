import http from 'node:http';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { createServer as createViteServer } from 'vite';
import { startListening } from './httpServer.js';

const VITE_CONFIG = fileURLToPath(new URL('../dashboard/vite.config.js', import.meta.url));
const DASHBOARD_PATH = /^\/app\//;
const APP_SSO_ADDRESS = /^[\w.]+:\/\/sso(?=\?)/;

/** Sends a single sign-on that the browser preview started back to the preview. */
function rewriteSsoReturn(proxyResponse, request) {
  const previewPort = /previewPort=(\d+)/.exec(request.headers.cookie)?.[1];
  const { location } = proxyResponse.headers;
  if (!previewPort || !location) return;
  const returnUrl = `http://${request.hostname}:${previewPort}/sso-return`;
  proxyResponse.headers.location = location.replace(APP_SSO_ADDRESS, returnUrl);
}

/** The development PUBLIC_URL: the dashboard with hot reload, and `serverUrl` for all other paths. */
export async function startGateway({ serverUrl, ...address }) {
  const app = express();
  const httpServer = http.createServer(app);
  const vite = await createViteServer({
    configFile: VITE_CONFIG,
    clearScreen: false,
    logLevel: 'warn',
    server: { middlewareMode: true, hmr: { server: httpServer } },
  });
  const serverProxy = createProxyMiddleware({
    target: serverUrl,
    pathFilter: (path) => !DASHBOARD_PATH.test(path),
    on: { proxyRes: rewriteSsoReturn },
  });
  app.use(serverProxy, vite.middlewares);
  httpServer.on('upgrade', serverProxy.upgrade);

  const listener = await startListening(httpServer, address);
  return { url: listener.url, close: () => Promise.all([vite.close(), listener.close()]) };
}
