import { useState } from 'react';
import { useNavigate } from 'react-router';
import { SearchField } from '../../../components/index.js';
import { useCanCreateNow } from '../../../hooks/useCanCreateNow.js';
import { describeDevice } from '../../../services/device.js';
import { getCreatePath } from '../../../utils/paths.js';
import { LINK_LIST_ID } from './LinkList.jsx';
import { getLinkCellId } from './LinkRow.jsx';

/** The search field as a combobox: the focus stays in it while the arrows move through the list. */
export function LibrarySearchField({
  ref,
  query,
  freeKeyword,
  selectedLink,
  hasAutoFocus,
  onChange,
  onMove,
  onOpen,
  onLeave,
}) {
  const navigate = useNavigate();
  const canCreate = useCanCreateNow();
  const [{ isMobile }] = useState(describeDevice);

  function submitQuery() {
    if (selectedLink) onOpen();
    else if (freeKeyword && canCreate) navigate(getCreatePath(freeKeyword));
  }

  const keyHandlers = {
    ArrowDown: () => onMove(1),
    ArrowUp: () => onMove(-1),
    Enter: submitQuery,
    Escape: selectedLink ? onLeave : () => onChange(''),
  };

  function handleKeyDown(event) {
    // An input method uses these keys to choose and confirm characters.
    if (event.nativeEvent.isComposing || !keyHandlers[event.key]) return;
    event.preventDefault();
    keyHandlers[event.key]();
  }

  return (
    <SearchField
      ref={ref}
      label="Search go links"
      value={query}
      autoFocus={hasAutoFocus && !isMobile}
      enterKeyHint="go"
      role="combobox"
      aria-haspopup="grid"
      aria-autocomplete="list"
      aria-expanded={Boolean(selectedLink)}
      aria-controls={selectedLink && LINK_LIST_ID}
      aria-activedescendant={selectedLink && getLinkCellId(selectedLink)}
      onChange={onChange}
      onKeyDown={handleKeyDown}
    />
  );
}
