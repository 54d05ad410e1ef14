import { shallow } from 'zustand/vanilla/shallow';

/** Keeps `workspaces` in `store` equal to the server's values with the pending changes applied. */
export function createWorkspaceList(store) {
  const pendingChanges = new Set();
  let confirmedWorkspaces = store.getState().workspaces;

  function applyPendingChanges(workspace) {
    const changes = [...pendingChanges].filter(({ id }) => id === workspace.id);
    return changes.length === 0 ? workspace : Object.assign({}, workspace, ...changes);
  }

  /** `otherState` is set in the same store update. */
  function publishWorkspaces(otherState) {
    store.setState({ workspaces: confirmedWorkspaces.map(applyPendingChanges), ...otherState });
  }

  function setConfirmed(workspaces, otherState) {
    confirmedWorkspaces = workspaces;
    publishWorkspaces(otherState);
  }

  return {
    getConfirmed: () => confirmedWorkspaces,
    setConfirmed,

    /** Ignores a workspace that is not listed. */
    replaceWorkspace(workspace) {
      const previous = confirmedWorkspaces.find(({ id }) => id === workspace.id);
      if (!previous || shallow(previous, workspace)) return;
      setConfirmed(confirmedWorkspaces.map((other) => (other === previous ? workspace : other)));
    },

    /** `changes` include the workspace's `id`. Returns the function that removes them. */
    addPendingChanges(changes) {
      pendingChanges.add(changes);
      publishWorkspaces();
      return () => {
        pendingChanges.delete(changes);
        publishWorkspaces();
      };
    },
  };
}
