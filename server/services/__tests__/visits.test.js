import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestDatabase,
  createTestTeam,
  insertTestLinks,
} from '../../../test/helpers/index.js';
import { recordQueries, waitForBlockedQuery } from '../../../test/helpers/queries.js';
import { links, users } from '../../db/schema/index.js';
import { restampCreatorLinks } from '../revisions.js';
import { createVisitRecorder } from '../visits.js';

let database;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

function buildVisit(user, link, fields) {
  return { id: randomUUID(), linkId: link.id, userId: user.id, source: 'browser', ...fields };
}

async function createTeamWithLinks(linkCount) {
  const team = await createTestTeam(database);
  const teamLinks = await insertTestLinks(database, team.workspace, {
    linkCount,
    creatorId: team.admin.id,
  });
  return { ...team, teamLinks, link: teamLinks[0] };
}

async function listUseCounts(workspace) {
  const rows = await database.db.select().from(links).where(eq(links.workspaceId, workspace.id));
  return rows.map(({ useCount }) => useCount);
}

describe('createVisitRecorder', () => {
  it('records concurrent visits with one statement', async () => {
    const { workspace, admin, member, link } = await createTeamWithLinks(1);
    const recordVisit = createVisitRecorder(database.db);
    const visits = [admin, member, member].map((user) => buildVisit(user, link));

    const queries = await recordQueries(() => Promise.all(visits.map(recordVisit)));

    expect(queries).toHaveLength(1);
    expect(await listUseCounts(workspace)).toEqual([3]);
  });

  it.each([
    ['fulfilled', { linkId: randomUUID() }],
    ['fulfilled', { userId: randomUUID() }],
    ['rejected', { source: 'unknown' }],
  ])('records the rest of a batch beside bad visit %#', async (expectedStatus, fields) => {
    const { workspace, member, link } = await createTeamWithLinks(1);
    const visits = [{}, fields, {}].map((visitFields) => buildVisit(member, link, visitFields));

    const results = await Promise.allSettled(visits.map(createVisitRecorder(database.db)));

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', expectedStatus, 'fulfilled']);
    expect(await listUseCounts(workspace)).toEqual([2]);
  });

  it('drops only the visit of an account that is deleted meanwhile', async () => {
    const { workspace, admin, member, link } = await createTeamWithLinks(1);
    const visits = [member, admin].map((user) => buildVisit(user, link));

    let pendingVisits;
    await database.db.transaction(async (tx) => {
      await tx.delete(users).where(eq(users.id, member.id));
      pendingVisits = Promise.all(visits.map(createVisitRecorder(database.db)));
      await waitForBlockedQuery(database);
    });
    await pendingVisits;

    expect(await listUseCounts(workspace)).toEqual([1]);
  });

  it('does not deadlock with other processes or with a bulk restamp', async () => {
    const roundCount = 10;
    const { workspace, admin, teamLinks } = await createTeamWithLinks(300);
    const visitLinks = (visitedLinks) =>
      Promise.all(
        visitedLinks.map((link) => buildVisit(admin, link)).map(createVisitRecorder(database.db)),
      );

    const queries = await recordQueries(async () => {
      for (let round = 0; round < roundCount; round += 1) {
        await Promise.all([
          database.db.transaction((tx) => restampCreatorLinks(tx, admin.id)),
          visitLinks(teamLinks),
          visitLinks(teamLinks.toReversed()),
        ]);
      }
    });

    // A batch that lost a deadlock would be retried visit by visit.
    expect(queries.filter((query) => query.includes('link_visits'))).toHaveLength(2 * roundCount);
    expect(new Set(await listUseCounts(workspace))).toEqual(new Set([2 * roundCount]));
  });
});

describe('the lock order that prevents deadlocks', () => {
  function recordVisits({ admin, teamLinks }) {
    const visits = teamLinks.map((link) => buildVisit(admin, link));
    return Promise.all(visits.map(createVisitRecorder(database.db)));
  }

  function restampAdminLinks({ admin }) {
    return database.db.transaction((tx) => restampCreatorLinks(tx, admin.id));
  }

  it.each([
    ['a batch of visits', recordVisits],
    ['a bulk restamp', restampAdminLinks],
  ])('is by link id for %s', async (_name, writeLinks) => {
    const team = await createTeamWithLinks(20);
    const upperIds = team.teamLinks
      .map(({ id }) => id)
      .sort()
      .slice(10);

    let pendingWrite;
    const unlockedLinks = await database.db.transaction(async (tx) => {
      await tx.select().from(links).where(eq(links.id, upperIds[0])).for('update');
      pendingWrite = writeLinks(team);
      await waitForBlockedQuery(database);
      return tx
        .select()
        .from(links)
        .where(eq(links.workspaceId, team.workspace.id))
        .for('update', { skipLocked: true });
    });
    await pendingWrite;

    expect(unlockedLinks.map(({ id }) => id).sort()).toEqual(upperIds);
  });
});
