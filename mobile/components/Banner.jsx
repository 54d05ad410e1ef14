import { View } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const BANNER_PADDING = 10;

/** `tone` is 'error' or 'warning'. `action` holds the props of an optional button. */
export function Banner({
  tone = 'error',
  icon = 'alert-circle-outline',
  message,
  action,
  isAnnounced = true,
  style,
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  useAnnouncement(isAnnounced && message);
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Fill`] }, style]}>
      <Icon name={icon} size="xs" color={`${tone}Text`} />
      <AppText role="alert" variant="detail" color={`${tone}Text`} style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const createStyles = ({ radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  message: { flex: 1, paddingVertical: BANNER_PADDING },
});
