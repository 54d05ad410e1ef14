import {
  useAccount,
  useAccountState,
  useAuthOptions,
  useClient,
  useSchemaForm,
  useSessions,
} from '@hopword/client/react';
import { MIN_PASSWORD_LENGTH, passwordChangeSchema, profileSchema } from '@hopword/core';
import { mdiAccountOutline, mdiAccountRemoveOutline, mdiKeyOutline, mdiLogout } from '@mdi/js';
import { useNavigate } from 'react-router';
import {
  Button,
  ButtonRow,
  Card,
  Form,
  FormError,
  PasswordField,
  SubmitButton,
  TextField,
} from '../../components/index.js';
import { DeleteAccountButton } from './components/DeleteAccountButton.jsx';
import { DevicesCard } from './components/DevicesCard.jsx';

function ProfileCard({ user }) {
  const navigate = useNavigate();
  const { auth, toasts } = useClient();
  const account = useAccount();
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: { displayName: user.displayName },
    async onSubmit(changes) {
      await account.updateProfile(changes);
      toasts.showToast({ message: 'Saved your name' });
    },
  });

  async function signOut() {
    // Whoever signs in next starts at the library, not at this page.
    if (await toasts.runAction(auth.signOut)) navigate('/sign-in', { replace: true });
  }

  return (
    <Card icon={mdiAccountOutline} title="Profile" caption={user.email}>
      <Form form={form}>
        <TextField
          form={form}
          name="displayName"
          label="Your name"
          hint="Teammates see it on the links that you create."
          autoComplete="name"
        />
        <FormError form={form} />
        <ButtonRow>
          <SubmitButton form={form} requiresConnection>
            Save name
          </SubmitButton>
          <Button icon={mdiLogout} requiresConnection onClick={signOut}>
            Sign out
          </Button>
        </ButtonRow>
      </Form>
    </Card>
  );
}

function PasswordCard({ user, onChanged }) {
  const { toasts } = useClient();
  const { api } = useAccount();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(values) {
      await api.changePassword(values);
      form.reset();
      onChanged();
      toasts.showToast({ message: 'Changed your password' });
    },
  });
  return (
    <Card
      icon={mdiKeyOutline}
      title="Password"
      caption="Changing it signs you out everywhere else."
    >
      <Form form={form}>
        {/* Password managers save the new password under this address. */}
        <input hidden readOnly autoComplete="username" value={user.email} />
        <PasswordField
          form={form}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
        />
        <PasswordField
          form={form}
          name="newPassword"
          label="New password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
          autoComplete="new-password"
        />
        <FormError form={form} />
        <ButtonRow>
          <SubmitButton form={form} requiresConnection>
            Change password
          </SubmitButton>
        </ButtonRow>
      </Form>
    </Card>
  );
}

export function AccountPage() {
  const user = useAccountState((state) => state.user);
  const arePasswordsEnabled = useAuthOptions()?.passwordsEnabled !== false;
  const sessionList = useSessions();
  return (
    <>
      <ProfileCard user={user} />
      {user.hasPassword && arePasswordsEnabled && (
        <PasswordCard user={user} onChanged={sessionList.refetch} />
      )}
      <DevicesCard sessionList={sessionList} />
      <Card
        icon={mdiAccountRemoveOutline}
        title="Delete account"
        caption="Your teams keep the links that you created."
        action={<DeleteAccountButton variant="danger" requiresConnection />}
      />
    </>
  );
}
