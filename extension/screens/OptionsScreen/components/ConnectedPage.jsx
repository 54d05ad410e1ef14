import { formatUrl } from '@hopword/core';
import { useMutation } from '@tanstack/react-query';
import { Button } from '../../../components/Button.jsx';
import { HostAccessBanner } from '../../../components/HostAccessBanner.jsx';
import { Page } from '../../../components/Page.jsx';
import { Caption } from '../../../components/Text.jsx';
import { sendMessage } from '../../../utils/sendMessage.js';
import styles from './ConnectedPage.module.css';

export function ConnectedPage({ connection, onDisconnected }) {
  const { serverUrl, workspaceName, email } = connection;
  const disconnection = useMutation({
    mutationFn: () => sendMessage('disconnect'),
    onSettled: () => onDisconnected(),
  });

  return (
    <Page
      title="You're connected"
      description="Type go/ and a keyword in the address bar to open a link."
    >
      <HostAccessBanner serverUrl={serverUrl} />
      <dl className={styles.details}>
        <dt>Workspace</dt>
        <dd>{workspaceName ?? 'Not synced yet'}</dd>
        <dt>Account</dt>
        <dd>{email}</dd>
        <dt>Server</dt>
        <dd>{formatUrl(serverUrl)}</dd>
      </dl>
      <Button variant="primary" href={`${serverUrl}/app/`}>
        Open the dashboard
      </Button>
      <Button disabled={disconnection.isPending} onClick={() => disconnection.mutate()}>
        Disconnect
      </Button>
      <Caption>
        Disconnecting removes the links from this browser. To use another workspace, disconnect and
        connect again.
      </Caption>
    </Page>
  );
}
