import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestTeam,
  createTestUser,
  pullPage,
  requestExport,
  requestSuccessfully,
  sendImport,
  startTestServer,
} from '../../../test/helpers/index.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Returns the first page of the library after the import. */
async function importOwnedLink(team, owner) {
  await sendImport(server, team, `keyword,url,owner\nwiki,docs.example.test,${owner.email}`);
  return pullPage(server, team.admin, team.workspace);
}

async function joinWorkspace(user, workspace) {
  const { membershipId } = await addTestMember(server, workspace, { user, status: 'pending' });
  await requestSuccessfully(server, 'POST', `/memberships/${membershipId}/accept`, { as: user });
}

describe('the owner of an imported link', () => {
  it('becomes its creator when already a member', async () => {
    const team = await createTestTeam(server);

    const { links } = await importOwnedLink(team, team.member);

    expect(links).toMatchObject([{ creatorId: team.member.id }]);
  });

  it('is replaced by the importer while not a member', async () => {
    const team = await createTestTeam(server);

    const { links } = await importOwnedLink(team, await createTestUser(server));

    expect(links).toMatchObject([{ creatorId: team.admin.id }]);
  });

  it('becomes its creator on joining, which other devices pull', async () => {
    const team = await createTestTeam(server);
    const owner = await createTestUser(server, { displayName: 'Kim' });
    const { cursor } = await importOwnedLink(team, owner);

    await joinWorkspace(owner, team.workspace);

    const { links } = await pullPage(server, team.admin, team.workspace, cursor);
    expect(links).toMatchObject([{ creatorId: owner.id, creatorName: 'Kim' }]);
  });

  it('does not become its creator by joining another workspace', async () => {
    const team = await createTestTeam(server);
    const owner = await createTestUser(server);
    const { links: expectedLinks } = await importOwnedLink(team, owner);

    await joinWorkspace(owner, (await createTestTeam(server)).workspace);

    expect((await pullPage(server, team.admin, team.workspace)).links).toEqual(expectedLinks);
  });

  it('is exported before joining', async () => {
    const team = await createTestTeam(server);
    await importOwnedLink(team, { email: 'kim@example.test' });

    const { body } = await requestExport(server, team, 'json');

    expect(body.links).toMatchObject([{ owner: 'kim@example.test' }]);
  });
});
