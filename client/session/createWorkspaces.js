import { shallow } from 'zustand/vanilla/shallow';
import { createLibrary } from '../library/createLibrary.js';
import { createLiveSync } from '../library/createLiveSync.js';
import { getLibraryPrefix } from '../storageKeys.js';
import { createCoalescedTask } from '../utils/createCoalescedTask.js';

/** One user's workspaces and invitations in `store`, and the library of the active workspace. */
export function createWorkspaces({ store, api, visitQueue, context }) {
  const { cacheStorage, settings, toasts, createId, createSocket, isOffline } = context;
  const userId = store.getState().user.id;
  // Changes that are still being saved. They override whatever an older response says.
  const pendingChanges = new Set();
  let liveSync = null;
  let isSyncEnabled = false;
  let isClosed = false;

  function closeLibrary() {
    liveSync?.stop();
    liveSync = null;
    store.getState().library?.close();
  }

  function selectWorkspace(workspaceId) {
    if (isClosed || store.getState().library?.workspaceId === workspaceId) return;
    closeLibrary();
    const library = createLibrary({
      api,
      storage: cacheStorage,
      visitQueue,
      createId,
      userId,
      workspaceId,
      onWorkspaceReceived: mergeWorkspace,
      onMembershipLost: () => removeWorkspace(workspaceId),
    });
    liveSync = createLiveSync({ library, api, visitQueue, createSocket, isOffline });
    store.setState({ library });
    settings.updateSettings({ activeWorkspaceId: workspaceId });
    if (isSyncEnabled) liveSync.start();
  }

  function findWorkspace(workspaceId) {
    return store.getState().workspaces.find(({ id }) => id === workspaceId);
  }

  function applyPendingChanges(workspace) {
    return Object.assign(
      {},
      workspace,
      ...[...pendingChanges].filter(({ id }) => id === workspace.id),
    );
  }

  function mergeWorkspace(changes) {
    const current = findWorkspace(changes.id);
    const updated = applyPendingChanges({ ...current, ...changes });
    if (!current || shallow(current, updated)) return;
    store.setState(({ workspaces }) => ({
      workspaces: workspaces.map((workspace) => (workspace === current ? updated : workspace)),
    }));
  }

  function removeWorkspace(workspaceId) {
    const workspace = findWorkspace(workspaceId);
    if (isClosed || !workspace) return;
    const { workspaces, library } = store.getState();
    const isActive = library?.workspaceId === workspaceId;
    if (isActive) closeLibrary();
    store.setState({
      workspaces: workspaces.filter((other) => other !== workspace),
      library: isActive ? null : library,
    });
    cacheStorage.removeByPrefix(getLibraryPrefix(userId, workspaceId));
    toasts.showToast({ message: `You're no longer a member of ${workspace.name}`, tone: 'info' });
  }

  const refreshWorkspaces = createCoalescedTask(async () => {
    const { workspaces, invitations } = await api.listWorkspaces();
    for (const { id } of store.getState().workspaces) {
      if (!workspaces.some((workspace) => workspace.id === id)) removeWorkspace(id);
    }
    store.setState({ workspaces: workspaces.map(applyPendingChanges), invitations });
  });

  return {
    pendingChanges,
    selectWorkspace,
    findWorkspace,
    mergeWorkspace,
    refreshWorkspaces,
    refreshLibrary: async () => liveSync?.refresh(),
    async startSync() {
      isSyncEnabled = true;
      await liveSync?.start();
    },
    stopSync() {
      isSyncEnabled = false;
      liveSync?.stop();
    },
    close() {
      isClosed = true;
      closeLibrary();
    },
  };
}
