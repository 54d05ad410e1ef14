import { getErrorMessage } from '@hopword/client';
import { useMemberships } from '@hopword/client/react';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { CardRow } from '../../../components/CardRow';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { SearchField } from '../../../components/SearchField';
import { useStyles } from '../../../context/ThemeContext';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { MemberSheet } from './MemberSheet';
import { MemberSummary } from './MemberSummary';

export function MembersSection() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [selectedMembership, setSelectedMembership] = useState(null);
  const { memberships, isPending, error, refetch, ...mutations } = useMemberships(query);
  const refreshControl = useRefreshControl(refetch);

  const emptyState =
    isPending || error ? (
      <LoadingState
        subject="the members"
        errorMessage={error && getErrorMessage(error)}
        onRetry={refetch}
      />
    ) : (
      <EmptyState
        icon="account-search-outline"
        title="Nobody matches"
        hint="Search by name or email address."
      />
    );

  return (
    <>
      <View style={styles.toolbar}>
        <SearchField
          label="Search members"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
        <Button
          icon="account-plus-outline"
          label="Invite"
          requiresConnection
          onPress={() => navigation.navigate('InviteMembers')}
          style={styles.button}
        />
      </View>
      <CardList
        data={memberships}
        refreshControl={refreshControl}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => (
          <CardRow
            accessibilityHint="Shows role and removal options"
            onPress={() => setSelectedMembership(item)}
          >
            <MemberSummary membership={item} />
          </CardRow>
        )}
      />
      {selectedMembership && (
        <MemberSheet
          membership={selectedMembership}
          mutations={mutations}
          onClosed={() => setSelectedMembership(null)}
        />
      )}
    </>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  toolbar: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  search: { flex: 1 },
  button: { minHeight: sizes.touchTarget },
});
