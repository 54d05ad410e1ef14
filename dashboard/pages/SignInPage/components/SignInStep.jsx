import { useClient, useIsOffline, useSessionState, useSignInForm } from '@hopword/client/react';
import {
  Banner,
  Button,
  Form,
  FormError,
  LoadingState,
  PasswordField,
  StandalonePage,
  SubmitButton,
} from '../../../components/index.js';
import { SecondaryActions } from './SecondaryActions.jsx';
import { ConnectionBanner, SsoErrorBanner } from './SignInBanners.jsx';
import { EmailField } from './SignInFields.jsx';
import { SsoButton } from './SsoButton.jsx';

export function SignInStep({ options, initialEmail, hasPendingPage, onStepChange, children }) {
  const { auth, toasts } = useClient();
  const isOffline = useIsOffline();
  const isExpired = useSessionState((state) => state.status === 'expired');
  const form = useSignInForm(initialEmail);
  const hasPasswordForm = options ? options.passwordsEnabled : isOffline;
  // Signing out of an expired session removes its cached links from this browser.
  const signOutButton = (
    <Button variant="link" isCompact onClick={() => toasts.runAction(auth.signOut)}>
      Sign out
    </Button>
  );
  const changeMode = (mode) => onStepChange({ mode, email: form.getValues('email') });

  return (
    <StandalonePage title="Sign in" description="Your team's links, one word away">
      <ConnectionBanner />
      {isExpired && (
        <Banner action={signOutButton}>
          Your session expired. Sign in to pick up where you left off.
        </Banner>
      )}
      <SsoErrorBanner />
      {children}
      {!options && !isOffline && <LoadingState label="Contacting the server" />}
      {hasPasswordForm && (
        <Form form={form}>
          <EmailField form={form} autoFocus={!initialEmail} />
          <PasswordField
            form={form}
            name="password"
            label="Password"
            autoComplete="current-password"
            autoFocus={Boolean(initialEmail)}
          />
          <FormError form={form} />
          <SubmitButton form={form}>Sign in</SubmitButton>
        </Form>
      )}
      {options?.ssoEnabled && (
        <SsoButton
          hasPendingPage={hasPendingPage}
          variant={hasPasswordForm ? 'secondary' : 'primary'}
        />
      )}
      {hasPasswordForm && (
        <SecondaryActions>
          <Button variant="link" onClick={() => changeMode('registration')}>
            Create an account
          </Button>
          <Button variant="link" onClick={() => changeMode('passwordReset')}>
            Reset password
          </Button>
        </SecondaryActions>
      )}
    </StandalonePage>
  );
}
