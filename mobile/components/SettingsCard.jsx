import { View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** `tile` replaces the tile that `icon` would draw. */
export function SettingsCard({ icon, tile, title, caption, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        {tile ?? <IconTile icon={icon} />}
        <View style={styles.title}>
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {caption && (
            <AppText variant="caption" color="secondaryText">
              {caption}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const createStyles = ({ card, spacing }) => ({
  card: { ...card, gap: spacing.sm, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  title: { flex: 1 },
});
