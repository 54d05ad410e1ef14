import { useClient, useSchemaForm } from '@hopword/client/react';
import { registrationSchema } from '@hopword/core';
import { EmailCodeFlow } from '../../components/EmailCodeFlow';
import { FormField } from '../../components/FormField';
import { NewPasswordField } from '../../components/NewPasswordField';
import { NAME_INPUT } from '../../utils/inputPresets';

export function CreateAccountScreen({ route }) {
  const { auth } = useClient();
  const form = useSchemaForm({
    schema: registrationSchema,
    defaultValues: { email: route.params.email, code: '', displayName: '', password: '' },
    onSubmit: auth.confirmRegistration,
  });

  return (
    <EmailCodeFlow
      title="Create account"
      description="Use your work address. We'll email you a code to confirm it."
      form={form}
      submitLabel="Create account"
      nextField="displayName"
      onRequestCode={auth.requestRegistration}
    >
      <FormField
        form={form}
        name="displayName"
        label="Your name"
        nextField="password"
        {...NAME_INPUT}
      />
      <NewPasswordField form={form} name="password" label="Password" />
    </EmailCodeFlow>
  );
}
