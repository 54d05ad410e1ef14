import { useAccess, useLibraryState, useTags } from '@hopword/client/react';
import { canCreateLink, FILTERS, formatCount, getFilter } from '@hopword/core';
import { mdiPlus } from '@mdi/js';
import { Button, Caption, NavigationChips, PageHeader } from '../../../components/index.js';
import { getLibraryPath } from '../../../utils/paths.js';
import styles from './LibraryHeader.module.css';

export function LibraryHeader({ view, linkCount }) {
  const access = useAccess();
  const isReady = useLibraryState((state) => state.status === 'ready');
  const tagName = useTags().find(({ id }) => id === view.tagId)?.name ?? 'Tag';
  return (
    <PageHeader
      title={access.workspace.name}
      section={view.tagId ? tagName : getFilter(view.filterId).label}
    >
      {isReady && <Caption className={styles.count}>{formatCount(linkCount, 'link')}</Caption>}
      {canCreateLink(access) && (
        <Button
          variant="primary"
          icon={mdiPlus}
          to="/create"
          title="Create link (N)"
          requiresConnection
          className={styles.createButton}
        >
          <span>Create link</span>
        </Button>
      )}
    </PageHeader>
  );
}

/** The sidebar's filters, for a narrow window. */
export function FilterChips({ view }) {
  const items = FILTERS.map(({ id, label }) => ({
    label,
    to: getLibraryPath({ filterId: id }),
    isCurrent: id === view.filterId,
  }));
  return <NavigationChips label="Filters" items={items} className={styles.filters} />;
}
