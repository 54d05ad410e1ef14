import { once } from 'node:events';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  connectEventSocket,
  createTestLink,
  createTestTeam,
  insertTestLinks,
  startTestServer,
  subscribeToEvents,
  updateTestSession,
  waitUntil,
} from '../../../test/helpers/index.js';
import { startTestHub } from './startTestHub.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
});
afterEach(() => {
  vi.useRealTimers();
});

function runHeartbeat() {
  vi.advanceTimersByTime(30_000);
}

describe('a socket', () => {
  it('is closed when it never authenticates', async () => {
    const { workspace } = await createTestTeam(server);
    const hub = await startTestHub(server, { authTimeoutMs: 1 });

    const client = await connectEventSocket(hub, workspace);

    expect(await client.waitForClose()).toBe(4401);
  });

  it('is terminated when it leaves a protocol ping unanswered', async () => {
    const { workspace, member } = await createTestTeam(server);
    const client = await subscribeToEvents(await startTestHub(server), member, workspace, {
      autoPong: false,
    });

    runHeartbeat();
    await once(client.socket, 'ping');
    runHeartbeat();

    expect(await client.waitForClose()).toBe(1006);
  });

  it('stays open while it answers pings, even after its access token expires', async () => {
    const { workspace, admin, member } = await createTestTeam(server);
    const client = await subscribeToEvents(await startTestHub(server), member, workspace);
    await updateTestSession(server, member, { tokenExpiresAt: new Date(0) });

    runHeartbeat();
    await once(client.socket, 'ping');
    // This round trip shows that the server has read the protocol pong before it.
    client.sendMessage({ type: 'ping' });
    await client.waitForEvent('pong');
    runHeartbeat();

    const link = await createTestLink(server, admin, workspace);
    expect((await client.waitForEvent('link.updated')).link).toEqual(link);
  });

  it('is closed with 4401 after its session expires', async () => {
    const { workspace, member } = await createTestTeam(server);
    const client = await subscribeToEvents(await startTestHub(server), member, workspace);
    await updateTestSession(server, member, { expiresAt: new Date(0) });

    runHeartbeat();

    expect(await client.waitForClose()).toBe(4401);
  });

  it('is terminated when its send buffer exceeds 1 MB', async () => {
    const { workspace, admin, member } = await createTestTeam(server);
    const hub = await startTestHub(server);
    const [[connection], slowClient] = await Promise.all([
      once(hub.httpServer, 'connection'),
      subscribeToEvents(hub, member, workspace),
    ]);
    const otherClient = await subscribeToEvents(hub, admin, workspace);
    // A corked connection buffers every write, as it does once the client's TCP window is full.
    connection.cork();

    const url = 'https://docs.example.test/'.padEnd(2048, '日');
    const urlTemplate = `${url.slice(0, -3)}{*}`;
    for (let eventCount = 1; eventCount <= 100; eventCount += 1) {
      await insertTestLinks(server, workspace, { linkCount: 1, url, urlTemplate });
      await waitUntil(() => otherClient.events.length === eventCount);
    }

    expect(await slowClient.waitForClose()).toBe(1006);
  });
});
