import { useClient, useSettings } from '@hopword/client/react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { SectionLabel } from '../../../components/SectionLabel';
import { Touchable } from '../../../components/Touchable';
import { useStyles } from '../../../context/ThemeContext';

export function RecentSearches({ onSelect }) {
  const styles = useStyles(createStyles);
  const { settings } = useClient();
  const recentSearches = useSettings((state) => state.recentSearches);

  if (recentSearches.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title="Find any go link"
        hint="Search by keyword, title, description or tag. Start with tag: to search tags only."
      />
    );
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <SectionLabel>Recent searches</SectionLabel>
      {recentSearches.map(({ query }) => (
        <View key={query} style={styles.row}>
          <Touchable
            aria-label={`Search for ${query}`}
            onPress={() => onSelect(query)}
            style={styles.query}
          >
            <Icon name="history" color="secondaryText" />
            <AppText numberOfLines={1}>{query}</AppText>
          </Touchable>
          <IconButton
            icon="close"
            size="sm"
            color="secondaryText"
            label={`Remove ${query} from recent searches`}
            onPress={() => settings.removeRecentSearch(query)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const createStyles = ({ spacing }) => ({
  content: { padding: spacing.xs, paddingLeft: spacing.lg, paddingBottom: spacing.xxl },
  row: { flexDirection: 'row' },
  query: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
