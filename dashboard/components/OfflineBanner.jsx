import { useClient, useIsOffline } from '@hopword/client/react';
import { mdiCloudOffOutline } from '@mdi/js';
import { Banner } from './Banner.jsx';
import { Button } from './Button.jsx';

export function OfflineBanner({ children }) {
  const client = useClient();
  if (!useIsOffline()) return null;
  const retryButton = (
    <Button variant="link" isCompact onClick={client.resumeSync}>
      Reconnect
    </Button>
  );
  return (
    <Banner tone="warning" icon={mdiCloudOffOutline} action={retryButton}>
      {children}
    </Banner>
  );
}
