import { useAccess, useIsOffline } from '@hopword/client/react';
import { canCreateLink } from '@hopword/core';

/** Whether the user may create a link and is online. */
export function useCanCreateNow() {
  const access = useAccess();
  return !useIsOffline() && canCreateLink(access);
}
