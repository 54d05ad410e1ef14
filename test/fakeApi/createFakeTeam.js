import { createFakeApi } from './createFakeApi.js';

/**
 * A fake API with the workspace "Ops", its `admin` and a `member`. Each entry of `links` holds a
 * link's fields, and optionally `creator: 'member'`. The stored links are returned by keyword.
 */
export async function createFakeTeam({ links: linkInputs = [], permissions } = {}) {
  const server = createFakeApi();
  const admin = server.addUser({ email: 'admin@example.test', displayName: 'Ada Admin' });
  const workspace = await server.addWorkspace(admin);
  const member = await server.addMember(admin, workspace, {
    email: 'member@example.test',
    displayName: 'Max Member',
  });
  const users = { admin, member };

  const links = {};
  for (const { creator = 'admin', ...fields } of linkInputs) {
    links[fields.keyword] = await server.addLink(users[creator], workspace, fields);
  }
  if (permissions) await server.sendAs(admin, 'PATCH', `/workspaces/${workspace.id}`, permissions);
  return { server, workspace, admin, member, links };
}
