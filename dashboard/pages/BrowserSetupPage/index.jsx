import { useClient } from '@hopword/client/react';
import {
  mdiContentCopy,
  mdiDnsOutline,
  mdiLinkVariant,
  mdiMagnify,
  mdiPuzzleOutline,
} from '@mdi/js';
import { useState } from 'react';
import { Banner, Button, Card, IconButton, SegmentedControl } from '../../components/index.js';
import { copyText } from '../../services/clipboard.js';
import { describeDevice } from '../../services/device.js';
import { BROWSERS } from './browsers.js';
import styles from './index.module.css';

function detectBrowserId() {
  const deviceName = describeDevice().name;
  return (BROWSERS.findLast(({ label }) => deviceName.includes(label)) ?? BROWSERS[0]).id;
}

function MethodCard({ steps, address, addressName, ...cardProps }) {
  const { toasts } = useClient();
  return (
    <Card {...cardProps}>
      {steps && (
        <ol className={styles.steps}>
          {steps.map((step) => (
            <li key={step}>{step}</li>
          ))}
        </ol>
      )}
      {address && (
        <div className={styles.address}>
          <code>{address}</code>
          <IconButton
            label={`Copy the ${addressName}`}
            icon={mdiContentCopy}
            onClick={() => copyText(toasts, address, `Copied the ${addressName}`)}
          />
        </div>
      )}
    </Card>
  );
}

export function BrowserSetupPage() {
  const [browserId, setBrowserId] = useState(detectBrowserId);
  const { note, packageUrl, extensionSteps, searchSteps } = BROWSERS.find(
    ({ id }) => id === browserId,
  );
  const { origin, hostname } = window.location;
  const networkSteps = [
    `Ask your IT team to point the name “go” at ${hostname}, on port 80.`,
    'Open http://go/ once, so that the browser stops treating go/ as a search.',
  ];

  return (
    <>
      <SegmentedControl
        label="Your browser"
        options={BROWSERS}
        value={browserId}
        onChange={setBrowserId}
      />
      {note && <Banner>{note}</Banner>}
      {extensionSteps && (
        <MethodCard
          icon={mdiPuzzleOutline}
          title="Add the extension"
          caption="Type go/wiki in the address bar, on any network."
          action={
            packageUrl && (
              <Button href={packageUrl} download>
                Download
              </Button>
            )
          }
          steps={extensionSteps}
          address={origin}
          addressName="server address"
        />
      )}
      {searchSteps && (
        <MethodCard
          icon={mdiMagnify}
          title="Add a search shortcut"
          caption="Type “go wiki”, with nothing to install."
          steps={searchSteps}
          address={`${origin}/search?q=%s`}
          addressName="search address"
        />
      )}
      <MethodCard
        icon={mdiDnsOutline}
        title="Use a network name"
        caption="go/wiki then works for everyone on your company's network."
        steps={networkSteps}
      />
      <MethodCard
        icon={mdiLinkVariant}
        title="Use the full address"
        caption="Add a keyword to this one. It works in every browser."
        address={`${origin}/go/`}
        addressName="full address"
      />
    </>
  );
}
