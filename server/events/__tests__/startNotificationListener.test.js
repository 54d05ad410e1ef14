import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTestDatabase, startDatabaseProxy, waitUntil } from '../../../test/helpers/index.js';
import { createDatabase } from '../../db/index.js';
import { startNotificationListener } from '../startNotificationListener.js';

describe('startNotificationListener', () => {
  it('replaces an unresponsive connection', async () => {
    const database = await createTestDatabase({ isMigrated: false });
    onTestFinished(database.drop);
    const proxy = await startDatabaseProxy(database.url);
    onTestFinished(proxy.close);
    const onConnect = vi.fn();
    const payloads = [];
    const stopListener = startNotificationListener({
      db: createDatabase(proxy.url),
      logger: { warn: vi.fn() },
      handlers: { greeting: (payload) => payloads.push(payload) },
      onConnect,
      probeIntervalMs: 300,
    });
    onTestFinished(stopListener);
    await waitUntil(() => onConnect.mock.calls.length > 0);
    onConnect.mockClear();

    proxy.dropTraffic();
    await proxy.restoreConnections();

    await waitUntil(() => onConnect.mock.calls.length > 0);
    await database.db.execute(sql`notify greeting, 'hello'`);
    expect(await waitUntil(() => payloads[0])).toBe('hello');
  });
});
