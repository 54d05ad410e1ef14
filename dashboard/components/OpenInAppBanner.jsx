import { buildDeepLink } from '@hopword/core';
import { mdiCellphone } from '@mdi/js';
import { useState } from 'react';
import { describeDevice } from '../services/device.js';
import { Banner } from './Banner.jsx';
import { Button } from './Button.jsx';

/** On a phone or tablet, offers to continue at the app's deep link `path`. */
export function OpenInAppBanner({ path, parameters }) {
  const [{ isMobile }] = useState(describeDevice);
  if (!isMobile) return null;
  const appLink = (
    <Button variant="link" isCompact href={buildDeepLink(path, parameters)}>
      Open in the app
    </Button>
  );
  return (
    <Banner icon={mdiCellphone} action={appLink}>
      Have Hopword installed?
    </Banner>
  );
}
