import { useSchemaForm } from '@hopword/client/react';
import { useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from './useDiscardGuard';

/** A `useSchemaForm` form whose screen closes after a save, and asks before discarding changes. */
export function useClosingForm({ onSubmit, ...options }) {
  const navigation = useNavigation();
  const form = useSchemaForm({
    ...options,
    async onSubmit(values) {
      await onSubmit(values);
      allowClose();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const allowClose = useDiscardGuard(form.formState.isDirty);
  return form;
}
