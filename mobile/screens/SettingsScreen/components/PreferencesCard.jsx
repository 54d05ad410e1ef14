import { useClient, useSettings } from '@hopword/client/react';
import { formatCount } from '@hopword/core';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow, ToggleRow } from '../../../components/SettingsRow';

export function PreferencesCard() {
  const { settings, toasts } = useClient();
  const { preferNativeApp, widgetSuggestions, recentSearches } = useSettings();

  function clearRecentSearches() {
    settings.clearRecentSearches();
    toasts.showToast({ message: 'Recent searches cleared' });
  }

  return (
    <SettingsCard icon="tune-variant" title="On this phone">
      <ToggleRow
        label="Prefer native app when opening"
        caption="Use a site's own app if it's installed"
        value={preferNativeApp}
        onChange={(value) => settings.updateSettings({ preferNativeApp: value })}
      />
      <ToggleRow
        label="Widget suggestions"
        caption="Show three links that you open often"
        value={widgetSuggestions}
        onChange={(value) => settings.updateSettings({ widgetSuggestions: value })}
      />
      <SettingsRow
        label="Clear recent searches"
        caption={`${formatCount(recentSearches.length, 'search', 'searches')} saved`}
        icon="broom"
        onPress={clearRecentSearches}
      />
    </SettingsCard>
  );
}
