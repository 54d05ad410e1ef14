import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import {
  createFakeTeam,
  createMemoryStorage,
  createMemoryTokenStorage,
  TEST_PASSWORD,
} from '../../test/fakeApi/index.js';
import { createClient } from '../index.js';

export const PULL_ROUTE = 'GET /workspaces/:id/links';
export const VISIT_ROUTE = 'POST /links/:id/visits';

/** Runs the fake timers for `durationMs`, and every request that is ready. */
export const advanceTime = (durationMs = 0) => vi.advanceTimersByTimeAsync(durationMs);

/** A device with its own storage. Its getters follow the client across `restart()`. */
function createDevice(server) {
  const platform = {
    defaultServerUrl: 'https://go.example.test',
    httpAdapter: server.httpAdapter,
    createSocket: vi.fn(server.createSocket),
    createId: () => randomUUID(),
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
  };
  const device = {
    platform,
    get session() {
      return device.client.sessionStore.getState();
    },
    get account() {
      return device.session.account;
    },
    get library() {
      return device.account.store.getState().library;
    },
    get state() {
      return device.library.store.getState();
    },
    listKeywords: () => device.state.links.map((link) => link.keyword),
    listToasts: () => device.client.toasts.store.getState().toasts,
    readStorage: () => [...platform.storage.entries.values()].join(),
    async restart() {
      if (device.client) device.account?.close();
      device.client = createClient(platform);
      await device.client.start();
    },
    async signIn({ email }) {
      await device.client.auth.signIn({ email, password: TEST_PASSWORD });
      await advanceTime();
    },
  };
  return device;
}

/** A team whose admin is signed in on `device`. Without `links`, it has go/wiki. */
export async function startTestClient({
  links = [{ keyword: 'wiki' }],
  signedInAs = 'admin',
} = {}) {
  const team = await createFakeTeam({ links });
  const device = createDevice(team.server);
  await device.restart();
  await device.signIn(team[signedInAs]);

  /** A request of the admin from another device. */
  async function sendRemotely(method, url, body) {
    const response = await team.server.sendAs(team.admin, method, url, body);
    await advanceTime();
    return response;
  }
  const addRemoteLink = (keyword) =>
    sendRemotely('POST', '/links', {
      workspaceId: team.workspace.id,
      keyword,
      url: 'example.test',
    });

  return { ...team, device, sendRemotely, addRemoteLink };
}
