import { useAccountState, useSessionState } from '@hopword/client/react';
import { useSearchParams } from 'react-router';
import { Banner, OpenInAppBanner } from '../../components/index.js';
import { SignInFlow } from '../SignInPage/SignInFlow.jsx';
import { WorkspacesPage } from '../WorkspacesPage/index.jsx';

/** Where an invitation email leads. */
export function JoinPage() {
  const [searchParams] = useSearchParams();
  const invitedEmail = (searchParams.get('email') ?? '').toLowerCase();
  const status = useSessionState((state) => state.status);
  const user = useAccountState((state) => state.user);
  const appBanner = (
    <OpenInAppBanner
      path="connect"
      parameters={{ server: window.location.origin, email: invitedEmail }}
    />
  );

  if (status !== 'signedIn') {
    return (
      <SignInFlow
        initialMode={user?.email === invitedEmail ? 'signIn' : 'registration'}
        initialEmail={invitedEmail}
      >
        <Banner>You're invited to a workspace. You can accept as soon as you're signed in.</Banner>
        {appBanner}
      </SignInFlow>
    );
  }
  return (
    <WorkspacesPage key={user.id}>
      {invitedEmail && invitedEmail !== user.email && (
        <Banner tone="warning">
          This invitation is for {invitedEmail}. Sign out to accept it with that address.
        </Banner>
      )}
      {appBanner}
    </WorkspacesPage>
  );
}
