import {
  emailSchema,
  loginSchema,
  parseInput,
  passwordChangeSchema,
  passwordResetSchema,
  registrationSchema,
} from '@hopword/core';
import { Router } from 'express';
import { createNetworkLimit, getClientNetwork } from '../middleware/clientNetwork.js';
import { assertPermission } from '../services/access.js';
import { verifyLogin } from '../services/login.js';
import {
  changePassword,
  confirmPasswordReset,
  requestPasswordReset,
} from '../services/passwordChanges.js';
import { confirmRegistration, requestRegistration } from '../services/registration.js';
import { sendNewSession } from './sendNewSession.js';
import { sessionOptionsSchema } from './sessionSchemas.js';

const loginBodySchema = loginSchema.extend(sessionOptionsSchema.shape);
const registrationBodySchema = registrationSchema.extend(sessionOptionsSchema.shape);
const passwordResetBodySchema = passwordResetSchema.extend(sessionOptionsSchema.shape);

/** The routes that PASSWORDS_ENABLED turns off. */
export function createPasswordsRouter(context) {
  const { db, settings, requireSession } = context;
  const router = Router();

  function requirePasswords(_request, _response, next) {
    assertPermission(settings.passwordsEnabled, 'Passwords are disabled; use single sign-on');
    next();
  }
  const codeRequestGuards = [requirePasswords, createNetworkLimit(context, 'codeRequestByNetwork')];
  const codeAttemptGuards = [requirePasswords, createNetworkLimit(context, 'codeAttemptByNetwork')];

  router.post('/auth/register', codeRequestGuards, async (request, response) => {
    await requestRegistration(context, parseInput(emailSchema, request.body));
    response.status(202).json({});
  });

  router.post('/auth/register/confirm', codeAttemptGuards, async (request, response) => {
    const input = parseInput(registrationBodySchema, request.body);
    const user = await confirmRegistration(context, input);
    await sendNewSession(context, response.status(201), user, input);
  });

  router.post('/auth/login', requirePasswords, async (request, response) => {
    const input = parseInput(loginBodySchema, request.body);
    const user = await verifyLogin(context, { ...input, network: getClientNetwork(request) });
    await sendNewSession(context, response, user, input);
  });

  router.post('/auth/password-reset', codeRequestGuards, async (request, response) => {
    await requestPasswordReset(context, parseInput(emailSchema, request.body));
    response.status(202).json({});
  });

  router.post('/auth/password-reset/confirm', codeAttemptGuards, async (request, response) => {
    const input = parseInput(passwordResetBodySchema, request.body);
    const user = await confirmPasswordReset(db, input);
    await sendNewSession(context, response, user, input);
  });

  router.post('/me/password', requireSession, requirePasswords, async (request, response) => {
    await changePassword(context, request.caller, parseInput(passwordChangeSchema, request.body));
    response.status(204).end();
  });

  return router;
}
