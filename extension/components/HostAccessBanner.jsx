import { useQuery } from '@tanstack/react-query';
import { browser } from '../utils/browser.js';
import { getServerOriginPattern, hasHostAccess } from '../utils/hostAccess.js';
import { Banner } from './Banner.jsx';
import { Button } from './Button.jsx';

/** Asks again for site access that the user withheld. Safari needs none for `serverUrl`. */
export function HostAccessBanner({ serverUrl }) {
  const serverOrigins = serverUrl ? [getServerOriginPattern(serverUrl)] : [];
  const { data: hasAccess = true, refetch } = useQuery({
    queryKey: ['hostAccess', serverOrigins],
    queryFn: () => hasHostAccess(browser, serverOrigins),
  });
  if (hasAccess) return null;

  async function requestAccess() {
    const origins = [...browser.runtime.getManifest().host_permissions, ...serverOrigins];
    await browser.permissions.request({ origins });
    await refetch();
  }

  return (
    <Banner
      tone="warning"
      action={
        <Button variant="text" onClick={requestAccess}>
          Allow
        </Button>
      }
    >
      Hopword needs site access to open go links from the address bar.
    </Banner>
  );
}
