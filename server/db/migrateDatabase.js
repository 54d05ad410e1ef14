import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

/** Applies the pending migrations. Processes that start together run one after the other. */
export async function migrateDatabase(db) {
  // A dedicated connection has no query timeout, and closing it releases the advisory lock.
  const { connectionString, connectionTimeoutMillis } = db.$client.options;
  const client = new pg.Client({ connectionString, connectionTimeoutMillis });
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('hopword_migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
