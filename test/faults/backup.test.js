import { execFileSync } from 'node:child_process';
import { is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import * as schema from '../../server/db/schema/index.js';
import {
  createTestDatabase,
  createTestLink,
  createTestTeam,
  startServerProcess,
  startTestServer,
} from '../helpers/index.js';

let team;
let originalRows;
let restoredRows;
let restoredDatabase;
let restoredServer;

async function readAllRows({ db }) {
  const rowsByTable = {};
  for (const [name, table] of Object.entries(schema)) {
    if (is(table, PgTable)) rowsByTable[name] = new Set(await db.select().from(table));
  }
  return rowsByTable;
}

async function createDump() {
  const server = await startTestServer();
  try {
    team = await createTestTeam(server);
    const fields = {
      keyword: 'wiki',
      title: 'Wiki 日本 🐇',
      description: 'One\n\\two',
      newTagNames: ['Docs'],
    };
    const link = await createTestLink(server, team.admin, team.workspace, fields);
    await server.request('PUT', `/links/${link.id}/favorite`, { as: team.member });
    await server.request('GET', '/go/wiki', { as: team.member });
    originalRows = await readAllRows(server);
    return execFileSync('pg_dump', ['--format=custom', `--dbname=${server.databaseUrl}`]);
  } finally {
    await server.close();
  }
}

beforeAll(async () => {
  const dump = await createDump();
  restoredDatabase = await createTestDatabase({ isMigrated: false });
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', `--dbname=${restoredDatabase.url}`],
    { input: dump },
  );
  restoredRows = await readAllRows(restoredDatabase);
  restoredServer = await startServerProcess({ databaseUrl: restoredDatabase.url });
});

afterAll(async () => {
  await restoredServer?.stop();
  await restoredDatabase?.drop();
});

it('restores every row of every table', () => {
  expect(restoredRows).toEqual(originalRows);
});

it('serves the restored links to the restored sessions', async () => {
  const { headers } = await restoredServer.request('GET', '/go/wiki', { as: team.member });

  expect(headers.get('Location')).toBe('https://docs.example.test');
});

it('accepts writes after the restore', async () => {
  const link = await createTestLink(restoredServer, team.admin, team.workspace, {
    keyword: 'jira',
  });

  expect(link.keyword).toBe('jira');
});
