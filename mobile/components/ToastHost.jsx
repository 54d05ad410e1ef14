import { useToasts } from '@hopword/client/react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useDockInset } from '../navigation/dockLayout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const TONE_ICONS = {
  success: { name: 'check-circle-outline', color: 'successText' },
  error: { name: 'alert-circle-outline', color: 'errorText' },
  info: { name: 'information-outline', color: 'secondaryText' },
};

function Toast({ message, tone, action }) {
  const styles = useStyles(createStyles);
  useAnnouncement(message);
  return (
    <Animated.View entering={FadeInDown} exiting={FadeOut} style={styles.toast}>
      <Icon size="lg" {...TONE_ICONS[tone]} />
      <AppText role="alert" variant="strong" numberOfLines={3} style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" {...action} />}
    </Animated.View>
  );
}

export function ToastHost() {
  const styles = useStyles(createStyles);
  const toasts = useToasts();
  const insets = useSafeAreaInsets();
  const dockInset = useDockInset();
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom: dockInset }]}
    >
      {toasts.map((toast) => (
        <Toast key={toast.id} {...toast} />
      ))}
    </KeyboardStickyView>
  );
}

const createStyles = ({ card, colors, radii, sizes, spacing }) => ({
  host: { position: 'absolute', left: 0, right: 0, gap: spacing.sm, padding: spacing.md },
  toast: {
    ...card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.cardPadding,
    borderRadius: radii.lg,
    borderColor: colors.accentBorder,
    backgroundColor: colors.controlBackground,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flex: 1, marginVertical: sizes.cardPadding },
});
