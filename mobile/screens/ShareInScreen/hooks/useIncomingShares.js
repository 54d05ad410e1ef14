import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useAccess, useIsOffline, useLibrary, useSessionState } from '@hopword/client/react';
import { canCreateLink, getUrlError, parseSharedText, suggestKeywordForPage } from '@hopword/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { useDrafts } from './useDrafts';

/** Opens a form for what was shared on Android, and for each draft of the iOS share extension. */
export function useIncomingShares() {
  const navigation = useNavigation();
  const library = useLibrary();
  const canCreate = canCreateLink(useAccess());
  const isSignedIn = useSessionState((state) => state.status === 'signedIn');
  const isOffline = useIsOffline();
  const { shareInbox } = useServices();
  const { dismissAll } = useBottomSheetModal();

  function pushForm(screenName, initialValues) {
    dismissAll();
    navigation.dispatch(StackActions.push(screenName, { initialValues }));
  }

  const openShare = useEffectEvent((share) => {
    const page = parseSharedText(share);
    if (!page) {
      pushForm('ShareIn', null);
      return;
    }
    const suggestion = suggestKeywordForPage(page);
    const keyword = library.findLinkByKeyword(suggestion) ? '' : suggestion;
    // Create explains a missing permission, and has a field in which to correct the URL.
    const isCompact = canCreate && !getUrlError(page.url);
    pushForm(isCompact ? 'ShareIn' : 'LinkForm', { ...page, keyword });
  });

  useEffect(() => {
    return isSignedIn ? shareInbox?.subscribe((share) => openShare(share)) : undefined;
  }, [isSignedIn, shareInbox]);

  // A form that cannot be saved could be left only by discarding the draft.
  useDrafts({
    isEnabled: isSignedIn && canCreate && !isOffline,
    onOpen: (initialValues) => pushForm('LinkForm', initialValues),
  });
}
