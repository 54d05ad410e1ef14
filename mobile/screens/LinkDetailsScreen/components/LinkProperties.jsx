import { formatDate, formatRelativeTime } from '@hopword/core';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useStyles } from '../../../context/ThemeContext';

function describeResolution({ status, destination, keyword }) {
  if (status === 'found') return destination;
  return status === 'unknown' ? `go/${keyword}, which doesn't exist` : 'Itself, in a circle';
}

export function LinkProperties({ link, aliasResolution }) {
  const styles = useStyles(createStyles);
  const properties = [
    ['URL', link.url],
    aliasResolution && ['Leads to', describeResolution(aliasResolution)],
    link.urlTemplate && ['Template', link.urlTemplate],
    ['Creator', link.creatorName ?? 'Former member'],
    ['Created', formatDate(link.createdAt)],
    ['Updated', formatRelativeTime(link.updatedAt)],
    ['Uses', link.useCount.toLocaleString()],
  ].filter(Boolean);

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
