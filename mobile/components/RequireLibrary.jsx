import { useAccount, useLibraryState } from '@hopword/client/react';
import { LoadingState } from './LoadingState';

/** Shows `children` once the library has loaded, and its loading or error state until then. */
export function RequireLibrary({ children }) {
  const status = useLibraryState((state) => state.status);
  const account = useAccount();
  if (status === 'ready') return children;
  return (
    <LoadingState
      subject="your links"
      errorMessage={status === 'failed' && 'Check your connection and try again.'}
      onRetry={account.refreshLibrary}
    />
  );
}
