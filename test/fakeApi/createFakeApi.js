import { randomUUID } from 'node:crypto';
import { AppError, ERROR_STATUSES } from '@hopword/core';
import { AxiosError, CanceledError } from 'axios';
import { createAccountRoutes } from './accountRoutes.js';
import { createAuthRoutes } from './authRoutes.js';
import { cloneJson, createDatabase, findById } from './createDatabase.js';
import { createSocketHub } from './createSocketHub.js';
import { createLinkRoutes } from './linkRoutes.js';
import { createSeeding } from './seeding.js';
import { createSyncRoutes } from './syncRoutes.js';
import { createTagRoutes } from './tagRoutes.js';
import { createUsageRoutes } from './usageRoutes.js';
import { createWorkspaceRoutes } from './workspaceRoutes.js';

const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/;
const ROUTE_FACTORIES = [
  createAccountRoutes,
  createWorkspaceRoutes,
  createLinkRoutes,
  createTagRoutes,
  createUsageRoutes,
  createSyncRoutes,
];

const getRouteName = (method, url) => `${method.toUpperCase()} ${url.replace(UUID_PATTERN, ':id')}`;

/**
 * An in-memory Hopword server. Hand its `httpAdapter` and `createSocket` to the client, and change
 * its `settings` to inject faults. Routes are named as in docs/api.md: 'PATCH /links/:id'.
 */
export function createFakeApi() {
  const settings = {
    authOptions: { passwordsEnabled: true, ssoEnabled: false },
    isSsoEmailVerified: true,
    isOffline: false,
    isMailDown: false,
    areSocketsRefused: false,
    areSocketsSilent: false,
    pageSize: 2_000,
    scheduleEvent: (deliverEvent) => deliverEvent(),
  };
  const database = createDatabase();
  const hub = createSocketHub({ database, settings });
  const emailedCodes = new Map();
  const requests = [];
  const interceptors = new Map();

  function emitEvent(workspaceId, event, userId) {
    const eventCopy = cloneJson(event);
    settings.scheduleEvent(() => hub.emitEvent(workspaceId, eventCopy, userId));
  }

  const context = { database, settings, emailedCodes, emitEvent };
  const authRoutes = createAuthRoutes(context);
  const routes = Object.assign(
    {},
    authRoutes,
    ...ROUTE_FACTORIES.map((createRoutes) => createRoutes(context)),
  );

  async function runRoute({ method, url, body, query = {}, session, userId = session?.userId }) {
    const routeName = getRouteName(method, url);
    if (!userId && !authRoutes[routeName]) {
      throw new AppError('invalid_token', 'The access token is invalid');
    }
    const user = userId && findById(database.tables.users, userId);
    const result = await routes[routeName]({
      user,
      session,
      body,
      query,
      id: UUID_PATTERN.exec(url)?.[0],
    });
    hub.closeUnauthorizedSockets();
    return cloneJson(result);
  }

  async function answerRequest({ method, url, data, params, headers }) {
    const routeName = getRouteName(method, url);
    const body = data ? JSON.parse(data) : undefined;
    requests.push({ routeName, body });
    if (settings.isOffline) throw new AxiosError('Network Error');

    const session = database.tables.sessions.find(
      (row) => `Bearer ${row.accessToken}` === headers.Authorization,
    );
    const respond = () => runRoute({ method, url, body, query: params, session });
    const intercept = interceptors.get(routeName) ?? respond;
    interceptors.delete(routeName);
    try {
      const result = await intercept(respond);
      return { status: result ? 200 : 204, data: result, headers: {} };
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const { code, message, details } = error;
      const response = {
        status: ERROR_STATUSES[code],
        data: { error: { code, message, details } },
        headers: {},
      };
      throw Object.assign(new AxiosError(message), { response });
    }
  }

  const sendAs = (user, method, url, body) => runRoute({ method, url, body, userId: user.id });

  /** The next request to `routeName` is answered by `intercept(respond)`. */
  const interceptNext = (routeName, intercept) => interceptors.set(routeName, intercept);

  return {
    settings,
    requests,
    emailedCodes,
    tables: database.tables,
    createSocket: hub.createSocket,
    countSockets: hub.countSockets,
    dropSockets: hub.dropSockets,
    emitEvent,
    sendAs,
    interceptNext,
    ...createSeeding({ database, sendAs }),

    httpAdapter: (config) =>
      new Promise((resolve, reject) => {
        config.signal.addEventListener('abort', () => reject(new CanceledError()));
        answerRequest(config).then(resolve, reject);
      }),

    countRequests: (routeName) =>
      requests.filter((request) => request.routeName === routeName).length,

    rejectNext: (routeName, code, details) =>
      interceptNext(routeName, () =>
        Promise.reject(new AppError(code, `Injected ${code}`, details)),
      ),

    /** The next request takes effect, but its response waits until the returned function is called. */
    holdNextResponse(routeName) {
      let releaseResponse;
      const released = new Promise((resolve) => {
        releaseResponse = resolve;
      });
      interceptNext(routeName, (respond) => respond().finally(() => released));
      return releaseResponse;
    },

    setOffline(isOffline) {
      settings.isOffline = isOffline;
      if (isOffline) hub.dropSockets();
    },

    expireAccessTokens() {
      for (const session of database.tables.sessions) {
        if (session.refreshToken) session.accessToken = randomUUID();
      }
    },

    endSessions() {
      database.deleteRows('sessions', () => true);
      hub.closeUnauthorizedSockets();
    },

    /** Returns the function that restores the tables to their present state. */
    createBackup() {
      const backup = cloneJson(database.tables);
      return () => {
        Object.assign(database.tables, cloneJson(backup));
        hub.dropSockets();
      };
    },
  };
}
