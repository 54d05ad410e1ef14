import { useAccount, useLibraryState } from '@hopword/client/react';
import { mdiLinkVariantOff } from '@mdi/js';
import { Button } from './Button.jsx';
import { EmptyState, ErrorState, LoadingState } from './States.jsx';

/** Shows the library's loading or error state until it is ready, and `children` after that. */
export function RequireLibrary({ children }) {
  const account = useAccount();
  const status = useLibraryState((state) => state.status);
  if (status === 'loading') return <LoadingState label="Loading the library" />;
  if (status === 'failed') {
    return <ErrorState title="Couldn't load the library" onRetry={account.refreshLibrary} />;
  }
  return children;
}

export function MissingLinkState() {
  return (
    <RequireLibrary>
      <EmptyState
        icon={mdiLinkVariantOff}
        title="This link isn't here"
        hint="It was deleted, or it belongs to another workspace."
      >
        <Button to="/trash">Look in Trash</Button>
      </EmptyState>
    </RequireLibrary>
  );
}
