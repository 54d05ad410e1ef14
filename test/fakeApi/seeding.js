import { insertUser } from './authRoutes.js';
import { findById } from './createDatabase.js';

export const TEST_PASSWORD = 'correct horse battery';

/** Shortcuts that fill the fake through its own routes. */
export function createSeeding({ database, sendAs }) {
  function addUser({ email, displayName = 'Test User', password = TEST_PASSWORD }) {
    return insertUser(database, { email, displayName, password });
  }

  async function inviteUser(admin, workspace, { email, role = 'member' }) {
    const url = `/workspaces/${workspace.id}/invitations`;
    const { memberships } = await sendAs(admin, 'POST', url, { emails: [email], role });
    return memberships[0];
  }

  return {
    addUser,
    inviteUser,
    addWorkspace: (owner, name = 'Ops') => sendAs(owner, 'POST', '/workspaces', { name }),

    async addMember(admin, workspace, { role, ...userFields }) {
      const user = addUser(userFields);
      const { id } = await inviteUser(admin, workspace, { email: user.email, role });
      await sendAs(user, 'POST', `/memberships/${id}/accept`);
      return { ...user, membershipId: id };
    },

    async addLink(creator, workspace, { pinned = false, locked = false, useCount = 0, ...fields }) {
      const body = {
        workspaceId: workspace.id,
        url: `https://docs.example.test/${fields.keyword}`,
        ...fields,
      };
      const { id } = await sendAs(creator, 'POST', '/links', body);
      const link = Object.assign(findById(database.tables.links, id), { pinned, locked, useCount });
      return database.serializeLink(link);
    },
  };
}
