import { parseInput, profileSchema } from '@hopword/core';
import { Router } from 'express';
import { clearSessionCookie } from '../middleware/sessionCookie.js';
import { deleteAccount } from '../services/accountDeletion.js';
import { getUser, serializeUser, updateProfile } from '../services/users.js';

export function createAccountRouter({ db, settings, requireSession, requireSessionOrExtension }) {
  const router = Router();

  router.get('/me', requireSessionOrExtension, async (request, response) => {
    response.json(serializeUser(await getUser(db, request.caller.userId)));
  });

  router.patch('/me', requireSession, async (request, response) => {
    const changes = parseInput(profileSchema, request.body);
    response.json(await updateProfile(db, request.caller, changes));
  });

  router.delete('/me', requireSession, async (request, response) => {
    await deleteAccount(db, request.caller);
    if (request.caller.sessionType === 'cookie') clearSessionCookie(response, settings);
    response.status(204).end();
  });

  return router;
}
