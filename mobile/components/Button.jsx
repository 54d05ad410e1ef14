import { ActivityIndicator } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TEXT_COLORS = {
  primary: 'buttonText',
  secondary: 'primaryText',
  destructive: 'errorText',
  text: 'accentText',
};

export function Button({ label, icon, variant = 'primary', isBusy = false, style, ...props }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || undefined}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size="sm" color={color} />}
      <AppText variant="strong" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  primary: { backgroundColor: colors.buttonBackground },
  secondary: { backgroundColor: colors.controlBackground },
  destructive: { backgroundColor: colors.controlBackground },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
});
