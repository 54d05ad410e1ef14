import { useEffect, useState } from 'react';
import { useHref, useLocation, useNavigate, useNavigationType } from 'react-router';
import { getLibraryPath, parseLibraryView } from '../../../utils/paths.js';

// Browsers throttle history updates, so the URL is not rewritten for each keystroke.
const URL_UPDATE_DELAY_MS = 300;

/** The `{ filterId, tagId, query, linkId }` in the URL. Updates of the URL's query are debounced. */
export function useLibraryView() {
  const navigate = useNavigate();
  const { key, search } = useLocation();
  const renderedHref = useHref(`/${search}`);
  const navigationType = useNavigationType();
  const urlView = parseLibraryView(search);
  const [query, setQuery] = useState(urlView.query);
  const [previousKey, setPreviousKey] = useState(key);

  if (key !== previousKey) {
    setPreviousKey(key);
    if (navigationType !== 'REPLACE') setQuery(urlView.query);
  }

  const view = { ...urlView, query };
  const pendingPath = query === urlView.query ? null : getLibraryPath(view);
  useEffect(() => {
    if (!pendingPath) return undefined;
    const timer = setTimeout(() => {
      // A navigation changes the address before React renders it, and must not be overwritten.
      const isCurrent = window.location.pathname + window.location.search === renderedHref;
      if (isCurrent) navigate(pendingPath, { replace: true });
    }, URL_UPDATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigate, pendingPath, renderedHref]);

  /** Opens a link's details, or with null closes them. Only opening them adds a history entry. */
  function showDetails(linkId) {
    const isOpening = Boolean(linkId) && !view.linkId;
    return navigate(getLibraryPath({ ...view, linkId }), { replace: !isOpening, flushSync: true });
  }

  return { view, setQuery, showDetails };
}
