import { useClient, useEmailCodeRequest, useSchemaForm } from '@hopword/client/react';
import { MIN_PASSWORD_LENGTH, passwordResetSchema, registrationSchema } from '@hopword/core';
import {
  Button,
  Form,
  FormError,
  PasswordField,
  StandalonePage,
  SubmitButton,
  TextField,
} from '../../../components/index.js';
import { SecondaryActions } from './SecondaryActions.jsx';
import { ConnectionBanner, SsoErrorBanner } from './SignInBanners.jsx';
import { CodeField, EmailField } from './SignInFields.jsx';
import { SsoButton } from './SsoButton.jsx';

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

function ConfirmationStep({ flow, email, onResend, onEmailChange, onSignIn }) {
  const form = useSchemaForm({
    schema: flow.schema,
    defaultValues: { email, code: '', displayName: '', password: '' },
    onSubmit: flow.confirmCode,
  });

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
      <SecondaryActions>
        <Button variant="link" onClick={onResend}>
          Send a new code
        </Button>
        <Button variant="link" onClick={onEmailChange}>
          Go back
        </Button>
        <Button variant="link" onClick={onSignIn}>
          Sign in instead
        </Button>
      </SecondaryActions>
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
  const {
    emailForm: form,
    recipientEmail,
    resendCode,
    clearRecipient,
  } = useEmailCodeRequest({ initialEmail, requestCode: flow.requestCode });
  const showSignIn = () => onStepChange({ mode: 'signIn', email: form.getValues('email') });

  if (recipientEmail) {
    return (
      <ConfirmationStep
        flow={flow}
        email={recipientEmail}
        onResend={resendCode}
        onEmailChange={clearRecipient}
        onSignIn={showSignIn}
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
      <SecondaryActions>
        <Button variant="link" onClick={showSignIn}>
          Sign in instead
        </Button>
      </SecondaryActions>
    </StandalonePage>
  );
}
