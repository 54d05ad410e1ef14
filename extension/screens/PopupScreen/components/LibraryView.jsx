import { getErrorMessage } from '@hopword/client';
import { formatCount } from '@hopword/core';
import logoUrl from '@hopword/core/logo.svg';
import { mdiCogOutline, mdiViewDashboardOutline } from '@mdi/js';
import { useState } from 'react';
import { Banner } from '../../../components/Banner.jsx';
import { Button, IconButton } from '../../../components/Button.jsx';
import { HostAccessBanner } from '../../../components/HostAccessBanner.jsx';
import { browser } from '../../../utils/browser.js';
import { searchLinks } from '../hooks/useSearch.js';
import { openLink, openTab } from '../openLinks.js';
import styles from '../PopupScreen.module.css';
import { CreatedBanner } from './CreatedBanner.jsx';
import { PageLinks } from './PageLinks.jsx';
import { SearchField } from './SearchField.jsx';
import { SearchResults } from './SearchResults.jsx';

const FOCUS_OFFSETS_BY_KEY = { ArrowDown: 1, ArrowUp: -1 };

function moveFocus(event) {
  const offset = FOCUS_OFFSETS_BY_KEY[event.key];
  if (!offset) return;
  event.preventDefault();
  const targets = [...event.currentTarget.querySelectorAll('input, li > button:enabled')];
  targets[targets.indexOf(event.target) + offset]?.focus();
}

async function openFirstResult(query) {
  const { links } = await searchLinks(query);
  if (links.length > 0) await openLink(links[0]);
}

async function openSettings() {
  await browser.runtime.openOptionsPage();
  window.close();
}

export function LibraryView({ overview, createdLink, refreshError, onRetry, onCreate }) {
  const { serverUrl, workspaceName, isLoaded, linkCount } = overview;
  const [query, setQuery] = useState('');
  const hasOwnConnection = overview.signInMethod === 'dashboard';
  const creation = { isAllowed: overview.canCreate, isOffline: Boolean(refreshError), onCreate };

  return (
    <main className={styles.view} onKeyDown={moveFocus}>
      <header className={styles.header}>
        <img src={logoUrl} alt="" width={36} height={36} className={styles.logo} />
        <h1 className={styles.heading}>{workspaceName ?? 'Hopword'}</h1>
        <div className={styles.actions}>
          <IconButton
            icon={mdiViewDashboardOutline}
            label="Open the dashboard"
            onClick={() => openTab(`${serverUrl}/app/`)}
          />
          {hasOwnConnection && (
            <IconButton icon={mdiCogOutline} label="Open settings" onClick={openSettings} />
          )}
        </div>
      </header>
      <SearchField
        placeholder={
          isLoaded && linkCount > 0
            ? `Search ${formatCount(linkCount, 'go link')}`
            : 'Search go links'
        }
        query={query}
        onChange={setQuery}
        onSubmit={() => openFirstResult(query)}
      />
      <div className={styles.content}>
        <HostAccessBanner serverUrl={hasOwnConnection ? serverUrl : null} />
        {refreshError && (
          <Banner
            tone="warning"
            action={
              <Button variant="text" onClick={onRetry}>
                Retry
              </Button>
            }
          >
            {isLoaded
              ? "Can't sync right now. Saved links still open."
              : getErrorMessage(refreshError)}
          </Banner>
        )}
        {createdLink && <CreatedBanner link={createdLink} />}
        {query.trim() === '' ? (
          <PageLinks overview={overview} creation={creation} />
        ) : (
          <SearchResults query={query} creation={creation} />
        )}
      </div>
    </main>
  );
}
