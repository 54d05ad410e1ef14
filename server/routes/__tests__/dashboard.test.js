import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { LOOPBACK_HOST, sendRequest } from '../../../test/helpers/network.js';
import { createErrorHandler } from '../../middleware/errors.js';
import { createDashboardRouter } from '../dashboard.js';

const INDEX_HTML = '<title>Hopword</title>';

let buildDirectory;
let httpServer;
beforeEach(async () => {
  buildDirectory = await mkdtemp(path.join(tmpdir(), 'hopword-dashboard-'));
  await mkdir(path.join(buildDirectory, 'assets'));
  await writeFile(path.join(buildDirectory, 'index.html'), INDEX_HTML);
  await writeFile(path.join(buildDirectory, 'favicon.svg'), '<svg/>');
  await writeFile(path.join(buildDirectory, 'assets/index-1a2b.js'), 'export {};');
  const app = express().use(
    createDashboardRouter(buildDirectory),
    createErrorHandler({ logger: console }),
  );
  httpServer = app.listen(0, LOOPBACK_HOST);
  await once(httpServer, 'listening');
});
afterEach(async () => {
  httpServer.close();
  await rm(buildDirectory, { recursive: true, force: true });
});

function requestPath(urlPath) {
  return sendRequest(`http://${LOOPBACK_HOST}:${httpServer.address().port}`, 'GET', urlPath);
}

it.each(['/', '/app'])('redirects %s to /app/', async (urlPath) => {
  expect((await requestPath(urlPath)).headers.get('Location')).toBe('/app/');
});

it.each(['/app/', '/app/links/1', '/app/join?email=bo%40example.test'])(
  'serves the page, for revalidation, at %s',
  async (urlPath) => {
    const { body, headers } = await requestPath(urlPath);

    expect([body, headers.get('Cache-Control')]).toEqual([INDEX_HTML, 'no-cache']);
  },
);

it.each([
  ['/app/assets/index-1a2b.js', 'public, max-age=31536000, immutable'],
  ['/app/favicon.svg', 'public, max-age=0'],
])('serves %s with Cache-Control: %s', async (urlPath, expectedHeader) => {
  expect((await requestPath(urlPath)).headers.get('Cache-Control')).toBe(expectedHeader);
});

it('answers a missing asset with 404 and not with the page', async () => {
  expect((await requestPath('/app/assets/index-0000.js')).status).toBe(404);
});

it('returns 503 with the build command when the build is missing', async () => {
  await rm(buildDirectory, { recursive: true });

  const { status, body } = await requestPath('/app/');

  expect(status).toBe(503);
  expect(body).toContain('npm run build');
});
