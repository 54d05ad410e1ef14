import { useAccount, useClient, useWorkspace } from '@hopword/client/react';
import { MEMBER_PERMISSIONS } from '@hopword/core';
import { useNavigation } from '@react-navigation/native';
import { LetterTile } from '../../../components/LetterTile';
import { ScrollContent } from '../../../components/Screen';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow, ToggleRow } from '../../../components/SettingsRow';

export function GeneralSection() {
  const navigation = useNavigation();
  const account = useAccount();
  const workspace = useWorkspace();
  const { toasts } = useClient();
  const saveChanges = (changes) =>
    toasts.runAction(() => account.updateWorkspace(workspace.id, changes));

  return (
    <ScrollContent>
      <SettingsCard tile={<LetterTile text={workspace.name} />} title={workspace.name}>
        <SettingsRow
          label="Rename workspace"
          requiresConnection
          onPress={() => navigation.navigate('RenameWorkspace')}
        />
      </SettingsCard>
      <SettingsCard
        icon="shield-account-outline"
        title="Permissions"
        caption="Only admins change a locked link"
      >
        {MEMBER_PERMISSIONS.map(({ field, label }) => (
          <ToggleRow
            key={field}
            label={label}
            value={workspace[field]}
            requiresConnection
            onChange={(value) => saveChanges({ [field]: value })}
          />
        ))}
      </SettingsCard>
    </ScrollContent>
  );
}
