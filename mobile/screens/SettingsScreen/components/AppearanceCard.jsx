import { COLOR_SCHEME_OPTIONS } from '@hopword/client';
import { useClient, useSettings } from '@hopword/client/react';
import { ACCENTS } from '@hopword/core';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SettingsCard } from '../../../components/SettingsCard';
import { Touchable } from '../../../components/Touchable';
import { useStyles } from '../../../context/ThemeContext';

const SWATCH_SIZE = 30;

export function AppearanceCard() {
  const styles = useStyles(createStyles);
  const { updateSettings } = useClient().settings;
  const { colorScheme, accentId } = useSettings();

  return (
    <SettingsCard icon="palette-outline" title="Appearance">
      <SegmentedControl
        label="Color scheme"
        options={COLOR_SCHEME_OPTIONS}
        value={colorScheme}
        onChange={(value) => updateSettings({ colorScheme: value })}
      />
      <View role="radiogroup" aria-label="Accent color" style={styles.swatches}>
        {ACCENTS.map(({ id, label, color }) => (
          <Touchable
            key={id}
            role="radio"
            aria-label={label}
            aria-checked={id === accentId}
            onPress={() => updateSettings({ accentId: id })}
            style={styles.touchTarget}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {id === accentId && <Icon name="check" size="sm" color="onAccentText" />}
            </View>
          </Touchable>
        ))}
      </View>
    </SettingsCard>
  );
}

const createStyles = ({ radii, sizes }) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  touchTarget: {
    width: '25%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
