import { useClient, useSchemaForm } from '@hopword/client/react';
import {
  emailSchema,
  MIN_PASSWORD_LENGTH,
  passwordResetSchema,
  registrationSchema,
} from '@hopword/core';
import { useState } from 'react';
import {
  Button,
  Form,
  FormError,
  PasswordField,
  StandalonePage,
  SubmitButton,
  TextField,
} from '../../../components/index.js';
import {
  Alternatives,
  CodeField,
  ConnectionBanner,
  EmailField,
  SsoButton,
  SsoErrorBanner,
} from './parts.jsx';

function getFlow(mode, auth) {
  if (mode === 'registration') {
    return {
      title: 'Create your account',
      passwordLabel: 'Password',
      submitLabel: 'Create account',
      schema: registrationSchema,
      requestCode: auth.requestRegistration,
      confirmCode: auth.confirmRegistration,
    };
  }
  return {
    title: 'Reset your password',
    passwordLabel: 'New password',
    submitLabel: 'Set password',
    schema: passwordResetSchema,
    requestCode: auth.requestPasswordReset,
    confirmCode: auth.confirmPasswordReset,
  };
}

function ConfirmationStep({ flow, email, onEmailChange }) {
  const { toasts } = useClient();
  const form = useSchemaForm({
    schema: flow.schema,
    defaultValues: { email, code: '', displayName: '', password: '' },
    onSubmit: flow.confirmCode,
  });

  async function resendCode() {
    await flow.requestCode({ email });
    toasts.showToast({ message: 'Sent a new code' });
  }

  return (
    <StandalonePage
      title="Check your email"
      description={
        <>
          Enter the code from the email that we sent to <strong>{email}</strong>.
        </>
      }
    >
      <ConnectionBanner />
      <Form form={form}>
        {/* Password managers save the new password under this address. */}
        <input hidden readOnly autoComplete="username" value={email} />
        <CodeField form={form} />
        {'displayName' in flow.schema.shape && (
          <TextField form={form} name="displayName" label="Your name" autoComplete="name" />
        )}
        <PasswordField
          form={form}
          name="password"
          label={flow.passwordLabel}
          hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
          autoComplete="new-password"
        />
        <FormError form={form} />
        <SubmitButton form={form}>{flow.submitLabel}</SubmitButton>
      </Form>
      <Alternatives>
        <Button variant="link" onClick={() => toasts.runAction(resendCode)}>
          Send a new code
        </Button>
        <Button variant="link" onClick={onEmailChange}>
          Go back
        </Button>
      </Alternatives>
    </StandalonePage>
  );
}

/** Registration or password reset: an address, then its emailed code with a new password. */
export function EmailCodeFlow({
  mode,
  options,
  initialEmail,
  hasPendingPage,
  onStepChange,
  children,
}) {
  const flow = getFlow(mode, useClient().auth);
  const [recipientEmail, setRecipientEmail] = useState(null);
  const form = useSchemaForm({
    schema: emailSchema,
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await flow.requestCode({ email });
      setRecipientEmail(email);
    },
  });

  if (recipientEmail) {
    return (
      <ConfirmationStep
        flow={flow}
        email={recipientEmail}
        onEmailChange={() => setRecipientEmail(null)}
      />
    );
  }
  return (
    <StandalonePage
      title={flow.title}
      description="We'll email you a code to confirm that it's you."
    >
      <ConnectionBanner />
      <SsoErrorBanner />
      {children}
      <Form form={form}>
        <EmailField form={form} autoFocus />
        <FormError form={form} />
        <SubmitButton form={form}>Email me a code</SubmitButton>
      </Form>
      {mode === 'registration' && options?.ssoEnabled && (
        <SsoButton hasPendingPage={hasPendingPage} />
      )}
      <Alternatives>
        <Button
          variant="link"
          onClick={() => onStepChange({ mode: 'signIn', email: form.getValues('email') })}
        >
          Sign in instead
        </Button>
      </Alternatives>
    </StandalonePage>
  );
}
