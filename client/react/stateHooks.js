import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createLibraryStore } from '../library/createLibraryState.js';
import { createAccountStore } from '../session/createAccount.js';
import { useClient } from './ClientProvider.js';

// Hooks cannot be conditional, so these are read while there is no account or library.
const EMPTY_ACCOUNT_STORE = createAccountStore();
const EMPTY_LIBRARY_STORE = createLibraryStore();

export function useSessionState(selector) {
  return useStore(useClient().sessionStore, selector);
}

export function useSettings(selector) {
  return useStore(useClient().settings.store, selector);
}

export function useToasts() {
  return useStore(useClient().toasts.store, (state) => state.toasts);
}

export function useIsOffline() {
  return useSessionState((state) => state.isOffline);
}

export function useAccount() {
  return useSessionState((state) => state.account);
}

export function useAccountState(selector) {
  return useStore(useAccount()?.store ?? EMPTY_ACCOUNT_STORE, selector);
}

export function useLibrary() {
  return useAccountState((state) => state.library);
}

export function useLibraryState(selector) {
  return useStore(useLibrary()?.store ?? EMPTY_LIBRARY_STORE, selector);
}

export function useWorkspace() {
  return useAccountState(({ workspaces, library }) =>
    workspaces.find(({ id }) => id === library?.workspaceId),
  );
}

/** The `{ workspace, membership }` that core's permission rules take. */
export function useAccess() {
  const workspace = useWorkspace();
  const userId = useAccountState((state) => state.user?.id);
  return useMemo(
    () => ({ workspace, membership: { userId, role: workspace?.role } }),
    [workspace, userId],
  );
}
