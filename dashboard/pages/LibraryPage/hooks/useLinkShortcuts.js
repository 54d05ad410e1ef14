import { OFFLINE_WRITE_MESSAGE } from '@hopword/client';
import {
  useAccess,
  useClient,
  useIsOffline,
  useLibrary,
  useLinkActions,
} from '@hopword/client/react';
import { getLinkPermissions } from '@hopword/core';
import { useLocation, useNavigate } from 'react-router';
import { useLinkOpener } from '../../../hooks/useLinkOpener.js';
import { useShortcut } from '../../../hooks/useShortcut.js';
import { getEditPath } from '../../../utils/paths.js';

/** Calls `onPress` with the link whose row or details have the focus, so that other typing has no effect. */
function useLinkShortcut(key, onPress) {
  const library = useLibrary();
  useShortcut(key, ({ target, repeat }) => {
    const linkId = target.closest('[data-link-id]')?.dataset.linkId;
    const link = library.store.getState().linksById.get(linkId);
    if (link && !repeat) onPress(link);
  });
}

export function useLinkShortcuts({ onToggleDetails, onDeleted }) {
  const navigate = useNavigate();
  const { search } = useLocation();
  const { toasts } = useClient();
  const access = useAccess();
  const isOffline = useIsOffline();
  const actions = useLinkActions();

  const guardWrite = (write, permission) => (link) => {
    if (permission && !getLinkPermissions({ ...access, link })[permission]) return;
    if (isOffline) toasts.showToast({ message: OFFLINE_WRITE_MESSAGE, tone: 'info' });
    else write(link);
  };
  const editLink = (link) => navigate(getEditPath(link, search));

  function deleteLink(link) {
    actions.deleteLink(link);
    onDeleted();
  }

  useLinkShortcut('d', onToggleDetails);
  useLinkShortcut('c', useLinkOpener().copyAddress);
  useLinkShortcut('f', guardWrite(actions.toggleFavorite));
  useLinkShortcut('e', guardWrite(editLink, 'canEdit'));
  // These two change the link for the whole team and have no undo, so they take Shift.
  useLinkShortcut('P', guardWrite(actions.togglePinned, 'canPin'));
  useLinkShortcut('L', guardWrite(actions.toggleLocked, 'canLock'));
  useLinkShortcut('Delete', guardWrite(deleteLink, 'canDelete'));
}
