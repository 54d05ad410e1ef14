import { createStore } from 'zustand/vanilla';
import { createVisitQueue } from '../createVisitQueue.js';
import { rethrowUnexpectedError } from '../errors.js';
import { PROFILE_KEY } from '../storageKeys.js';
import { createWorkspaceMutations } from './createWorkspaceMutations.js';
import { createWorkspaces } from './createWorkspaces.js';

export function createAccountStore({ user = null, workspaces = [], invitations = [] } = {}) {
  return createStore(() => ({ user, workspaces, invitations, library: null }));
}

/**
 * Everything that belongs to one signed-in user. Each account has its own API instance and store,
 * so work that outlives `close()` can neither use nor alter the next user's.
 */
export function createAccount({ api, profile, context, onUserChanged }) {
  const store = createAccountStore(profile);
  const visitQueue = createVisitQueue({ api, storage: context.storage, userId: profile.user.id });
  const workspaces = createWorkspaces({ store, api, visitQueue, context });

  function saveProfile() {
    const { library, ...currentProfile } = store.getState();
    context.storage.write({ [PROFILE_KEY]: { ...profile, ...currentProfile } });
  }
  const unsubscribe = store.subscribe(saveProfile);
  saveProfile();

  const { activeWorkspaceId } = context.settings.store.getState();
  const onlyWorkspace = profile.workspaces.length === 1 ? profile.workspaces[0] : undefined;
  const initialWorkspace = workspaces.findWorkspace(activeWorkspaceId) ?? onlyWorkspace;
  if (initialWorkspace) workspaces.selectWorkspace(initialWorkspace.id);

  async function refreshProfile() {
    const previousUser = store.getState().user;
    const [user] = await Promise.all([api.getProfile(), workspaces.refreshWorkspaces()]);
    // Another browser tab can replace the session cookie.
    if (user.id !== previousUser.id) await onUserChanged(user);
    // A profile that was saved during the request is newer than the response.
    else if (store.getState().user === previousUser) store.setState({ user });
  }

  return {
    api,
    store,
    refreshProfile,
    flushVisits: visitQueue.flushVisits,
    selectWorkspace: workspaces.selectWorkspace,
    refreshLibrary: workspaces.refreshLibrary,
    stopSync: workspaces.stopSync,
    ...createWorkspaceMutations({ api, workspaces }),

    async startSync() {
      await Promise.all([workspaces.startSync(), refreshProfile().catch(rethrowUnexpectedError)]);
    },

    async updateProfile(changes) {
      store.setState({ user: await api.updateProfile(changes) });
    },

    close() {
      unsubscribe();
      visitQueue.close();
      workspaces.close();
    },
  };
}
