import {
  invitationBatchSchema,
  invitationSchema,
  parseInput,
  updateMembershipSchema,
} from '@hopword/core';
import { Router } from 'express';
import {
  acceptInvitation,
  inviteMember,
  inviteMembers,
  resendInvitation,
} from '../services/invitations.js';
import { changeRole, listMemberships, removeMembership } from '../services/memberships.js';

export function createMembershipsRouter(context) {
  const { db, requireSession } = context;
  const router = Router();

  router.get('/workspaces/:workspaceId/memberships', requireSession, async (request, response) => {
    const memberships = await listMemberships(db, request.caller, request.params.workspaceId);
    response.json({ memberships });
  });

  router.post('/workspaces/:workspaceId/memberships', requireSession, async (request, response) => {
    const input = parseInput(invitationSchema, request.body);
    const { workspaceId } = request.params;
    response.status(201).json(await inviteMember(context, request.caller, workspaceId, input));
  });

  router.post('/workspaces/:workspaceId/invitations', requireSession, async (request, response) => {
    const input = parseInput(invitationBatchSchema, request.body);
    response.json(await inviteMembers(context, request.caller, request.params.workspaceId, input));
  });

  router.post('/memberships/:membershipId/resend', requireSession, async (request, response) => {
    response.json(await resendInvitation(context, request.caller, request.params.membershipId));
  });

  router.post('/memberships/:membershipId/accept', requireSession, async (request, response) => {
    response.json(await acceptInvitation(db, request.caller, request.params.membershipId));
  });

  router.patch('/memberships/:membershipId', requireSession, async (request, response) => {
    const changes = parseInput(updateMembershipSchema, request.body);
    response.json(await changeRole(db, request.caller, request.params.membershipId, changes));
  });

  router.delete('/memberships/:membershipId', requireSession, async (request, response) => {
    await removeMembership(db, request.caller, request.params.membershipId);
    response.status(204).end();
  });

  return router;
}
