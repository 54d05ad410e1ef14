import { foldText } from '@hopword/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useClient } from './ClientProvider.js';
import { RETRY_INTERVAL_MS } from './retryInterval.js';
import { useAccount, useSessionState, useWorkspace } from './stateHooks.js';
import { useRemoteList } from './useRemoteList.js';

/** `{ passwordsEnabled, ssoEnabled }`, once known. While offline, it keeps asking the server. */
export function useAuthOptions() {
  const { auth } = useClient();
  const serverUrl = useSessionState((state) => state.serverUrl);
  const isOffline = useSessionState((state) => state.isOffline);
  const { data } = useQuery({
    queryKey: ['authOptions', serverUrl],
    queryFn: auth.getAuthOptions,
    enabled: Boolean(serverUrl),
    refetchInterval: isOffline && RETRY_INTERVAL_MS,
  });
  return data;
}

const removeItem = (id) => (items) => items.filter((item) => item.id !== id);

/** The user's signed-in devices and extensions. */
export function useSessions() {
  const { api } = useAccount();
  const { items, mutateItems, ...status } = useRemoteList(['sessions'], async () => {
    const { sessions } = await api.listSessions();
    return sessions;
  });
  return {
    ...status,
    sessions: items,
    revokeSession: ({ id }) => mutateItems(removeItem(id), () => api.revokeSession(id)),
  };
}

/** The active workspace's members and invitations whose name or address contains `query`. */
export function useMemberships(query) {
  const account = useAccount();
  const { api } = account;
  const { toasts } = useClient();
  const workspace = useWorkspace();
  const { items, mutateItems, ...status } = useRemoteList(
    ['memberships', workspace.id],
    async () => {
      const { memberships } = await api.listMemberships(workspace.id);
      return memberships;
    },
  );

  const memberships = useMemo(() => {
    const term = foldText(query.trim());
    return items.filter(({ displayName, email }) =>
      foldText(`${displayName ?? ''} ${email}`).includes(term),
    );
  }, [items, query]);

  return {
    ...status,
    memberships,
    changeRole: ({ id }, role) =>
      mutateItems(
        (current) => current.map((item) => (item.id === id ? { ...item, role } : item)),
        () => api.updateMembership(id, { role }),
      ),
    removeMembership: ({ id }) =>
      mutateItems(removeItem(id), () =>
        id === workspace.membershipId ? account.endMembership(id) : api.deleteMembership(id),
      ),
    resendInvitation: ({ id, email }) =>
      toasts.runAction(async () => {
        await api.resendInvitation(id);
        status.refetch();
        toasts.showToast({ message: `Invitation sent to ${email}` });
      }),
  };
}
