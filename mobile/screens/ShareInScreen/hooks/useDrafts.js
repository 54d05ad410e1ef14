import { createCoalescedTask } from '@hopword/client';
import { useAccountState, useClient, useLibrary } from '@hopword/client/react';
import { AppError } from '@hopword/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { deleteDraft, getDraftValues, listDrafts } from '../../../sharedContainer/drafts';

function reportFailure(error) {
  // After a failed pull, the next foreground or reconnection tries again.
  if (!(error instanceof AppError)) console.warn('A draft operation failed', error);
}

/**
 * Passes drafts to `onOpen(initialValues)` one at a time, while `isEnabled`. A draft is deleted
 * when its form leaves the stack, which takes a save or a confirmed discard. It outlives a
 * sign-out and a restart.
 */
export function useDrafts({ isEnabled, onOpen }) {
  const navigation = useNavigation();
  const library = useLibrary();
  const userId = useAccountState((state) => state.user?.id);
  const { toasts } = useClient();
  const { lifecycle, sharedContainer } = useServices();
  const openDraftId = useRef(null);

  const openDraft = useEffectEvent((draft) => {
    onOpen(getDraftValues(draft, library.store.getState().tags));
    openDraftId.current = draft.id;
  });

  useEffect(() => {
    let canOpen = isEnabled;

    const openNextDraft = createCoalescedTask(async () => {
      if (!canOpen || openDraftId.current) return;
      const drafts = await listDrafts(sharedContainer, userId);
      if (drafts.length > 0) await library.pull();
      for (const draft of drafts) {
        if (!canOpen) return;
        // The extension also keeps a draft when its request timed out but was stored.
        const savedLink = library.store.getState().linksById.get(draft.id);
        if (!savedLink) {
          openDraft(draft);
          return;
        }
        toasts.showToast({ message: `go/${savedLink.keyword} was saved` });
        await deleteDraft(sharedContainer, draft.id);
      }
    });

    async function deleteClosedDraft() {
      const draftId = openDraftId.current;
      const showsDraft = ({ params }) => params?.initialValues?.draftId === draftId;
      if (!draftId || navigation.getState().routes.some(showsDraft)) return;
      await deleteDraft(sharedContainer, draftId);
      if (openDraftId.current === draftId) openDraftId.current = null;
      await openNextDraft();
    }

    const checkDrafts = () => openNextDraft().catch(reportFailure);
    const unsubscribeLifecycle = lifecycle.subscribe({ onForeground: checkDrafts });
    const unsubscribeNavigation = navigation.addListener('state', () =>
      deleteClosedDraft().catch(reportFailure),
    );
    checkDrafts();
    return () => {
      canOpen = false;
      unsubscribeLifecycle();
      unsubscribeNavigation();
    };
  }, [isEnabled, library, lifecycle, navigation, sharedContainer, toasts, userId]);
}
