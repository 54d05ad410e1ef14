import { createLinkSchema, parseInput, updateLinkSchema } from '@hopword/core';
import { Router } from 'express';
import { parseCursor } from '../services/cursors.js';
import { addFavorite, removeFavorite } from '../services/favorites.js';
import { createLink, deleteLink, getLink, restoreLink, updateLink } from '../services/links.js';
import { pullChanges, syncCursorSchema } from '../services/sync.js';
import { listTrash, trashCursorSchema } from '../services/trash.js';

export function createLinksRouter({ db, requireSession, requireSessionOrExtension }) {
  const router = Router();

  router.get(
    '/workspaces/:workspaceId/links',
    requireSessionOrExtension,
    async (request, response) => {
      const since = parseCursor(syncCursorSchema, request.query, 'since');
      response.json(await pullChanges(db, request.caller, request.params.workspaceId, since));
    },
  );

  router.get('/workspaces/:workspaceId/trash', requireSession, async (request, response) => {
    const position = parseCursor(trashCursorSchema, request.query, 'cursor');
    response.json(await listTrash(db, request.caller, request.params.workspaceId, position));
  });

  router.post('/links', requireSessionOrExtension, async (request, response) => {
    const fields = parseInput(createLinkSchema, request.body);
    response.status(201).json(await createLink(db, request.caller, fields));
  });

  router.get('/links/:linkId', requireSessionOrExtension, async (request, response) => {
    response.json(await getLink(db, request.caller, request.params.linkId));
  });

  router.patch('/links/:linkId', requireSession, async (request, response) => {
    const changes = parseInput(updateLinkSchema, request.body);
    response.json(await updateLink(db, request.caller, request.params.linkId, changes));
  });

  router.delete('/links/:linkId', requireSession, async (request, response) => {
    await deleteLink(db, request.caller, request.params.linkId);
    response.status(204).end();
  });

  router.post('/links/:linkId/restore', requireSession, async (request, response) => {
    response.json(await restoreLink(db, request.caller, request.params.linkId));
  });

  router.put('/links/:linkId/favorite', requireSession, async (request, response) => {
    await addFavorite(db, request.caller, request.params.linkId);
    response.status(204).end();
  });

  router.delete('/links/:linkId/favorite', requireSession, async (request, response) => {
    await removeFavorite(db, request.caller, request.params.linkId);
    response.status(204).end();
  });

  return router;
}
