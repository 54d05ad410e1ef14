import { readdirSync, readFileSync } from 'node:fs';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { expect, it } from 'vitest';
import config from '../../drizzle.config.js';
import * as schema from '../schema/index.js';

const SNAPSHOT_DIRECTORY = new URL('../migrations/meta/', import.meta.url);

it('has a migration for every schema change', async () => {
  const snapshotNames = readdirSync(SNAPSHOT_DIRECTORY).filter((name) =>
    name.endsWith('_snapshot.json'),
  );
  const lastSnapshot = JSON.parse(
    readFileSync(new URL(snapshotNames.sort().at(-1), SNAPSHOT_DIRECTORY)),
  );
  const currentSnapshot = generateDrizzleJson(schema, lastSnapshot.id, undefined, config.casing);

  const missingStatements = await generateMigration(lastSnapshot, currentSnapshot);

  expect(missingStatements, 'Run `npm run db:generate`').toEqual([]);
});
