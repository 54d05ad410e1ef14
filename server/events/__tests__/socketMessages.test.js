import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  connectEventSocket,
  createTestLink,
  createTestTeam,
  startTestServer,
  subscribeToEvents,
} from '../../../test/helpers/index.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const RUN_OPTIONS = { seed: 7_311, numRuns: 100 };

describe("a client's messages", () => {
  it('answers ping with pong', async () => {
    const { workspace, member } = await createTestTeam(server);
    const client = await subscribeToEvents(server, member, workspace);

    client.sendMessage({ type: 'ping' });

    expect(await client.waitForEvent('pong')).toEqual({ type: 'pong' });
  });

  it.each(['{', 'null', '{"type":"ping"}', '{"type":"auth","accessToken":1}'])(
    'closes with 4400 after the first message %s',
    async (message) => {
      const { workspace } = await createTestTeam(server);
      const client = await connectEventSocket(server, workspace);

      client.socket.send(message);

      expect(await client.waitForClose()).toBe(4400);
    },
  );

  it('closes with 4400 after a second auth message', async () => {
    const { workspace, admin, member } = await createTestTeam(server);
    const client = await subscribeToEvents(server, member, workspace);

    client.sendMessage({ type: 'auth', accessToken: admin.accessToken });

    expect(await client.waitForClose()).toBe(4400);
  });

  it('closes with 1009 after a message over 4 kB', async () => {
    const { workspace, member } = await createTestTeam(server);
    const client = await subscribeToEvents(server, member, workspace);

    client.socket.send('{"type":"ping"}'.padEnd(4097));

    expect(await client.waitForClose()).toBe(1009);
  });

  it('refuses an upgrade on any other path', async () => {
    await expect(connectEventSocket(server, { id: 'other/path' })).rejects.toThrow('400');
  });

  it('closes only the sending socket, with a documented code, for arbitrary messages', async () => {
    const { workspace, member } = await createTestTeam(server);
    const otherClient = await subscribeToEvents(server, member, workspace);
    const messageArbitrary = fc.oneof(
      fc
        .record({
          type: fc.constantFrom('auth', 'ping'),
          accessToken: fc.oneof(
            fc.constant(member.accessToken),
            fc.jsonValue({ stringUnit: 'binary' }),
          ),
        })
        .map((message) => JSON.stringify(message)),
      fc.json(),
      fc.uint8Array({ maxLength: 5_000, size: 'max' }),
    );
    const framesArbitrary = fc.array(fc.record({ data: messageArbitrary, binary: fc.boolean() }), {
      maxLength: 3,
    });

    await fc.assert(
      fc.asyncProperty(framesArbitrary, async (frames) => {
        const client = await connectEventSocket(server, workspace);

        for (const { data, binary } of frames) client.socket.send(data, { binary });
        client.sendMessage({ type: 'unknown' });

        // 1007 is the WebSocket protocol's own code for text that is not UTF-8.
        expect([1007, 1009, 4400, 4401]).toContain(await client.waitForClose());
      }),
      RUN_OPTIONS,
    );

    const link = await createTestLink(server, member, workspace);
    expect((await otherClient.waitForEvent('link.updated')).link).toEqual(link);
  });
});
