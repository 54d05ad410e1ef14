import { getErrorMessage } from '@hopword/client';
import { useClient, useSessionState, useSsoConfirmationForm } from '@hopword/client/react';
import { AppError } from '@hopword/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Navigate, useLocation } from 'react-router';
import {
  Banner,
  Button,
  Form,
  FormError,
  LoadingState,
  StandalonePage,
  SubmitButton,
} from '../../components/index.js';
import { loadSsoAttempt, startSso } from '../../services/sso.js';
import { ConnectionBanner } from '../SignInPage/components/SignInBanners.jsx';
import { CodeField } from '../SignInPage/components/SignInFields.jsx';

function ProgressStep() {
  return (
    <StandalonePage title="Single sign-on">
      <LoadingState label="One moment" />
    </StandalonePage>
  );
}

export function SsoStartPage() {
  const { auth } = useClient();
  const returnPath = useLocation().state?.returnPath;
  useEffect(() => startSso(auth, returnPath), [auth, returnPath]);
  return <ProgressStep />;
}

/** For a provider that has not verified the email address. */
function EmailConfirmationStep({ verification: { email, verificationToken }, returnPath }) {
  const form = useSsoConfirmationForm(verificationToken);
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
        <CodeField form={form} />
        <FormError form={form} />
        <SubmitButton form={form}>Confirm email</SubmitButton>
      </Form>
      <Button variant="link" to={returnPath} replace>
        Start over
      </Button>
    </StandalonePage>
  );
}

/** Ends a sign-in that another tab opened, and that tab has followed. */
function CloseTabStep() {
  return (
    <StandalonePage title="You're signed in">
      <Banner tone="success">Close this tab to pick up where you left off.</Banner>
      <Button to="/" replace>
        Open the library
      </Button>
    </StandalonePage>
  );
}

async function redeemCode(auth, attempt) {
  if (!attempt) throw new AppError('sso_failed', 'This tab has no single sign-on attempt');
  return auth.completeSso({
    callbackUrl: window.location.href,
    codeVerifier: attempt.codeVerifier,
  });
}

export function SsoCallbackPage() {
  const { auth } = useClient();
  const isSignedIn = useSessionState((state) => state.status === 'signedIn');
  const [attempt] = useState(loadSsoAttempt);
  const returnPath = attempt?.returnPath ?? '/sign-in';
  const {
    data: verification,
    error,
    isPending,
  } = useQuery({
    queryKey: ['ssoCallback'],
    queryFn: () => redeemCode(auth, attempt),
    // The code can be redeemed only once.
    staleTime: 'static',
  });

  if (isPending) return <ProgressStep />;
  if (error) {
    return <Navigate to={returnPath} state={{ ssoErrorMessage: getErrorMessage(error) }} replace />;
  }
  if (verification && !isSignedIn) {
    return <EmailConfirmationStep verification={verification} returnPath={returnPath} />;
  }
  return attempt.returnPath ? <Navigate to={returnPath} replace /> : <CloseTabStep />;
}
