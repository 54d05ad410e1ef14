import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';
import { createTestDatabase, findFreePort, startServerProcess } from '../helpers/index.js';

let database;
beforeEach(async () => {
  database = await createTestDatabase({ isMigrated: false });
});
afterEach(() => database.drop());

async function startServer(env) {
  const server = await startServerProcess({ databaseUrl: database.url, env });
  onTestFinished(() => server.stop());
  return server;
}

it('applies each migration once when two processes start on an empty database', async () => {
  const servers = await Promise.all([startServer(), startServer()]);

  const responses = await Promise.all(servers.map((server) => server.request('GET', '/health')));
  const { rows: repeatedMigrations } = await database.db.execute(
    sql`select hash from drizzle.__drizzle_migrations group by hash having count(*) > 1`,
  );
  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  expect(repeatedMigrations).toEqual([]);
});

it('starts while the identity provider is down', async () => {
  const server = await startServer({
    OIDC_ISSUER: `https://127.0.0.1:${await findFreePort()}`,
    OIDC_CLIENT_ID: 'hopword',
    OIDC_CLIENT_SECRET: 'secret',
  });

  expect((await server.request('GET', '/auth/options')).body.ssoEnabled).toBe(true);
});

it('exits with one line that names a missing setting', async () => {
  await expect(startServer({ SIGNUP_DOMAINS: '' })).rejects.toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^SIGNUP_DOMAINS is required.*\n$/),
  });
});

it('exits with one line, without the password, when the database is unreachable', async () => {
  const port = await findFreePort();

  await expect(
    startServer({ DATABASE_URL: `postgres://hopword:secret@127.0.0.1:${port}/hopword` }),
  ).rejects.toMatchObject({
    exitCode: 1,
    stderr: `Cannot migrate the database at DATABASE_URL: connect ECONNREFUSED 127.0.0.1:${port}\n`,
  });
});

it('exits with one line when the port is in use', async () => {
  const { port } = new URL((await startServer()).url);

  await expect(startServer({ PORT: port })).rejects.toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Cannot listen on HOST .* PORT .*EADDRINUSE.*\n$/),
  });
});
