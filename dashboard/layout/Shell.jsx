import clsx from 'clsx';
import { useEffect, useRef, useState } from 'react';
import { Outlet, useLocation, useMatches, useNavigate } from 'react-router';
import { Button } from '../components/index.js';
import { useCanCreateNow } from '../hooks/useCanCreateNow.js';
import { useShortcut } from '../hooks/useShortcut.js';
import { Dock } from './Dock.jsx';
import styles from './Shell.module.css';
import { ShortcutsDialog } from './ShortcutsDialog.jsx';
import { Sidebar } from './Sidebar.jsx';

export function Shell() {
  const navigate = useNavigate();
  const { pathname } = useLocation();
  const canCreate = useCanCreateNow();
  const hidesDock = useMatches().some(({ handle }) => handle?.hidesDock);
  const mainRef = useRef(null);
  const [areShortcutsShown, setAreShortcutsShown] = useState(false);

  function focusSearch() {
    const searchInput = mainRef.current.querySelector('[role="search"] input');
    if (!searchInput) return navigate('/');
    searchInput.focus();
    return searchInput.select();
  }

  useShortcut('/', focusSearch);
  useShortcut('?', () => setAreShortcutsShown(true));
  useShortcut('n', canCreate && (() => navigate('/create')));
  useEffect(() => {
    mainRef.current.scrollTo(0, 0);
  }, [pathname]);

  return (
    <div className={clsx(styles.shell, hidesDock && styles.withoutDock)}>
      <Button
        variant="primary"
        className={styles.skipButton}
        onClick={() => mainRef.current.focus()}
      >
        Skip to content
      </Button>
      <Sidebar onShowShortcuts={() => setAreShortcutsShown(true)} />
      <main ref={mainRef} tabIndex={-1} className={styles.main}>
        <Outlet />
      </main>
      {!hidesDock && <Dock />}
      {areShortcutsShown && <ShortcutsDialog onClose={() => setAreShortcutsShown(false)} />}
    </div>
  );
}
