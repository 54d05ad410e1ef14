import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestLink,
  createTestTeam,
  createTestTeamWithLink,
  createTestUser,
  createTestWorkspace,
  deleteTestLink,
  getTestLink,
  insertTestLinks,
  requestSuccessfully,
  startTestServer,
} from '../../../test/helpers/index.js';
import { links, linkVisits } from '../../db/schema/index.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function postVisit(user, link, fields) {
  const body = { id: randomUUID(), visitedAt: new Date(), source: 'app', ...fields };
  return server.request('POST', `/links/${link.id}/visits`, { as: user, body });
}

async function listRecentVisits(user, workspace) {
  const path = `/workspaces/${workspace.id}/recent-visits`;
  return (await requestSuccessfully(server, 'GET', path, { as: user })).recentVisits;
}

function listUseCounts(user, workspace, since = '') {
  const path = `/workspaces/${workspace.id}/use-counts?since=${since}`;
  return requestSuccessfully(server, 'GET', path, { as: user });
}

describe('POST /links/:id/visits', () => {
  it('stores the visit with its original time', async () => {
    const { member, link } = await createTestTeamWithLink(server);
    const visit = { id: randomUUID(), visitedAt: '2024-05-01T23:00:00+23:00', source: 'widget' };

    const { status } = await postVisit(member, link, visit);

    expect(status).toBe(204);
    expect(await server.db.select().from(linkVisits).where(eq(linkVisits.linkId, link.id))).toEqual(
      [
        {
          ...visit,
          linkId: link.id,
          userId: member.id,
          visitedAt: new Date('2024-05-01T00:00:00Z'),
        },
      ],
    );
  });

  it('counts a repeated id once, and changes nothing else of the link', async () => {
    const { member, link } = await createTestTeamWithLink(server);
    const id = randomUUID();

    await Promise.all([1, 2, 3].map(() => postVisit(member, link, { id })));
    const { status } = await postVisit(member, link, { id });

    expect(status).toBe(204);
    expect(await getTestLink(server, member, link)).toEqual({ ...link, useCount: 1 });
  });

  it('clamps a future time to the present', async () => {
    const { workspace, member, link } = await createTestTeamWithLink(server);

    await postVisit(member, link, { visitedAt: '2999-01-01T00:00:00Z' });

    const laterLink = await createTestLink(server, member, workspace);
    const [{ lastVisitedAt }] = await listRecentVisits(member, workspace);
    const times = [link.createdAt, lastVisitedAt, laterLink.createdAt];
    expect(times).toEqual(times.toSorted());
  });

  it('counts a visit to a deleted link', async () => {
    const { admin, member, link } = await createTestTeamWithLink(server);
    await deleteTestLink(server, admin, link);

    await postVisit(member, link);

    const { body } = await server.request('POST', `/links/${link.id}/restore`, { as: admin });
    expect(body.useCount).toBe(1);
  });

  it('returns 404 to a non-member', async () => {
    const { link } = await createTestTeamWithLink(server);

    expect((await postVisit(await createTestUser(server), link)).status).toBe(404);
  });
});

describe('GET /workspaces/:id/recent-visits', () => {
  it('keeps the newest time when an older visit arrives later', async () => {
    const { workspace, member, link } = await createTestTeamWithLink(server);

    await postVisit(member, link, { visitedAt: '2024-05-02T00:00:00.000Z' });
    await postVisit(member, link, { visitedAt: '2024-05-01T00:00:00.000Z' });

    expect(await listRecentVisits(member, workspace)).toEqual([
      { linkId: link.id, lastVisitedAt: '2024-05-02T00:00:00.000Z', visitCount: 2 },
    ]);
  });

  it("lists only the caller's visits in that workspace", async () => {
    const { workspace, admin, member, link } = await createTestTeamWithLink(server);
    const otherWorkspace = await createTestWorkspace(server, member);

    await postVisit(admin, link);
    await postVisit(member, await createTestLink(server, member, otherWorkspace));

    expect(await listRecentVisits(member, workspace)).toEqual([]);
  });

  it('lists the 50 newest links that are not deleted', async () => {
    const { workspace, admin } = await createTestTeam(server);
    const visitedLinks = await insertTestLinks(server, workspace, { linkCount: 52 });
    await Promise.all(
      visitedLinks.map((link, index) =>
        postVisit(admin, link, { visitedAt: new Date(2024, 0, -index) }),
      ),
    );
    await deleteTestLink(server, admin, visitedLinks[0]);

    const recentVisits = await listRecentVisits(admin, workspace);

    expect(recentVisits.map(({ linkId }) => linkId)).toEqual(
      visitedLinks.slice(1, 51).map(({ id }) => id),
    );
  });
});

describe('GET /workspaces/:id/use-counts', () => {
  async function createOldCounts() {
    const team = await createTestTeamWithLink(server);
    const countedLinks = await insertTestLinks(server, team.workspace, {
      linkCount: 2,
      useCount: 7,
    });
    await server.db
      .update(links)
      .set({ countedAt: new Date(0) })
      .where(eq(links.workspaceId, team.workspace.id));
    return { ...team, countedLinks };
  }

  it('returns every count above zero without since', async () => {
    const { workspace, member, countedLinks } = await createOldCounts();

    const { useCounts } = await listUseCounts(member, workspace);

    expect(useCounts).toEqual({ [countedLinks[0].id]: 7, [countedLinks[1].id]: 7 });
  });

  it('returns only the counts that changed after since', async () => {
    const { workspace, admin, member, countedLinks } = await createOldCounts();
    const { cursor } = await listUseCounts(member, workspace);
    await postVisit(admin, countedLinks[0]);

    const { useCounts } = await listUseCounts(member, workspace, cursor);

    expect(useCounts).toEqual({ [countedLinks[0].id]: 8 });
  });
});
