import { useClient } from '@hopword/client/react';
import { useServices } from '../context/ServicesContext';

/** Returns `runConfirmedAction(confirmation, action)`, which asks first and shows any failure. */
export function useConfirmedAction() {
  const { toasts } = useClient();
  const { dialogs } = useServices();
  return async (confirmation, action) => {
    if (await dialogs.requestConfirmation(confirmation)) await toasts.runAction(action);
  };
}
