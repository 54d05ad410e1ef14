import { useAccountState, useSessionState } from '@hopword/client/react';
import { formatUrl } from '@hopword/core';
import { AppText } from '../../components/AppText';
import { LetterTile } from '../../components/LetterTile';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen, ScrollContent } from '../../components/Screen';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { SignOutButton } from '../../components/SignOutButton';
import { TitleBar } from '../../components/TitleBar';
import { useServices } from '../../context/ServicesContext';
import { useDockInset } from '../../navigation/dockLayout';
import { AppearanceCard } from './components/AppearanceCard';
import { BrowserCard } from './components/BrowserCard';
import { PreferencesCard } from './components/PreferencesCard';
import { WorkspaceCard } from './components/WorkspaceCard';

export function SettingsScreen({ navigation }) {
  const user = useAccountState((state) => state.user);
  const serverUrl = useSessionState((state) => state.serverUrl);
  const { appVersion } = useServices();
  const dockInset = useDockInset();

  return (
    <Screen>
      <TitleBar title="Settings" />
      <OfflineBanner />
      <ScrollContent bottomInset={dockInset}>
        <SettingsCard
          tile={<LetterTile text={user.displayName} />}
          title={user.displayName}
          caption={user.email}
        >
          <SettingsRow
            label="Manage account"
            caption="Name, password and signed-in devices"
            onPress={() => navigation.navigate('Account')}
          />
        </SettingsCard>
        <WorkspaceCard />
        <PreferencesCard />
        <AppearanceCard />
        <BrowserCard />
        <SignOutButton variant="destructive" icon="logout" />
        <AppText variant="caption" color="secondaryText" isCentered>
          Hopword {appVersion} · {formatUrl(serverUrl)}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
