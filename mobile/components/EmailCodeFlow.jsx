import { useEmailCodeRequest } from '@hopword/client/react';
import { EMAIL_CODE_LENGTH } from '@hopword/core';
import { usePreventRemove } from '@react-navigation/native';
import { CODE_INPUT, EMAIL_INPUT } from '../utils/inputPresets';
import { AuthScreen } from './AuthScreen';
import { Button } from './Button';
import { FormField } from './FormField';

/**
 * Two steps that verify an address: it asks for the email and calls `onRequestCode`, then shows
 * `form`, whose `email` it fills in, with the code field followed by `children`.
 */
export function EmailCodeFlow(props) {
  const { title, description, form, submitLabel, nextField, onRequestCode, children } = props;
  const { emailForm, recipientEmail, resendCode, clearRecipient } = useEmailCodeRequest({
    initialEmail: form.getValues('email'),
    requestCode: onRequestCode,
    onSent: (email) => form.setValue('email', email),
  });

  // Going back from the second step returns to the first, where a mistyped address can be fixed.
  usePreventRemove(recipientEmail !== null, clearRecipient);

  if (recipientEmail === null) {
    return (
      <AuthScreen
        key="email"
        title={title}
        description={description}
        form={emailForm}
        submitLabel="Send code"
      >
        <FormField form={emailForm} name="email" label="Email" autoFocus {...EMAIL_INPUT} />
      </AuthScreen>
    );
  }

  return (
    <AuthScreen
      key="code"
      title="Check your email"
      description={`Enter the ${EMAIL_CODE_LENGTH}-digit code from the email to ${recipientEmail}.`}
      form={form}
      submitLabel={submitLabel}
      footer={<Button variant="text" label="Resend code" onPress={resendCode} />}
    >
      <FormField
        form={form}
        name="code"
        label="Code"
        nextField={nextField}
        autoFocus
        {...CODE_INPUT}
      />
      {children}
    </AuthScreen>
  );
}
