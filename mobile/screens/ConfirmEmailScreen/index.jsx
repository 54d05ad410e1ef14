import { useClient, useSchemaForm } from '@hopword/client/react';
import { emailCodeSchema } from '@hopword/core';
import { AuthScreen } from '../../components/AuthScreen';
import { FormField } from '../../components/FormField';
import { CODE_INPUT } from '../../utils/inputPresets';

/** Finishes a single sign-on whose provider did not vouch for the address. */
export function ConfirmEmailScreen({ route }) {
  const { email, verificationToken } = route.params;
  const { auth } = useClient();
  const form = useSchemaForm({
    schema: emailCodeSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => auth.confirmSsoEmail({ verificationToken, code }),
  });

  return (
    <AuthScreen
      title="Confirm your email"
      description={`Enter the code that we sent to ${email}. You only do this once.`}
      form={form}
      submitLabel="Confirm"
    >
      <FormField form={form} name="code" label="Code" autoFocus {...CODE_INPUT} />
    </AuthScreen>
  );
}
