import { useIsOffline } from '@hopword/client/react';
import { useIsFocused } from '@react-navigation/native';
import { useStyles } from '../context/ThemeContext';
import { Banner } from './Banner';

export function OfflineBanner({ message = "You're offline. Saved links still open.", style }) {
  const styles = useStyles(createStyles);
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  if (!isOffline) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={message}
      isAnnounced={isFocused}
      style={style ?? styles.banner}
    />
  );
}

const createStyles = ({ spacing }) => ({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
