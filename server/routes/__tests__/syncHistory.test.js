import { and, eq, gt } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestLink,
  createTestTeam,
  createTestWorkspace,
  pullPage,
  startTestServer,
  subscribeToEvents,
  waitUntil,
} from '../../../test/helpers/index.js';
import { links, revisionTokens, workspaces } from '../../db/schema/index.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function setRevision(workspace, revision) {
  return server.db.update(workspaces).set({ revision }).where(eq(workspaces.id, workspace.id));
}

/** Leaves a workspace in which links were only created as a backup at `revision` would. */
async function restoreBackup(workspace, revision) {
  for (const table of [links, revisionTokens]) {
    await server.db
      .delete(table)
      .where(and(eq(table.workspaceId, workspace.id), gt(table.revision, revision)));
  }
  await setRevision(workspace, revision);
}

describe('a cursor after a restore from backup', () => {
  it.each([0, 1, 3])(
    'resets when its revision was lost and %i writes followed',
    async (writeCount) => {
      const { workspace, admin } = await createTestTeam(server);
      const expectedLinks = [await createTestLink(server, admin, workspace)];
      await createTestLink(server, admin, workspace);
      const { cursor } = await pullPage(server, admin, workspace);
      await restoreBackup(workspace, expectedLinks[0].revision);
      for (let index = 0; index < writeCount; index += 1) {
        expectedLinks.push(await createTestLink(server, admin, workspace));
      }

      const page = await pullPage(server, admin, workspace, cursor);

      expect(page).toMatchObject({
        reset: true,
        links: expectedLinks,
        tags: [],
        classifications: [],
        favoriteLinkIds: [],
      });
    },
  );

  it('continues when the backup includes its revision', async () => {
    const { workspace, admin } = await createTestTeam(server);
    await createTestLink(server, admin, workspace);
    const { cursor, revision } = await pullPage(server, admin, workspace);
    await createTestLink(server, admin, workspace);
    await restoreBackup(workspace, revision);

    expect(await pullPage(server, admin, workspace, cursor)).toMatchObject({
      reset: false,
      links: [],
    });
  });

  it('is pulled again by a socket that stayed open', async () => {
    const { workspace, admin } = await createTestTeam(server);
    await createTestLink(server, admin, workspace);
    const client = await subscribeToEvents(server, admin, workspace);

    await restoreBackup(workspace, 0);
    await createTestLink(server, admin, workspace);

    expect(await waitUntil(() => client.events[0])).toEqual({ type: 'sync.required' });
  });
});

describe('a cursor outside the history', () => {
  it('resets when it comes from another workspace', async () => {
    const { workspace, admin } = await createTestTeam(server);
    const otherWorkspace = await createTestWorkspace(server, admin);
    await createTestLink(server, admin, otherWorkspace);
    const link = await createTestLink(server, admin, workspace);
    const { cursor } = await pullPage(server, admin, otherWorkspace);

    expect(await pullPage(server, admin, workspace, cursor)).toMatchObject({
      reset: true,
      links: [link],
    });
  });

  it.each([
    [9_999, false],
    [10_000, true],
  ])('after %i further revisions has reset %s', async (revisionCount, expectedReset) => {
    const { workspace, admin } = await createTestTeam(server);
    await createTestLink(server, admin, workspace);
    const { cursor, revision } = await pullPage(server, admin, workspace);

    await setRevision(workspace, revision + revisionCount - 1);
    await createTestLink(server, admin, workspace);

    expect((await pullPage(server, admin, workspace, cursor)).reset).toBe(expectedReset);
  });
});
