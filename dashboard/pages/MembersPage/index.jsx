import { useMemberships } from '@hopword/client/react';
import { formatCount } from '@hopword/core';
import { mdiAccountMultipleOutline, mdiMagnify } from '@mdi/js';
import { useState } from 'react';
import {
  Button,
  Card,
  CardList,
  EmptyState,
  ErrorState,
  LoadingState,
  SearchField,
} from '../../components/index.js';
import { InvitationCard } from './components/InvitationCard.jsx';
import { MemberRow } from './components/MemberRow.jsx';

const PAGE_SIZE = 50;

function MembersCard() {
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { memberships, error, isPending, refetch, ...actions } = useMemberships(query);

  function renderEmptyList() {
    if (error) {
      return <ErrorState title="Couldn't load the members" error={error} onRetry={refetch} />;
    }
    if (isPending) return <LoadingState label="Loading members" />;
    return (
      <EmptyState
        icon={mdiMagnify}
        title="No matching people"
        hint="Search by name or email address."
      />
    );
  }

  return (
    <Card
      icon={mdiAccountMultipleOutline}
      title="Members"
      caption={!isPending && !error && formatCount(memberships.length, 'person', 'people')}
    >
      <SearchField label="Search members" value={query} onChange={setQuery} />
      {memberships.length === 0 ? (
        renderEmptyList()
      ) : (
        <CardList>
          {memberships.slice(0, visibleCount).map((membership) => (
            <MemberRow key={membership.id} membership={membership} actions={actions} />
          ))}
        </CardList>
      )}
      {memberships.length > visibleCount && (
        <Button onClick={() => setVisibleCount(visibleCount + PAGE_SIZE)}>Show more</Button>
      )}
    </Card>
  );
}

export function MembersPage() {
  return (
    <>
      <InvitationCard />
      <MembersCard />
    </>
  );
}
