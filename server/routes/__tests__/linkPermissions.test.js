import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestLink,
  createTestTeam,
  getTestLink,
  insertTestLinks,
  startTestServer,
} from '../../../test/helpers/index.js';
import { waitForBlockedQuery } from '../../../test/helpers/queries.js';
import { links, memberships, workspaces } from '../../db/schema/index.js';
import { lockWorkspace } from '../../services/access.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function editTitle(user, link) {
  const body = { title: 'Edited', updatedAt: link.updatedAt };
  return server.request('PATCH', `/links/${link.id}`, { as: user, body });
}

describe('link permissions', () => {
  it.each`
    role        | creator     | locked   | disabledSetting       | editStatus | deleteStatus
    ${'member'} | ${'member'} | ${false} | ${'membersCanCreate'} | ${200}     | ${204}
    ${'member'} | ${'member'} | ${false} | ${'membersCanEdit'}   | ${403}     | ${204}
    ${'member'} | ${'member'} | ${false} | ${'membersCanDelete'} | ${200}     | ${403}
    ${'member'} | ${'member'} | ${true}  | ${null}               | ${403}     | ${403}
    ${'member'} | ${'admin'}  | ${false} | ${null}               | ${403}     | ${403}
    ${'admin'}  | ${'member'} | ${true}  | ${'membersCanEdit'}   | ${200}     | ${204}
    ${'admin'}  | ${'member'} | ${true}  | ${'membersCanDelete'} | ${200}     | ${204}
  `(
    'answers $editStatus and $deleteStatus: $role, creator $creator, locked $locked, $disabledSetting off',
    async ({ role, creator, locked, disabledSetting, editStatus, deleteStatus }) => {
      const team = await createTestTeam(server, disabledSetting && { [disabledSetting]: false });
      const fields = { linkCount: 1, creatorId: team[creator].id, locked };
      const [{ id }] = await insertTestLinks(server, team.workspace, fields);

      const edit = await editTitle(team[role], await getTestLink(server, team[role], { id }));
      const deletion = await server.request('DELETE', `/links/${id}`, { as: team[role] });

      expect([edit.status, deletion.status]).toEqual([editStatus, deleteStatus]);
    },
  );

  it.each(['pinned', 'locked'])('lets only an admin set %s', async (field) => {
    const { workspace, admin, member } = await createTestTeam(server);
    const link = await createTestLink(server, member, workspace);
    const setField = (user) =>
      server.request('PATCH', `/links/${link.id}`, { as: user, body: { [field]: true } });

    expect((await setField(member)).status).toBe(403);
    expect((await setField(admin)).body[field]).toBe(true);
  });

  it('requires the permission to create for keepAlias', async () => {
    const { workspace, member } = await createTestTeam(server, { membersCanCreate: false });
    const [{ id }] = await insertTestLinks(server, workspace, {
      linkCount: 1,
      creatorId: member.id,
    });
    const { updatedAt } = await getTestLink(server, member, { id });

    const body = { keyword: 'renamed', keepAlias: true, updatedAt };
    const { status } = await server.request('PATCH', `/links/${id}`, { as: member, body });

    expect(status).toBe(403);
  });
});

describe("an edit that waits for the workspace's lock", () => {
  it.each([
    ['the link is locked', 403, links, ({ link }) => link.id, { locked: true }],
    [
      'editing is disabled',
      403,
      workspaces,
      ({ link }) => link.workspaceId,
      { membersCanEdit: false },
    ],
    [
      'the member is removed',
      404,
      memberships,
      ({ member }) => member.membershipId,
      { status: 'removed' },
    ],
  ])('is refused when %s meanwhile', async (_name, expectedStatus, table, getRowId, changes) => {
    const { workspace, member } = await createTestTeam(server);
    const link = await createTestLink(server, member, workspace);

    let pendingEdit;
    await server.db.transaction(async (tx) => {
      await lockWorkspace(tx, workspace.id);
      pendingEdit = editTitle(member, link);
      await waitForBlockedQuery(server);
      await tx
        .update(table)
        .set(changes)
        .where(eq(table.id, getRowId({ link, member })));
    });

    expect((await pendingEdit).status).toBe(expectedStatus);
  });
});
