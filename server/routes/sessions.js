import { idField, parseInput } from '@hopword/core';
import { Router } from 'express';
import * as z from 'zod';
import { clearSessionCookie } from '../middleware/sessionCookie.js';
import {
  createExtensionToken,
  endCurrentSession,
  listSessions,
  revokeSession,
  selectWorkspace,
} from '../services/sessions.js';
import { refreshSession } from '../services/tokenRotation.js';
import { deviceSchema, tokenField } from './sessionSchemas.js';

const refreshSchema = z.object({ refreshToken: tokenField });
const workspaceSelectionSchema = z.object({ workspaceId: idField });

export function createSessionsRouter({
  db,
  oidcClient,
  settings,
  requireSession,
  requireSessionOrExtension,
}) {
  const router = Router();

  router.get('/auth/options', (_request, response) => {
    response.json({ passwordsEnabled: settings.passwordsEnabled, ssoEnabled: oidcClient !== null });
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = parseInput(refreshSchema, request.body);
    response.json(await refreshSession(db, refreshToken));
  });

  router.post('/auth/logout', requireSessionOrExtension, async (request, response) => {
    await endCurrentSession(db, request.caller);
    if (request.caller.sessionType === 'cookie') clearSessionCookie(response, settings);
    response.status(204).end();
  });

  router.get('/me/sessions', requireSession, async (request, response) => {
    response.json({ sessions: await listSessions(db, request.caller) });
  });

  router.delete('/me/sessions/:sessionId', requireSession, async (request, response) => {
    await revokeSession(db, request.caller, request.params.sessionId);
    response.status(204).end();
  });

  router.put('/me/workspace', requireSession, async (request, response) => {
    const { workspaceId } = parseInput(workspaceSelectionSchema, request.body);
    await selectWorkspace(db, request.caller, workspaceId);
    response.status(204).end();
  });

  router.post(
    '/workspaces/:workspaceId/extension-tokens',
    requireSession,
    async (request, response) => {
      const input = parseInput(deviceSchema, request.body ?? {});
      const token = await createExtensionToken(
        db,
        request.caller,
        request.params.workspaceId,
        input,
      );
      response.status(201).json(token);
    },
  );

  return router;
}
