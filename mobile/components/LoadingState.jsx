import { View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { EmptyState } from './EmptyState';

const SKELETON_OPACITIES = [1, 0.7, 0.4];

/** Placeholder rows while a list loads, or `errorMessage` with Retry once loading has failed. */
export function LoadingState({ subject, errorMessage, onRetry }) {
  const styles = useStyles(createStyles);
  if (errorMessage) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        title={`Couldn't load ${subject}`}
        hint={errorMessage}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={`Loading ${subject}`} style={styles.list}>
      {SKELETON_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.row, { opacity }]} />
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  list: { gap: spacing.sm },
  row: {
    height: sizes.tile + 2 * spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.controlBackground,
  },
});
