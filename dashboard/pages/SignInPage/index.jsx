import { useAccountState, useSessionState } from '@hopword/client/react';
import { getNextUrl } from '../../utils/nextUrl.js';
import { NextRedirect } from './components/NextRedirect.jsx';
import { SignInFlow } from './SignInFlow.jsx';

export function SignInPage() {
  const status = useSessionState((state) => state.status);
  const email = useAccountState((state) => state.user?.email);
  if (status === 'signedIn') return <NextRedirect nextUrl={getNextUrl(window.location)} />;
  return <SignInFlow initialEmail={email} />;
}
