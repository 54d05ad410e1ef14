import { useClient, useSchemaForm } from '@hopword/client/react';
import { passwordResetSchema } from '@hopword/core';
import { EmailCodeFlow } from '../../components/EmailCodeFlow';
import { NewPasswordField } from '../../components/NewPasswordField';

export function ResetPasswordScreen({ route }) {
  const { auth } = useClient();
  const form = useSchemaForm({
    schema: passwordResetSchema,
    defaultValues: { email: route.params.email, code: '', password: '' },
    onSubmit: auth.confirmPasswordReset,
  });

  return (
    <EmailCodeFlow
      title="Reset password"
      description="We'll email you a code. A new password signs out your other devices."
      form={form}
      submitLabel="Set password"
      nextField="password"
      onRequestCode={auth.requestPasswordReset}
    >
      <NewPasswordField form={form} name="password" label="New password" />
    </EmailCodeFlow>
  );
}
