import { randomBytes } from 'node:crypto';
import {
  dropDatabase,
  ensureDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/database.js';
import { closeDatabase, createDatabase, migrateDatabase } from '../../server/db/index.js';

/** Creates a throwaway database beside the development one. Returns `{ url, db, drop }`. */
export async function createTestDatabase({ poolSize = 4, isMigrated = true } = {}) {
  const url = replaceDatabaseName(
    getDatabaseUrl(),
    `hopword_test_${randomBytes(6).toString('hex')}`,
  );
  await ensureDatabase(url);
  const db = createDatabase(url, { poolSize });

  async function drop() {
    await closeDatabase(db);
    await dropDatabase(url);
  }

  try {
    if (isMigrated) await migrateDatabase(db);
  } catch (error) {
    await drop();
    throw error;
  }
  return { url, db, drop };
}
