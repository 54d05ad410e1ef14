import { useAccount, useClient, useSessions } from '@hopword/client/react';
import { passwordChangeSchema } from '@hopword/core';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { NewPasswordField } from '../../components/NewPasswordField';
import { useClosingForm } from '../../hooks/useClosingForm';
import { PASSWORD_INPUT } from '../../utils/inputPresets';

export function ChangePasswordScreen() {
  const { api } = useAccount();
  const { toasts } = useClient();
  const sessions = useSessions();
  const form = useClosingForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(passwords) {
      await api.changePassword(passwords);
      sessions.refetch();
      toasts.showToast({ message: 'Password changed. Your other devices are signed out.' });
    },
  });

  return (
    <FormScreen title="Change password" form={form} submitLabel="Change password">
      <FormField
        form={form}
        name="currentPassword"
        label="Current password"
        nextField="newPassword"
        autoFocus
        {...PASSWORD_INPUT}
      />
      <NewPasswordField form={form} name="newPassword" label="New password" />
    </FormScreen>
  );
}
