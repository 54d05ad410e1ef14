import { useAccess, useAccount, useAccountState } from '@hopword/client/react';
import { formatCount, isAdmin, ROLE_LABELS } from '@hopword/core';
import { useNavigation } from '@react-navigation/native';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';

export function WorkspaceCard() {
  const navigation = useNavigation();
  const account = useAccount();
  const access = useAccess();
  const invitationCount = useAccountState((state) => state.invitations.length);
  const runConfirmedAction = useConfirmedAction();
  const { name, role, membershipId } = access.workspace;

  function leaveWorkspace() {
    const confirmation = {
      title: `Leave ${name}?`,
      message: "The links that you created stay. You'll need an invitation to come back.",
      confirmLabel: 'Leave',
    };
    runConfirmedAction(confirmation, () => account.endMembership(membershipId));
  }

  return (
    <SettingsCard icon="account-group-outline" title={name} caption={ROLE_LABELS[role]}>
      {isAdmin(access) && (
        <SettingsRow
          label="Workspace settings"
          caption="Members, invitations and permissions"
          onPress={() => navigation.navigate('WorkspaceSettings')}
        />
      )}
      <SettingsRow
        label="Switch workspace"
        caption={invitationCount > 0 && `${formatCount(invitationCount, 'invitation')} waiting`}
        onPress={() => navigation.navigate('WorkspacePicker')}
      />
      <SettingsRow
        label="Leave workspace"
        icon="exit-run"
        isDestructive
        requiresConnection
        onPress={leaveWorkspace}
      />
    </SettingsCard>
  );
}
