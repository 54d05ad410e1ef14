import { sql } from 'drizzle-orm';
import pg from 'pg';
import { vi } from 'vitest';
import { waitUntil } from './waitUntil.js';

/** Returns the SQL of each query that this process sends while `action` runs. */
export async function recordQueries(action) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await action();
    // Only the notification listener passes a string, and its probes come at any time.
    return querySpy.mock.calls.map(([query]) => query.text).filter(Boolean);
  } finally {
    querySpy.mockRestore();
  }
}

/** Resolves once a query in this database waits for a lock. */
export function waitForBlockedQuery({ db }) {
  return waitUntil(async () => {
    const { rowCount } = await db.execute(sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    `);
    return rowCount > 0;
  });
}
