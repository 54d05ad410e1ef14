import { FILTERS } from '@hopword/core';
import { ScrollView } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useStyles } from '../../../context/ThemeContext';

export function FilterChips({ selectedId, onSelect }) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {FILTERS.map(({ id, label }) => (
        <Chip
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          label={label}
          variant={id === selectedId ? 'selected' : 'plain'}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
