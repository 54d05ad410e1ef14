import { useSessionState } from '@hopword/client/react';
import { Platform } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { useServices } from '../../../context/ServicesContext';

const SETUP_HINT =
  Platform.OS === 'ios'
    ? "Turn on Hopword under Extensions in Safari's settings, then type go/wiki in the address bar."
    : 'Add the Hopword extension to Firefox, then type go/wiki in the address bar.';

export function BrowserCard() {
  const { browser } = useServices();
  const serverUrl = useSessionState((state) => state.serverUrl);
  return (
    <SettingsCard icon="web" title="In your browser">
      <AppText variant="caption" color="secondaryText">
        {SETUP_HINT}
      </AppText>
      <SettingsRow
        label="Open the setup guide"
        icon="open-in-new"
        onPress={() => browser.openInBrowser(`${serverUrl}/app/settings/browser`)}
      />
    </SettingsCard>
  );
}
