import { useAccount, useAccountState } from '@hopword/client/react';
import { profileSchema } from '@hopword/core';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { useClosingForm } from '../../hooks/useClosingForm';
import { NAME_INPUT } from '../../utils/inputPresets';

export function EditNameScreen() {
  const account = useAccount();
  const { displayName } = useAccountState((state) => state.user);
  const form = useClosingForm({
    schema: profileSchema,
    defaultValues: { displayName },
    onSubmit: account.updateProfile,
  });

  return (
    <FormScreen title="Change name" form={form} submitLabel="Save">
      <FormField
        form={form}
        name="displayName"
        label="Your name"
        hint="Your team sees it on the links that you create."
        autoFocus
        {...NAME_INPUT}
      />
    </FormScreen>
  );
}
