import { rethrowUnexpectedError } from '@hopword/client';
import { useAccount, useAccountState, useIsOffline, useWorkspace } from '@hopword/client/react';
import { useEffect } from 'react';
import { Navigate, Outlet, useLocation } from 'react-router';
import { Button, OfflineBanner, StandalonePage } from '../components/index.js';
import { addNextParameter } from '../utils/nextUrl.js';

/** Makes `/go/` resolve keywords in the workspace that is on screen. */
function useRedirectWorkspace(workspaceId) {
  const { api } = useAccount();
  const isOffline = useIsOffline();
  useEffect(() => {
    if (workspaceId && !isOffline) {
      api.selectRedirectWorkspace(workspaceId).catch(rethrowUnexpectedError);
    }
  }, [api, workspaceId, isOffline]);
}

/** Renders its routes in the workspace whose slug is the `workspace` parameter, or else the active one. */
export function RequireWorkspace() {
  const location = useLocation();
  const account = useAccount();
  const workspace = useWorkspace();
  const requestedSlug = new URLSearchParams(location.search).get('workspace');
  const requestedId = useAccountState(
    ({ workspaces }) => workspaces.find(({ slug }) => slug === requestedSlug)?.id,
  );

  useEffect(() => {
    if (requestedId) account.selectWorkspace(requestedId);
  }, [account, requestedId]);
  useRedirectWorkspace(requestedId ?? workspace?.id);

  if (requestedSlug && !requestedId) {
    return (
      <StandalonePage
        title="Workspace not found"
        description="This address is for a workspace that you aren't a member of. Ask one of its admins for an invitation."
      >
        <OfflineBanner>You're offline, so your workspaces may be out of date.</OfflineBanner>
        <Button variant="primary" to="/workspaces">
          Show my workspaces
        </Button>
      </StandalonePage>
    );
  }
  if (requestedId && requestedId !== workspace?.id) return null;
  if (!workspace) return <Navigate to={addNextParameter('/workspaces', location)} replace />;
  return <Outlet key={workspace.id} />;
}
