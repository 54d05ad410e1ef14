import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '../context/ServicesContext';

/** Asks before the screen closes while `hasChanges`. Returns `allowClose()`, to call after a save. */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isCloseAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const confirmation = {
      title: 'Discard your changes?',
      message: "What you typed hasn't been saved.",
      confirmLabel: 'Discard',
    };
    if (isCloseAllowed.current || (await dialogs.requestConfirmation(confirmation))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isCloseAllowed.current = true;
  };
}
