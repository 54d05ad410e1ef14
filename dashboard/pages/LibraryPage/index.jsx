import { useClient } from '@hopword/client/react';
import clsx from 'clsx';
import { useRef } from 'react';
import { flushSync } from 'react-dom';
import { RequireLibrary } from '../../components/index.js';
import { useLinkOpener } from '../../hooks/useLinkOpener.js';
import { useShortcut } from '../../hooks/useShortcut.js';
import { getLibraryPath } from '../../utils/paths.js';
import { EmptyList } from './components/EmptyList.jsx';
import { FilterChips, LibraryHeader } from './components/LibraryHeader.jsx';
import { LibrarySearchField } from './components/LibrarySearchField.jsx';
import { LinkDetailsPanel } from './components/LinkDetailsPanel.jsx';
import { LinkList } from './components/LinkList.jsx';
import { RecentSearches, SearchSuggestions } from './components/SearchChips.jsx';
import { useLibraryResults } from './hooks/useLibraryResults.js';
import { useLibraryView } from './hooks/useLibraryView.js';
import { useLinkShortcuts } from './hooks/useLinkShortcuts.js';
import { useSelection } from './hooks/useSelection.js';
import styles from './index.module.css';

export function LibraryPage() {
  const { settings } = useClient();
  const { openGoPath } = useLinkOpener();
  const searchRef = useRef(null);
  const { view, setQuery, showDetails } = useLibraryView();
  const results = useLibraryResults(view);
  const listKey = getLibraryPath({ ...view, linkId: null });
  const selection = useSelection(results.links, listKey, view.linkId);
  const { selectedIndex, selectedLink, selectIndex, focusSelectedRow } = selection;

  function repeatSearch(query) {
    setQuery(query);
    searchRef.current.focus();
  }

  function handleRowOpened({ nativeEvent }) {
    settings.addRecentSearch(view.query);
    // Whatever the user types on coming back is the next search, not a shortcut.
    if (nativeEvent.pointerType === 'mouse') searchRef.current.select();
  }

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
    settings.addRecentSearch(view.query);
    searchRef.current.select();
    openGoPath(results.getGoPath(selectedLink));
  }

  useShortcut('ArrowDown', moveFocus(1));
  useShortcut('ArrowUp', moveFocus(-1));
  useShortcut('Escape', view.linkId ? closeDetails : () => setQuery(''));
  useLinkShortcuts({ onToggleDetails: toggleDetails, onDeleted: closeDetails });

  return (
    <div className={clsx(styles.page, view.linkId && styles.withDetails)}>
      <div className={styles.library}>
        <LibraryHeader view={view} linkCount={results.scopeCount} />
        <LibrarySearchField
          ref={searchRef}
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
          <>
            <FilterChips view={view} />
            <RecentSearches onSelect={repeatSearch} />
          </>
        )}
        {results.links.length > 0 ? (
          <LinkList
            results={results}
            selection={selection}
            detailsLinkId={view.linkId}
            onOpened={handleRowOpened}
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
