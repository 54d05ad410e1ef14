import { useAuthOptions } from '@hopword/client/react';
import { useState } from 'react';
import { EmailCodeFlow } from './components/EmailCodeFlow.jsx';
import { SignInStep } from './components/SignInStep.jsx';

/**
 * Sign in, registration and password reset. The URL never changes, so whatever it asks for survives
 * all three. `initialMode` is 'signIn', 'registration' or 'passwordReset'. `hasPendingPage` says
 * that a hidden page holds state, which leaving this tab would lose.
 */
export function SignInFlow({
  initialMode = 'signIn',
  initialEmail = '',
  hasPendingPage,
  children,
}) {
  const [{ mode, email }, setStep] = useState({ mode: initialMode, email: initialEmail });
  const options = useAuthOptions();
  const stepProps = {
    options,
    hasPendingPage,
    initialEmail: email,
    onStepChange: setStep,
    children,
  };

  if (mode === 'signIn' || options?.passwordsEnabled === false) {
    return <SignInStep {...stepProps} />;
  }
  return <EmailCodeFlow mode={mode} {...stepProps} />;
}
