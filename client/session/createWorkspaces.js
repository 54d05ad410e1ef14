import { createLibrary } from '../library/createLibrary.js';
import { createLiveSync } from '../library/createLiveSync.js';
import { getLibraryPrefix } from '../storageKeys.js';
import { createCoalescedTask } from '../utils/createCoalescedTask.js';
import { createWorkspaceList } from './createWorkspaceList.js';

/** One user's workspaces and invitations in `store`, and the library of the active workspace. */
export function createWorkspaces({ store, api, visitQueue, context }) {
  const { cacheStorage, settings, toasts, createId, createSocket, isOffline } = context;
  const userId = store.getState().user.id;
  const list = createWorkspaceList(store);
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
      onWorkspaceReceived: list.replaceWorkspace,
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

  function removeWorkspace(workspaceId) {
    const workspace = findWorkspace(workspaceId);
    if (isClosed || !workspace) return;
    const { library } = store.getState();
    const isActive = library?.workspaceId === workspaceId;
    if (isActive) closeLibrary();
    const otherWorkspaces = list.getConfirmed().filter(({ id }) => id !== workspaceId);
    list.setConfirmed(otherWorkspaces, { library: isActive ? null : library });
    cacheStorage.removeByPrefix(getLibraryPrefix(userId, workspaceId));
    toasts.showToast({ message: `You're no longer a member of ${workspace.name}`, tone: 'info' });
  }

  /** Repeats the request when a workspace changed during it, since the response may be older. */
  async function fetchWorkspaces() {
    const previousWorkspaces = list.getConfirmed();
    const response = await api.listWorkspaces();
    return list.getConfirmed() === previousWorkspaces ? response : fetchWorkspaces();
  }

  const refreshWorkspaces = createCoalescedTask(async () => {
    const { workspaces, invitations } = await fetchWorkspaces();
    for (const { id } of store.getState().workspaces) {
      if (!workspaces.some((workspace) => workspace.id === id)) removeWorkspace(id);
    }
    list.setConfirmed(workspaces, { invitations });
  });

  return {
    selectWorkspace,
    findWorkspace,
    replaceWorkspace: list.replaceWorkspace,
    addPendingChanges: list.addPendingChanges,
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
