import { useAccess } from '@hopword/client/react';
import { canCreateLink, getFilter } from '@hopword/core';
import { mdiMagnify, mdiPlus, mdiPound } from '@mdi/js';
import { Button, EmptyState } from '../../../components/index.js';
import { FILTER_ICONS } from '../../../utils/filterIcons.js';
import { getCreatePath } from '../../../utils/paths.js';

const FILTERS_WITH_CREATE_BUTTON = ['all', 'mine'];

function CreateButton({ keyword }) {
  if (!canCreateLink(useAccess())) return null;
  return (
    <Button variant="primary" icon={mdiPlus} to={getCreatePath(keyword)} requiresConnection>
      <span className="truncated">{keyword ? `Create go/${keyword}?` : 'Create a go link'}</span>
    </Button>
  );
}

export function EmptyList({ view, results: { isSearching, search } }) {
  const showAllButton = <Button to="/">Show all links</Button>;

  if (isSearching) {
    return (
      <EmptyState
        icon={mdiMagnify}
        title="No matching links"
        hint="Search by keyword, title or description, or type tag: and a tag's name."
      >
        {search.freeKeyword && <CreateButton keyword={search.freeKeyword} />}
      </EmptyState>
    );
  }
  if (view.tagId) {
    return (
      <EmptyState
        icon={mdiPound}
        title="No links with this tag"
        hint="Add a tag when you create or edit a link."
      >
        {showAllButton}
      </EmptyState>
    );
  }
  const { id, emptyTitle, emptyHint } = getFilter(view.filterId);
  return (
    <EmptyState icon={FILTER_ICONS[id]} title={emptyTitle} hint={emptyHint}>
      {FILTERS_WITH_CREATE_BUTTON.includes(id) ? <CreateButton /> : showAllButton}
    </EmptyState>
  );
}
