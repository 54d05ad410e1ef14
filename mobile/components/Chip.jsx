import { View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is 'plain', 'selected' or 'outlined'. Without `onPress`, it is only a label. */
export function Chip({ label, icon, trailingIcon, variant = 'plain', ...props }) {
  const styles = useStyles(createStyles);
  const color = variant === 'selected' ? 'accentText' : 'secondaryText';
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.touchTarget} {...props}>
      <View style={[styles.chip, styles[variant]]}>
        {icon && <Icon name={icon} size="xs" color={color} />}
        <AppText variant="detail" color={color} numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size="xs" color={color} />}
      </View>
    </Container>
  );
}

export function ChipGroup(props) {
  const styles = useStyles(createStyles);
  return <View style={styles.group} {...props} />;
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  plain: { backgroundColor: colors.controlBackground, borderColor: colors.controlBackground },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accentBorder },
  outlined: { borderColor: colors.divider },
});
