import { callExtension } from '@hopword/client';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Button, LoadingState, StandalonePage } from '../../components/index.js';
import { ApprovalForm } from './components/ApprovalForm.jsx';

function DashboardButton() {
  return (
    <Button variant="primary" to="/">
      Open the dashboard
    </Button>
  );
}

/** The extension opens this page. Its content script, not the page, receives the token. */
export function ConnectExtensionPage() {
  const [connectedWorkspace, setConnectedWorkspace] = useState(null);
  const { data: request, isPending } = useQuery({
    queryKey: ['extensionApproval'],
    queryFn: () => callExtension(document, 'getApprovalRequest'),
    gcTime: 0,
  });

  if (connectedWorkspace) {
    return (
      <StandalonePage
        title="The extension is connected"
        description={`Type go/ and a keyword in the address bar to open a link of ${connectedWorkspace.name}.`}
      >
        <DashboardButton />
      </StandalonePage>
    );
  }
  if (isPending) return <LoadingState label="Looking for the extension" />;
  if (!request) {
    return (
      <StandalonePage
        title="Start from the extension"
        description={`Open the Hopword extension in this browser, choose Connect, and enter ${window.location.origin}.`}
      >
        <DashboardButton />
      </StandalonePage>
    );
  }
  return <ApprovalForm deviceName={request.deviceName} onConnected={setConnectedWorkspace} />;
}
