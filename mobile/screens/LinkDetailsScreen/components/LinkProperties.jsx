import { listLinkProperties } from '@hopword/core';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useStyles } from '../../../context/ThemeContext';

export function LinkProperties({ link, aliasResolution }) {
  const styles = useStyles(createStyles);
  const properties = listLinkProperties({ link, aliasResolution });

  return (
    <View style={styles.card}>
      {properties.map(([label, value]) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.row}>
          <AppText color="secondaryText" style={styles.label}>
            {label}
          </AppText>
          <AppText selectable style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ card, spacing }) => ({
  card: { ...card, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.md },
  label: { flexShrink: 0 },
  value: { flex: 1, textAlign: 'right' },
});
