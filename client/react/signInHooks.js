import { emailCodeSchema, emailSchema, loginSchema } from '@hopword/core';
import { useState } from 'react';
import { useClient } from './ClientProvider.js';
import { useSchemaForm } from './useSchemaForm.js';

export function useSignInForm(initialEmail) {
  const { auth } = useClient();
  return useSchemaForm({
    schema: loginSchema,
    defaultValues: { email: initialEmail, password: '' },
    onSubmit: auth.signIn,
  });
}

/**
 * The first step of registration and password reset. Once `emailForm` has called `requestCode`,
 * `recipientEmail` is the address that received the code.
 */
export function useEmailCodeRequest({ initialEmail, requestCode, onSent }) {
  const { toasts } = useClient();
  const [recipientEmail, setRecipientEmail] = useState(null);
  const emailForm = useSchemaForm({
    schema: emailSchema,
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestCode({ email });
      onSent?.(email);
      setRecipientEmail(email);
    },
  });

  function resendCode() {
    return toasts.runAction(async () => {
      await requestCode({ email: recipientEmail });
      toasts.showToast({ message: 'We sent another email' });
    });
  }

  return { emailForm, recipientEmail, resendCode, clearRecipient: () => setRecipientEmail(null) };
}

/** Finishes a single sign-on whose provider has not verified the email address. */
export function useSsoConfirmationForm(verificationToken) {
  const { auth } = useClient();
  return useSchemaForm({
    schema: emailCodeSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => auth.confirmSsoEmail({ verificationToken, code }),
  });
}
