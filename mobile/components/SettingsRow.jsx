import { Switch, View } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

/** `children` replace the trailing `icon`. */
export function SettingsRow(props) {
  const {
    label,
    caption,
    icon = 'chevron-right',
    isDestructive,
    children,
    ...touchableProps
  } = props;
  const styles = useStyles(createStyles);
  return (
    <Touchable style={styles.row} {...touchableProps}>
      <RowText label={label} caption={caption} color={isDestructive ? 'errorText' : undefined} />
      {children ?? <Icon name={icon} color={isDestructive ? 'errorText' : 'secondaryText'} />}
    </Touchable>
  );
}

/** The whole row is the control, so the switch itself only shows the state. */
export function ToggleRow({ value, onChange, ...props }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <SettingsRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...props}>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={colors.switchThumb}
          trackColor={{ true: colors.accent, false: colors.switchTrack }}
          ios_backgroundColor={colors.switchTrack}
        />
      </View>
    </SettingsRow>
  );
}

const createStyles = ({ settingsRow }) => ({
  row: settingsRow,
  indicator: { pointerEvents: 'none' },
});
