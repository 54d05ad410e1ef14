import { useAccess, useClient, useLinkActions, useSessionState } from '@hopword/client/react';
import { getLinkPermissions, getShareUrl } from '@hopword/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';

/** Returns `getLinkMenu(link, isFavorite)`, which lists the actions that the user may take. */
export function useLinkMenu() {
  const access = useAccess();
  const actions = useLinkActions();
  const navigation = useNavigation();
  const serverUrl = useSessionState((state) => state.serverUrl);
  const { toasts } = useClient();
  const { clipboard, sharing } = useServices();

  return useCallback(
    (link, isFavorite) => {
      const { canEdit, canDelete, canPin, canLock } = getLinkPermissions({ ...access, link });
      const goLink = `go/${link.keyword}`;
      const pushScreen = (name) =>
        navigation.dispatch(StackActions.push(name, { linkId: link.id }));

      function shareLink() {
        const url = getShareUrl({
          serverUrl,
          workspaceSlug: access.workspace.slug,
          goPath: link.keyword,
        });
        sharing
          .shareText({ subject: link.title, message: `${goLink} ${url}` })
          .catch(() => toasts.showToast({ message: "Couldn't open sharing", tone: 'error' }));
      }

      async function copyLink() {
        await clipboard.copyText(goLink);
        toasts.showToast({ message: `Copied ${goLink}` });
      }

      return [
        { name: 'share', label: 'Share', icon: 'share-variant-outline', onPress: shareLink },
        { name: 'copy', label: `Copy ${goLink}`, icon: 'content-copy', onPress: copyLink },
        {
          name: 'favorite',
          label: isFavorite ? 'Unfavorite' : 'Favorite',
          icon: isFavorite ? 'star-off-outline' : 'star-outline',
          requiresConnection: true,
          onPress: () => actions.toggleFavorite(link),
        },
        canPin && {
          name: 'pin',
          label: link.pinned ? 'Unpin' : 'Pin',
          icon: link.pinned ? 'pin-off-outline' : 'pin-outline',
          requiresConnection: true,
          onPress: () => actions.togglePinned(link),
        },
        canLock && {
          name: 'lock',
          label: link.locked ? 'Unlock' : 'Lock',
          icon: link.locked ? 'lock-open-variant-outline' : 'lock-outline',
          requiresConnection: true,
          onPress: () => actions.toggleLocked(link),
        },
        canEdit && {
          name: 'edit',
          label: 'Edit',
          icon: 'pencil-outline',
          requiresConnection: true,
          onPress: () => pushScreen('LinkForm'),
        },
        {
          name: 'details',
          label: 'View details',
          icon: 'information-outline',
          onPress: () => pushScreen('LinkDetails'),
        },
        canDelete && {
          name: 'delete',
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          requiresConnection: true,
          onPress: () => actions.deleteLink(link),
        },
      ].filter(Boolean);
    },
    [access, actions, clipboard, navigation, serverUrl, sharing, toasts],
  );
}
