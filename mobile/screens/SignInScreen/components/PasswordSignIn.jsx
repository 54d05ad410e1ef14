import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { SubmitError } from '../../../components/SubmitError';
import { EMAIL_INPUT, PASSWORD_INPUT } from '../../../utils/inputPresets';

export function PasswordSignIn({ form }) {
  return (
    <>
      <FormField form={form} name="email" label="Email" nextField="password" {...EMAIL_INPUT} />
      <FormField form={form} name="password" label="Password" {...PASSWORD_INPUT} />
      <SubmitError form={form} />
      <Button label="Sign in" isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
