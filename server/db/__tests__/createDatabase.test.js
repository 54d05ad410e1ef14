import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import { createTestDatabase, startDatabaseProxy } from '../../../test/helpers/index.js';
import { closeDatabase, createDatabase, isDatabaseUnavailable } from '../index.js';

let database;
beforeAll(async () => {
  database = await createTestDatabase({ isMigrated: false });
});
afterAll(() => database.drop());

let proxy;
let db;
beforeEach(async () => {
  proxy = await startDatabaseProxy(database.url);
  const url = new URL(proxy.url);
  url.searchParams.set('query_timeout', 300);
  db = createDatabase(url.href);
});
afterEach(() => Promise.all([closeDatabase(db), proxy.close()]));

it('discards the connection on which BEGIN failed', async () => {
  (await db.$client.connect()).release();
  proxy.dropTraffic();

  await expect(db.transaction((tx) => tx.execute(sql`select 1`))).rejects.toSatisfy(
    isDatabaseUnavailable,
  );

  expect(db.$client.totalCount).toBe(0);
});

it('discards the connection that a timeout left inside a transaction', async () => {
  await expect(db.transaction((tx) => tx.execute(sql`select pg_sleep(60)`))).rejects.toSatisfy(
    isDatabaseUnavailable,
  );

  expect(db.$client.totalCount).toBe(0);
});

it('reuses the connection after an ordinary rollback', async () => {
  await expect(
    database.db.transaction((tx) => tx.execute(sql`select 1 / 0`)),
  ).rejects.not.toSatisfy(isDatabaseUnavailable);

  expect(database.db.$client.idleCount).toBe(1);
});
