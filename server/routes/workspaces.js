import { idField, parseInput, updateWorkspaceSchema, workspaceSchema } from '@hopword/core';
import { Router } from 'express';
import { listInvitations } from '../services/invitations.js';
import { createWorkspace, listWorkspaces, updateWorkspace } from '../services/workspaces.js';

const createWorkspaceSchema = workspaceSchema.extend({ id: idField.optional() });

export function createWorkspacesRouter({ db, requireSession }) {
  const router = Router();

  router.get('/workspaces', requireSession, async (request, response) => {
    const [workspaces, invitations] = await Promise.all([
      listWorkspaces(db, request.caller),
      listInvitations(db, request.caller),
    ]);
    response.json({ workspaces, invitations });
  });

  router.post('/workspaces', requireSession, async (request, response) => {
    const input = parseInput(createWorkspaceSchema, request.body);
    response.status(201).json(await createWorkspace(db, request.caller, input));
  });

  router.patch('/workspaces/:workspaceId', requireSession, async (request, response) => {
    const changes = parseInput(updateWorkspaceSchema, request.body);
    response.json(await updateWorkspace(db, request.caller, request.params.workspaceId, changes));
  });

  return router;
}
