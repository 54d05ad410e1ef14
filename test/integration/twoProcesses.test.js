import { randomUUID } from 'node:crypto';
import { createClient } from '@hopword/client';
import { expect, it, onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { createMemoryStorage, createMemoryTokenStorage, TEST_PASSWORD } from '../fakeApi/index.js';
import {
  createTestDatabase,
  createTestUser,
  createTestWorkspace,
  startServerProcess,
  waitUntil,
} from '../helpers/index.js';

/** Signs a real client in to a server process of its own, and waits for its socket. */
async function connectClient(database, { email, password }) {
  const server = await startServerProcess({ databaseUrl: database.url });
  const eventTypes = [];
  const client = createClient({
    defaultServerUrl: server.url,
    httpAdapter: 'fetch',
    createSocket: (url) =>
      new WebSocket(url).on('message', (data) => eventTypes.push(JSON.parse(data).type)),
    createId: randomUUID,
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
  });
  onTestFinished(() => {
    client.pauseSync();
    return server.stop();
  });
  await client.start();
  await client.auth.signIn({ email, password });
  await waitUntil(() => eventTypes.includes('ready'));
  return { library: client.sessionStore.getState().account.store.getState().library, eventTypes };
}

it('delivers a lock from a client of one server process to a client of another', async () => {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  const admin = await createTestUser(database, { password: TEST_PASSWORD });
  await createTestWorkspace(database, admin);
  const [first, second] = await Promise.all([
    connectClient(database, admin),
    connectClient(database, admin),
  ]);
  const link = await first.library.createLink({ keyword: 'wiki', url: 'docs.example.test' });

  await first.library.updateLink(link.id, { locked: true });

  // The pull that follows `ready` can deliver the lock before the event arrives.
  await waitUntil(() => second.eventTypes.includes('link.updated'));
  const lockedLink = await waitUntil(() =>
    second.library.store.getState().links.find(({ locked }) => locked),
  );
  expect(lockedLink.id).toBe(link.id);
});
