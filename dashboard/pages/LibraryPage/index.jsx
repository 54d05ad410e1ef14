import { useAccess, useClient, useLibraryState, useTags } from '@hopword/client/react';
import { canCreateLink, FILTERS, formatCount, getFilter } from '@hopword/core';
import { mdiPlus } from '@mdi/js';
import clsx from 'clsx';
import { flushSync } from 'react-dom';
import {
  Button,
  Caption,
  NavigationChips,
  PageHeader,
  RequireLibrary,
} from '../../components/index.js';
import { useLinkOpener } from '../../hooks/useLinkOpener.js';
import { useShortcut } from '../../hooks/useShortcut.js';
import { getLibraryPath } from '../../utils/paths.js';
import { EmptyList } from './components/EmptyList.jsx';
import { LibrarySearchField } from './components/LibrarySearchField.jsx';
import { LinkDetailsPanel } from './components/LinkDetailsPanel.jsx';
import { LinkList } from './components/LinkList.jsx';
import { RecentSearches, SearchSuggestions } from './components/SearchChips.jsx';
import { useLibraryResults } from './hooks/useLibraryResults.js';
import { useLibraryView } from './hooks/useLibraryView.js';
import { useLinkShortcuts } from './hooks/useLinkShortcuts.js';
import { useSelection } from './hooks/useSelection.js';
import styles from './index.module.css';

function LibraryHeader({ view, results }) {
  const access = useAccess();
  const isReady = useLibraryState((state) => state.status === 'ready');
  const tagName = useTags().find(({ id }) => id === view.tagId)?.name ?? 'Tag';
  const filterItems = FILTERS.map(({ id, label }) => ({
    label,
    to: getLibraryPath({ filterId: id }),
    isCurrent: id === view.filterId,
  }));
  return (
    <>
      <PageHeader
        title={access.workspace.name}
        section={view.tagId ? tagName : getFilter(view.filterId).label}
      >
        <Caption role="status" className={styles.count}>
          {isReady && formatCount(results.links.length, results.isSearching ? 'result' : 'link')}
        </Caption>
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
      <NavigationChips label="Filters" items={filterItems} className={styles.filters} />
    </>
  );
}

export function LibraryPage() {
  const { settings } = useClient();
  const { openGoPath } = useLinkOpener();
  const { view, setQuery, showDetails } = useLibraryView();
  const results = useLibraryResults(view);
  const listKey = getLibraryPath({ ...view, linkId: null });
  const selection = useSelection(results.links, listKey, view.linkId);
  const { selectedIndex, selectedLink, selectIndex, focusSelectedRow } = selection;

  const recordSearch = () => settings.addRecentSearch(view.query);

  async function closeDetails() {
    await showDetails(null);
    focusSelectedRow();
  }

  function toggleDetails(link) {
    if (link.id === view.linkId) closeDetails();
    else showDetails(link.id);
  }

  function moveSelection(offset) {
    const link = selectIndex(selectedIndex + offset);
    if (link && view.linkId) showDetails(link.id);
  }

  const moveFocus = (offset) => (event) => {
    if (event.target.closest('[data-link-id]')) flushSync(() => moveSelection(offset));
    focusSelectedRow();
  };

  function openSelectedLink() {
    recordSearch();
    openGoPath(results.getGoPath(selectedLink));
  }

  useShortcut('ArrowDown', moveFocus(1));
  useShortcut('ArrowUp', moveFocus(-1));
  useShortcut('Escape', view.linkId ? closeDetails : () => setQuery(''));
  useLinkShortcuts({ onToggleDetails: toggleDetails, onDeleted: closeDetails });

  return (
    <div className={clsx(styles.page, view.linkId && styles.withDetails)}>
      <div className={styles.library}>
        <LibraryHeader view={view} results={results} />
        <LibrarySearchField
          query={view.query}
          freeKeyword={results.search.freeKeyword}
          selectedLink={selectedLink}
          hasAutoFocus={!view.linkId}
          onChange={setQuery}
          onMove={moveSelection}
          onOpen={openSelectedLink}
          onLeave={focusSelectedRow}
        />
        {results.isSearching ? (
          <SearchSuggestions view={view} results={results} />
        ) : (
          <RecentSearches onSelect={setQuery} />
        )}
        {results.links.length > 0 ? (
          <LinkList
            results={results}
            selection={selection}
            detailsLinkId={view.linkId}
            onOpened={recordSearch}
            onToggleDetails={toggleDetails}
          />
        ) : (
          <RequireLibrary>
            <EmptyList view={view} results={results} />
          </RequireLibrary>
        )}
      </div>
      {view.linkId && <LinkDetailsPanel linkId={view.linkId} onClose={closeDetails} />}
    </div>
  );
}
