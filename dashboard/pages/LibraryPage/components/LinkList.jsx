import { defaultRangeExtractor, useVirtualizer } from '@tanstack/react-virtual';
import { useCallback, useLayoutEffect, useRef } from 'react';
import styles from './LinkList.module.css';
import { LinkRow } from './LinkRow.jsx';

export const LINK_LIST_ID = 'link-list';
const ROW_HEIGHT = 60;
const ROW_GAP = 8;

/** The selected row stays mounted while it is scrolled out of view, since it may hold the focus. */
function useRowVirtualizer(scrollRef, rowCount, selectedIndex) {
  return useVirtualizer({
    count: rowCount,
    gap: ROW_GAP,
    overscan: 3,
    getScrollElement: () => scrollRef.current,
    estimateSize: () => ROW_HEIGHT,
    rangeExtractor: useCallback(
      (range) =>
        [...new Set([...defaultRangeExtractor(range), selectedIndex])].sort(
          (first, second) => first - second,
        ),
      [selectedIndex],
    ),
  });
}

/** The virtualized list of `results`. `selection` comes from `useSelection`. */
export function LinkList({ results, selection, detailsLinkId, onOpened, onToggleDetails }) {
  const { links, search, getGoPath } = results;
  const { selectedIndex, selectedRowRef, selectIndex, requestedSelection } = selection;
  const scrollRef = useRef(null);
  const virtualizer = useRowVirtualizer(scrollRef, links.length, selectedIndex);
  const virtualRows = virtualizer.getVirtualItems();
  const hasRows = virtualRows.length > 0;

  // Only the user's own selection scrolls the list; a change that arrives from a teammate does not.
  useLayoutEffect(() => {
    selectedRowRef.current?.scrollIntoView({ block: 'nearest' });
  }, [selectedRowRef, requestedSelection, hasRows]);

  // Handling these clicks here keeps the props of the memoized rows stable.
  function handleRowClick(event, index) {
    selectIndex(index);
    if (event.target.closest('a')) onOpened(event);
    if (event.target.closest('[aria-expanded]')) onToggleDetails(links[index]);
  }

  function renderRow({ index, start, size }) {
    const link = links[index];
    const isSelected = index === selectedIndex;
    return (
      <div
        key={link.id}
        ref={isSelected ? selectedRowRef : null}
        role="row"
        aria-rowindex={index + 1}
        aria-selected={isSelected}
        data-link-id={link.id}
        className={styles.row}
        style={{ top: start, height: size }}
        onFocus={({ target }) => target.matches(':focus-visible') && selectIndex(index)}
        onClick={(event) => handleRowClick(event, index)}
      >
        <LinkRow
          link={link}
          goPath={getGoPath(link)}
          terms={search.terms}
          isSelected={isSelected}
          isExpanded={link.id === detailsLinkId}
          destination={
            link.id === search.resolution?.link.id ? search.resolution.destination : link.url
          }
        />
      </div>
    );
  }

  return (
    <div ref={scrollRef} className={styles.scroller}>
      <div
        id={LINK_LIST_ID}
        role="grid"
        aria-label="Go links"
        aria-rowcount={links.length}
        className={styles.grid}
        style={{ height: virtualizer.getTotalSize() }}
      >
        {virtualRows.map(renderRow)}
      </div>
    </div>
  );
}
