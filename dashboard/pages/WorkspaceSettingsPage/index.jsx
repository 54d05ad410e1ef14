import { OFFLINE_WRITE_MESSAGE } from '@hopword/client';
import {
  useAccess,
  useAccount,
  useClient,
  useIsOffline,
  useSchemaForm,
} from '@hopword/client/react';
import { isAdmin, MEMBER_PERMISSIONS, workspaceSchema } from '@hopword/core';
import { mdiDomain, mdiExitToApp, mdiShieldAccountOutline, mdiSwapHorizontal } from '@mdi/js';
import { useState } from 'react';
import {
  Button,
  ButtonRow,
  Card,
  ConfirmDialog,
  Form,
  FormError,
  SubmitButton,
  Switch,
  TextField,
} from '../../components/index.js';

function NameForm({ workspace }) {
  const account = useAccount();
  const { toasts } = useClient();
  const form = useSchemaForm({
    schema: workspaceSchema,
    defaultValues: { name: workspace.name },
    async onSubmit(changes) {
      await account.updateWorkspace(workspace.id, changes);
      toasts.showToast({ message: 'Renamed the workspace' });
    },
  });
  return (
    <Form form={form}>
      <TextField
        form={form}
        name="name"
        label="Workspace name"
        hint="Addresses that people have shared keep working after a rename."
      />
      <FormError form={form} />
      <ButtonRow>
        <SubmitButton form={form} requiresConnection>
          Save name
        </SubmitButton>
      </ButtonRow>
    </Form>
  );
}

function PermissionsCard({ workspace }) {
  const account = useAccount();
  const { toasts } = useClient();
  const isOffline = useIsOffline();
  return (
    <Card
      icon={mdiShieldAccountOutline}
      title="Permissions"
      caption="Admins can always change any link."
    >
      {MEMBER_PERMISSIONS.map(({ field, label, caption }) => (
        <Switch
          key={field}
          label={label}
          caption={caption}
          checked={workspace[field]}
          disabled={isOffline}
          title={isOffline ? OFFLINE_WRITE_MESSAGE : undefined}
          onChange={(isAllowed) =>
            toasts.runAction(() => account.updateWorkspace(workspace.id, { [field]: isAllowed }))
          }
        />
      ))}
    </Card>
  );
}

function LeaveCard({ workspace }) {
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const leaveButton = (
    <Button variant="danger" requiresConnection onClick={() => setIsConfirming(true)}>
      Leave workspace
    </Button>
  );
  return (
    <Card
      icon={mdiExitToApp}
      title="Leave"
      caption="The links that you created stay."
      action={leaveButton}
    >
      {isConfirming && (
        <ConfirmDialog
          title={`Leave ${workspace.name}?`}
          confirmLabel="Leave"
          onConfirm={() => account.endMembership(workspace.membershipId)}
          onClose={() => setIsConfirming(false)}
        >
          You'll need a new invitation to come back.
        </ConfirmDialog>
      )}
    </Card>
  );
}

export function WorkspaceSettingsPage() {
  const access = useAccess();
  const { workspace } = access;
  const switchButton = (
    <Button icon={mdiSwapHorizontal} to="/workspaces">
      Switch workspace
    </Button>
  );
  return (
    <>
      <Card
        icon={mdiDomain}
        title={workspace.name}
        caption={isAdmin(access) ? "You're an admin" : "You're a member"}
        action={switchButton}
      >
        {isAdmin(access) && <NameForm workspace={workspace} />}
      </Card>
      {isAdmin(access) && <PermissionsCard workspace={workspace} />}
      <LeaveCard workspace={workspace} />
    </>
  );
}
