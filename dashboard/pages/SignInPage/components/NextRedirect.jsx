import { useAccount } from '@hopword/client/react';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Navigate } from 'react-router';
import { ErrorState, LoadingState, StandalonePage } from '../../../components/index.js';

/**
 * Leaves for `nextUrl` once the server has confirmed the session. A cached profile can outlive the
 * cookie, and `nextUrl` would then redirect straight back here.
 */
export function NextRedirect({ nextUrl }) {
  const { api } = useAccount();
  const { error, isFetchedAfterMount, refetch } = useQuery({
    queryKey: ['account', 'sessionCheck'],
    queryFn: api.getProfile,
    enabled: Boolean(nextUrl),
  });
  const isConfirmed = isFetchedAfterMount && !error;

  useEffect(() => {
    if (isConfirmed) window.location.replace(nextUrl);
  }, [isConfirmed, nextUrl]);

  if (!nextUrl) return <Navigate to="/" replace />;
  return (
    <StandalonePage title="Opening your link">
      {isFetchedAfterMount && error ? (
        <ErrorState title="Couldn't open it" error={error} onRetry={refetch} />
      ) : (
        <LoadingState label="One moment" />
      )}
    </StandalonePage>
  );
}
