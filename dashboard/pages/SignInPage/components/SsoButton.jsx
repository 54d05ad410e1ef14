import { mdiKeyOutline } from '@mdi/js';
import { useLocation } from 'react-router';
import { Button } from '../../../components/index.js';

/** With `hasPendingPage`, the provider opens in a new tab, whose sign-in this one follows. */
export function SsoButton({ hasPendingPage, variant }) {
  const { pathname, search, hash } = useLocation();
  const linkProps = hasPendingPage
    ? { target: '_blank' }
    : { state: { returnPath: pathname + search + hash } };
  return (
    <Button to="/sso/start" variant={variant} icon={mdiKeyOutline} {...linkProps}>
      Use single sign-on
    </Button>
  );
}
