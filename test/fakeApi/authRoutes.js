import { randomInt, randomUUID } from 'node:crypto';
import {
  AppError,
  createValidationError,
  emailSchema,
  loginSchema,
  parseInput,
  passwordResetSchema,
  registrationSchema,
} from '@hopword/core';
import { findById } from './createDatabase.js';

export function serializeUser({ password, ...user }) {
  return { ...user, hasPassword: Boolean(password) };
}

export function insertUser({ tables }, fields) {
  const user = { id: randomUUID(), createdAt: new Date().toISOString(), ...fields };
  tables.users.push(user);
  return user;
}

/** The routes that need no token. The fake's single sign-on code is the user's email address. */
export function createAuthRoutes({ database, settings, emailedCodes }) {
  const { tables } = database;
  const findUser = (email) => tables.users.find((user) => user.email === email);

  function issueTokens(session) {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    Object.assign(session, tokens);
    return { ...tokens, user: serializeUser(findById(tables.users, session.userId)) };
  }

  function startSession(user, { deviceName = null }) {
    const createdAt = new Date().toISOString();
    const session = { id: randomUUID(), userId: user.id, type: 'token', deviceName, createdAt };
    tables.sessions.push(session);
    return issueTokens(session);
  }

  function sendCode({ body }) {
    emailedCodes.set(
      parseInput(emailSchema, body).email,
      String(randomInt(10_000_000, 99_999_999)),
    );
  }

  function consumeCode({ email, code }) {
    if (emailedCodes.get(email) !== code) {
      throw createValidationError({ code: 'This code is wrong or has expired' });
    }
    emailedCodes.delete(email);
  }

  return {
    'GET /auth/options': () => settings.authOptions,
    'POST /auth/register': sendCode,
    'POST /auth/password-reset': sendCode,

    'POST /auth/register/confirm': ({ body }) => {
      const { code, ...fields } = parseInput(registrationSchema, body);
      consumeCode({ ...fields, code });
      return startSession(insertUser(database, fields), body);
    },

    'POST /auth/password-reset/confirm': ({ body }) => {
      const { email, code, password } = parseInput(passwordResetSchema, body);
      consumeCode({ email, code });
      const user = Object.assign(findUser(email), { password });
      database.deleteRows('sessions', (session) => session.userId === user.id);
      return startSession(user, body);
    },

    'POST /auth/login': ({ body }) => {
      const { email, password } = parseInput(loginSchema, body);
      if (findUser(email)?.password !== password) {
        throw new AppError('invalid_credentials', 'The email or password is wrong');
      }
      return startSession(findUser(email), body);
    },

    'POST /auth/refresh': ({ body }) => {
      const session = tables.sessions.find((row) => row.refreshToken === body.refreshToken);
      if (!session) throw new AppError('invalid_token', 'The refresh token is invalid');
      return issueTokens(session);
    },

    'POST /auth/sso/redeem': ({ body }) => {
      if (settings.isSsoEmailVerified) return startSession(findUser(body.code), body);
      sendCode({ body: { email: body.code } });
      return { email: body.code, verificationToken: body.code };
    },

    'POST /auth/sso/confirm': ({ body }) => {
      consumeCode({ email: body.verificationToken, code: body.code });
      return startSession(findUser(body.verificationToken), body);
    },
  };
}
