import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express, { Router } from 'express';
import { rejectUnknownRoute } from '../middleware/errors.js';

const NOT_BUILT_MESSAGE =
  'The Hopword dashboard is not built. Run "npm run build" on the server, then reload this page.';

/** Serves the single-page app that was built into `buildDirectory`. */
export function createDashboardRouter(buildDirectory) {
  const router = Router();
  // Vite puts a content hash in the name of each file under assets/.
  const assetOptions = { index: false, immutable: true, maxAge: '1y' };

  router.get('/', (_request, response) => response.redirect('/app/'));

  router.use(
    '/app/assets',
    express.static(path.join(buildDirectory, 'assets'), assetOptions),
    rejectUnknownRoute,
  );
  router.use('/app', express.static(buildDirectory, { index: false }));

  router.get('/app{/*page}', async (_request, response) => {
    response.set('Cache-Control', 'no-cache');
    try {
      response.type('html').send(await readFile(path.join(buildDirectory, 'index.html')));
    } catch (error) {
      if (error.code !== 'ENOENT') throw error;
      response.status(503).type('text').send(NOT_BUILT_MESSAGE);
    }
  });

  return router;
}
