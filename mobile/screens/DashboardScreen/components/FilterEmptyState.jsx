import { EmptyState } from '../../../components/EmptyState';

const FILTER_ICONS = {
  all: 'link-variant',
  favorites: 'star-outline',
  recent: 'history',
  top: 'trending-up',
  pinned: 'pin-outline',
  mine: 'account-outline',
  locked: 'lock-outline',
};

export function FilterEmptyState({ filter, canCreate, onCreate, onShowAll }) {
  const content = {
    icon: FILTER_ICONS[filter.id],
    title: filter.emptyTitle,
    hint: filter.emptyHint,
  };
  if (filter.id !== 'all') {
    return (
      <EmptyState
        {...content}
        action={{ variant: 'secondary', label: 'Show all links', onPress: onShowAll }}
      />
    );
  }
  if (!canCreate) {
    return <EmptyState {...content} hint="The links that your admins add appear here." />;
  }
  return (
    <EmptyState
      {...content}
      action={{
        icon: 'plus',
        label: 'Create go link',
        requiresConnection: true,
        onPress: onCreate,
      }}
    />
  );
}
