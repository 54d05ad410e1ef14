import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { rethrowUnexpectedError } from '@hopword/client';
import { useAccount, useClient, useLibrary } from '@hopword/client/react';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useOpenLink } from '../hooks/useOpenLink';

/** Carries out a parsed `app://` link in the active workspace. */
export function useDeepLinkNavigation(deepLink, onHandled) {
  const account = useAccount();
  const library = useLibrary();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { toasts } = useClient();
  const { dismissAll } = useBottomSheetModal();

  async function openLinkById(linkId) {
    const { linksById } = library.store.getState();
    await library.cacheLoaded;
    if (!linksById.has(linkId)) await library.pull().catch(rethrowUnexpectedError);
    if (linksById.has(linkId)) openLink(linksById.get(linkId).keyword, 'widget');
    else toasts.showToast({ message: "That go link isn't in this workspace", tone: 'error' });
  }

  async function showInvitations() {
    await account.refreshProfile().catch(rethrowUnexpectedError);
    if (account.store.getState().invitations.length > 0) navigation.navigate('WorkspacePicker');
  }

  const handleDeepLink = useEffectEvent(({ type, ...parameters }) => {
    const pushScreen = (name, params) => navigation.dispatch(StackActions.push(name, params));
    const handlers = {
      search: () => pushScreen('Search', parameters),
      filter: () =>
        navigation.navigate('Tabs', { screen: 'Dashboard', params: parameters }, { pop: true }),
      open: () => openLinkById(parameters.linkId),
      create: () => pushScreen('LinkForm', { initialValues: parameters }),
      connect: showInvitations,
    };
    onHandled();
    dismissAll();
    handlers[type]();
  });

  useEffect(() => {
    if (deepLink) handleDeepLink(deepLink);
  }, [deepLink]);
}
