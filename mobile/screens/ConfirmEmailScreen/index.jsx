import { useSsoConfirmationForm } from '@hopword/client/react';
import { AuthScreen } from '../../components/AuthScreen';
import { FormField } from '../../components/FormField';
import { CODE_INPUT } from '../../utils/inputPresets';

export function ConfirmEmailScreen({ route }) {
  const { email, verificationToken } = route.params;
  const form = useSsoConfirmationForm(verificationToken);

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
