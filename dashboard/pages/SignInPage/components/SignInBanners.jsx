import { useIsOffline } from '@hopword/client/react';
import { mdiCloudOffOutline } from '@mdi/js';
import { useLocation } from 'react-router';
import { Banner } from '../../../components/index.js';

export function ConnectionBanner() {
  return (
    useIsOffline() && (
      <Banner tone="warning" icon={mdiCloudOffOutline}>
        Connect to sign in
      </Banner>
    )
  );
}

/** Why single sign-on returned to this page without a session. */
export function SsoErrorBanner() {
  const message = useLocation().state?.ssoErrorMessage;
  return message && <Banner tone="error">{message}</Banner>;
}
