import { lt } from 'drizzle-orm';
import { emailCodes, rateLimits, sessions, ssoGrants, ssoRequests } from '../db/schema/index.js';
import { NOW } from '../db/time.js';
import { endSessions } from './sessions.js';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

async function deleteExpiredRows(db) {
  await endSessions(db, lt(sessions.expiresAt, NOW));
  for (const table of [emailCodes, ssoRequests, ssoGrants]) {
    await db.delete(table).where(lt(table.expiresAt, NOW));
  }
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}

/** Deletes expired rows at `start()` and then hourly. Several processes may run it at once. */
export function createCleanupJob({ db, logger }) {
  let timer;
  let currentRun;

  function runCleanup() {
    currentRun = deleteExpiredRows(db).catch((error) => {
      logger.warn({ error }, 'Deleting expired rows failed');
    });
  }

  return {
    start() {
      runCleanup();
      timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS);
    },

    async stop() {
      clearInterval(timer);
      await currentRun;
    },
  };
}
