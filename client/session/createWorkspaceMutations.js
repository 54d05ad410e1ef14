import pLimit from 'p-limit';
import { createOrUpdate } from '../utils/createOrUpdate.js';

export function createWorkspaceMutations({ api, workspaces }) {
  const { addPendingChanges, refreshWorkspaces, replaceWorkspace, selectWorkspace } = workspaces;
  const runInOrder = pLimit(1);

  async function joinWorkspace(workspaceId) {
    await refreshWorkspaces();
    selectWorkspace(workspaceId);
  }

  return {
    /** `input.id` must stay the same across retries. */
    async createWorkspace(input) {
      const workspace = await createOrUpdate(input, {
        createItem: api.createWorkspace,
        updateItem: api.updateWorkspace,
      });
      await joinWorkspace(workspace.id);
    },

    async acceptInvitation(membershipId) {
      const membership = await api.acceptInvitation(membershipId);
      await joinWorkspace(membership.workspaceId);
    },

    /** Declines an invitation or leaves a workspace. */
    async endMembership(membershipId) {
      await api.deleteMembership(membershipId);
      await refreshWorkspaces();
    },

    async updateWorkspace(id, changes) {
      const removePendingChanges = addPendingChanges({ ...changes, id });
      try {
        replaceWorkspace(await runInOrder(() => api.updateWorkspace(id, changes)));
      } finally {
        removePendingChanges();
      }
    },
  };
}
