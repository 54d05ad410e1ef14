import { callExtension, getErrorMessage } from '@hopword/client';
import { useAccount, useAccountState, useWorkspace } from '@hopword/client/react';
import { mdiChartLine, mdiLinkVariant, mdiPlus } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  Banner,
  Button,
  Card,
  CardList,
  CardRow,
  Icon,
  SelectField,
  StandalonePage,
} from '../../../components/index.js';

const ABILITIES = [
  { icon: mdiLinkVariant, label: "Read the workspace's go links" },
  { icon: mdiPlus, label: 'Create go links in your name' },
  { icon: mdiChartLine, label: 'Record which go links you open' },
];

function getApprovalErrorMessage(error) {
  if (error.code === 'extension_missing') {
    return 'This request has ended. Start again from the extension.';
  }
  return getErrorMessage(error);
}

export function ApprovalForm({ deviceName, onConnected }) {
  const { api } = useAccount();
  const user = useAccountState((state) => state.user);
  const workspaces = useAccountState((state) => state.workspaces);
  const activeWorkspace = useWorkspace();
  const [selectedId, setSelectedId] = useState(null);
  const workspace = workspaces.find(({ id }) => id === selectedId) ?? activeWorkspace;

  const approval = useMutation({
    networkMode: 'always',
    async mutationFn() {
      // Only the dashboard's own requests lead to Sign in when its session has expired.
      await api.getProfile();
      await callExtension(document, 'approveConnection', { workspaceId: workspace.id });
    },
    onSuccess: () => onConnected(workspace),
  });

  return (
    <StandalonePage
      title="Connect the extension?"
      description={`The Hopword extension in ${deviceName} asks to act as ${user.email}. You can disconnect it at any time in Settings.`}
    >
      <SelectField
        label="Workspace"
        options={workspaces.map(({ id, name }) => ({ id, label: name }))}
        value={workspace.id}
        disabled={approval.isPending}
        onChange={setSelectedId}
      />
      <Card>
        <CardList>
          {ABILITIES.map(({ icon, label }) => (
            <CardRow key={label} leading={<Icon path={icon} />} label={label} />
          ))}
        </CardList>
      </Card>
      {approval.error && <Banner tone="error">{getApprovalErrorMessage(approval.error)}</Banner>}
      <Button
        variant="primary"
        requiresConnection
        isLoading={approval.isPending}
        onClick={() => approval.mutate()}
      >
        Approve
      </Button>
      <Button to="/">Cancel</Button>
    </StandalonePage>
  );
}
