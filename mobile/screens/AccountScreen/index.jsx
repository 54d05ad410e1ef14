import { useAccountState, useAuthOptions, useClient } from '@hopword/client/react';
import { Button } from '../../components/Button';
import { LetterTile } from '../../components/LetterTile';
import { NavigationBar } from '../../components/NavigationBar';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen, ScrollContent } from '../../components/Screen';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { DevicesCard } from './components/DevicesCard';

const DELETE_CONFIRMATION = {
  title: 'Delete your account?',
  message:
    "Your teams keep the links that you created. A workspace with no other members is deleted. This can't be undone.",
  confirmLabel: 'Delete account',
};

export function AccountScreen({ navigation }) {
  const { auth } = useClient();
  const user = useAccountState((state) => state.user);
  const { passwordsEnabled = true } = useAuthOptions() ?? {};
  const runConfirmedAction = useConfirmedAction();

  return (
    <Screen>
      <NavigationBar title="Account" />
      <OfflineBanner />
      <ScrollContent>
        <SettingsCard
          tile={<LetterTile text={user.displayName} />}
          title={user.displayName}
          caption={user.email}
        >
          <SettingsRow
            label="Change name"
            requiresConnection
            onPress={() => navigation.navigate('EditName')}
          />
          {user.hasPassword && passwordsEnabled && (
            <SettingsRow
              label="Change password"
              requiresConnection
              onPress={() => navigation.navigate('ChangePassword')}
            />
          )}
        </SettingsCard>
        <DevicesCard />
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label="Delete account"
          requiresConnection
          onPress={() => runConfirmedAction(DELETE_CONFIRMATION, auth.deleteAccount)}
        />
      </ScrollContent>
    </Screen>
  );
}
