import { useMemo, useRef, useState } from 'react';

/**
 * The selected row, which returns to the first when `listKey` changes. It follows its link when the
 * list is reordered, and stays at the same index when its link is removed.
 */
export function useSelection(links, listKey, initialLinkId) {
  const selectedRowRef = useRef(null);
  const [requestedSelection, setRequestedSelection] = useState({
    listKey,
    index: 0,
    linkId: initialLinkId,
  });
  if (requestedSelection.listKey !== listKey) setRequestedSelection({ listKey, index: 0 });

  const selectedIndex = useMemo(() => {
    const { index, linkId } = requestedSelection;
    const linkIndex = linkId ? links.findIndex(({ id }) => id === linkId) : -1;
    return linkIndex === -1 ? Math.min(index, links.length - 1) : linkIndex;
  }, [links, requestedSelection]);

  /** Selects the nearest existing row, and returns its link. */
  function selectIndex(requestedIndex) {
    const index = Math.max(0, Math.min(requestedIndex, links.length - 1));
    setRequestedSelection({ listKey, index, linkId: links[index]?.id });
    return links[index];
  }

  return {
    requestedSelection,
    selectedIndex,
    selectedLink: links[selectedIndex],
    selectedRowRef,
    selectIndex,
    focusSelectedRow: () =>
      selectedRowRef.current?.querySelector('a').focus({ preventScroll: true }),
  };
}
