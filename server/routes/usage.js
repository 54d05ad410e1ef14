import { parseInput, visitSchema } from '@hopword/core';
import { Router } from 'express';
import { parseCursor } from '../services/cursors.js';
import { listRecentVisits, listUseCounts, useCountCursorSchema } from '../services/usage.js';
import { addVisit } from '../services/visits.js';

export function createUsageRouter({ db, recordVisit, requireSessionOrExtension }) {
  const router = Router();

  router.post('/links/:linkId/visits', requireSessionOrExtension, async (request, response) => {
    const visit = parseInput(visitSchema, request.body);
    await addVisit({ db, recordVisit }, request.caller, request.params.linkId, visit);
    response.status(204).end();
  });

  router.get(
    '/workspaces/:workspaceId/recent-visits',
    requireSessionOrExtension,
    async (request, response) => {
      const recentVisits = await listRecentVisits(db, request.caller, request.params.workspaceId);
      response.json({ recentVisits });
    },
  );

  router.get(
    '/workspaces/:workspaceId/use-counts',
    requireSessionOrExtension,
    async (request, response) => {
      const since = parseCursor(useCountCursorSchema, request.query, 'since');
      response.json(await listUseCounts(db, request.caller, request.params.workspaceId, since));
    },
  );

  return router;
}
