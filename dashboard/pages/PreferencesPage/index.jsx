import { COLOR_SCHEME_OPTIONS } from '@hopword/client';
import { useClient, useSettings } from '@hopword/client/react';
import { ACCENTS, formatCount } from '@hopword/core';
import { mdiHistory, mdiPaletteOutline } from '@mdi/js';
import { Button, Card, SectionLabel, SegmentedControl } from '../../components/index.js';
import styles from './index.module.css';

function AccentPicker({ value, onChange }) {
  return (
    <fieldset>
      <SectionLabel as="legend">Accent color</SectionLabel>
      <div className={styles.swatches}>
        {ACCENTS.map(({ id, label, color }) => (
          <input
            key={id}
            type="radio"
            name="accent"
            aria-label={label}
            title={label}
            checked={id === value}
            className={styles.swatch}
            style={{ color }}
            onChange={() => onChange(id)}
          />
        ))}
      </div>
    </fieldset>
  );
}

export function PreferencesPage() {
  const { updateSettings, clearRecentSearches } = useClient().settings;
  const settings = useSettings();
  const searchCount = settings.recentSearches.length;
  return (
    <>
      <Card icon={mdiPaletteOutline} title="Appearance" caption="For this browser only.">
        <SegmentedControl
          label="Theme"
          options={COLOR_SCHEME_OPTIONS}
          value={settings.colorScheme}
          onChange={(colorScheme) => updateSettings({ colorScheme })}
        />
        <AccentPicker
          value={settings.accentId}
          onChange={(accentId) => updateSettings({ accentId })}
        />
      </Card>
      <Card
        icon={mdiHistory}
        title="Recent searches"
        caption={`${formatCount(searchCount, 'search', 'searches')} kept in this browser`}
        action={
          <Button disabled={searchCount === 0} onClick={clearRecentSearches}>
            Clear recent searches
          </Button>
        }
      />
    </>
  );
}
