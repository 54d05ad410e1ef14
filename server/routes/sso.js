import { emailCodeSchema, parseInput, splitUrl } from '@hopword/core';
import { Router } from 'express';
import * as z from 'zod';
import { createNetworkLimit } from '../middleware/clientNetwork.js';
import {
  completeAuthorization,
  getRedirectUris,
  startAuthorization,
} from '../sso/authorization.js';
import { confirmSsoEmail, redeemSsoCode } from '../sso/grants.js';
import { sendNewSession } from './sendNewSession.js';
import { sessionOptionsSchema, tokenField } from './sessionSchemas.js';

const redeemSchema = sessionOptionsSchema.extend({ code: tokenField, codeVerifier: tokenField });
const confirmSchema = sessionOptionsSchema.extend({
  ...emailCodeSchema.shape,
  verificationToken: tokenField,
});

export function createSsoRouter(context) {
  const router = Router();
  const limitStarts = createNetworkLimit(context, 'ssoStartByNetwork');
  const limitCodeAttempts = createNetworkLimit(context, 'codeAttemptByNetwork');
  const startSchema = z.object({
    redirectUri: z.enum(Object.values(getRedirectUris(context.settings))),
    codeChallenge: z.string().regex(/^[\w-]{43}$/, 'Must be a SHA-256 hash in base64url'),
  });

  router.get('/auth/sso/start', limitStarts, async (request, response) => {
    response.redirect(await startAuthorization(context, parseInput(startSchema, request.query)));
  });

  router.get('/auth/sso/callback', async (request, response) => {
    response.redirect(await completeAuthorization(context, splitUrl(request.url).query));
  });

  router.post('/auth/sso/redeem', async (request, response) => {
    const input = parseInput(redeemSchema, request.body);
    const { user, verification } = await redeemSsoCode(context, input);
    if (user) await sendNewSession(context, response, user, input);
    else response.status(202).json(verification);
  });

  router.post('/auth/sso/confirm', limitCodeAttempts, async (request, response) => {
    const input = parseInput(confirmSchema, request.body);
    const user = await confirmSsoEmail(context, input);
    await sendNewSession(context, response, user, input);
  });

  return router;
}
