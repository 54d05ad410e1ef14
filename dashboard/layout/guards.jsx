import { useAccess, useAccountState, useSessionState } from '@hopword/client/react';
import { isAdmin } from '@hopword/core';
import { mdiShieldLockOutline } from '@mdi/js';
import { Activity } from 'react';
import { Navigate, Outlet, useLocation } from 'react-router';
import { EmptyState, LoadingState } from '../components/index.js';
import { SignInFlow } from '../pages/SignInPage/SignInFlow.jsx';
import { addNextParameter } from '../utils/nextUrl.js';

export function RequireStartedClient() {
  const status = useSessionState((state) => state.status);
  return status === 'starting' ? <LoadingState label="Loading Hopword" /> : <Outlet />;
}

/** While the session is expired, the page stays mounted behind Sign in, and so keeps its state. */
export function RequireSession() {
  const location = useLocation();
  const status = useSessionState((state) => state.status);
  const user = useAccountState((state) => state.user);
  if (status === 'signedOut') {
    return <Navigate to={addNextParameter('/sign-in', location)} replace />;
  }

  const isExpired = status === 'expired';
  return (
    <>
      {isExpired && <SignInFlow initialEmail={user.email} hasPendingPage />}
      <Activity key={user.id} mode={isExpired ? 'hidden' : 'visible'}>
        <Outlet />
      </Activity>
    </>
  );
}

export function RequireAdmin() {
  const access = useAccess();
  if (isAdmin(access)) return <Outlet />;
  return (
    <EmptyState
      icon={mdiShieldLockOutline}
      title="This page is for admins"
      hint={`Ask an admin of ${access.workspace.name} if you need something changed.`}
    />
  );
}
