import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useStyles } from '../../context/ThemeContext';
import { RecentSearches } from './components/RecentSearches';
import { SearchResults } from './components/SearchResults';
import { useLinkSearch } from './hooks/useLinkSearch';

export function SearchScreen({ navigation, route }) {
  const styles = useStyles(createStyles);
  const search = useLinkSearch(route.params?.query ?? '');

  return (
    <Screen>
      <View style={styles.header}>
        <SearchField
          label="Search go links"
          value={search.query}
          onChangeText={search.setQuery}
          onClear={search.clearQuery}
          onSubmitEditing={search.openFirstResult}
          autoFocus
          style={styles.field}
        />
        <Button variant="text" label="Cancel" onPress={navigation.goBack} />
      </View>
      <OfflineBanner />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {search.hasQuery ? (
          <SearchResults query={search.query} result={search.result} onOpen={search.openResult} />
        ) : (
          <RecentSearches onSelect={search.setQuery} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  header: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  field: { flex: 1 },
  body: { flex: 1 },
});
