export function createWorkspaceMutations({ api, workspaces }) {
  const { findWorkspace, mergeWorkspace, refreshWorkspaces, selectWorkspace } = workspaces;

  async function joinWorkspace(workspaceId) {
    await refreshWorkspaces();
    selectWorkspace(workspaceId);
  }

  return {
    /** `input.id` must stay the same across retries. */
    async createWorkspace(input) {
      const workspace = await api.createWorkspace(input);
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
      const pickChangedFields = (workspace) =>
        Object.fromEntries(['id', ...Object.keys(changes)].map((key) => [key, workspace[key]]));
      const optimisticValues = { id, ...changes };
      let finalValues = pickChangedFields(findWorkspace(id));
      workspaces.pendingChanges.add(optimisticValues);
      mergeWorkspace(optimisticValues);
      try {
        finalValues = pickChangedFields(await api.updateWorkspace(id, changes));
      } finally {
        workspaces.pendingChanges.delete(optimisticValues);
        mergeWorkspace(finalValues);
      }
    },
  };
}
