import { useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { Page } from '../../components/Page.jsx';
import { SignedOutPage } from '../../components/SignedOutPage.jsx';
import { CreateView } from './components/CreateView.jsx';
import { LibraryView } from './components/LibraryView.jsx';
import { useOverview } from './hooks/useOverview.js';
import styles from './PopupScreen.module.css';

function PopupContent() {
  const { overview, error, reloadLinks, refreshError, retryRefresh } = useOverview();
  const [newKeyword, setNewKeyword] = useState(null);
  const [createdLink, setCreatedLink] = useState(null);

  async function showCreatedLink(link) {
    await reloadLinks();
    setCreatedLink(link);
    setNewKeyword(null);
  }

  if (error) {
    return (
      <Page title="Couldn't load your links" description="The extension didn't answer.">
        <Button variant="primary" onClick={retryRefresh}>
          Try again
        </Button>
      </Page>
    );
  }
  if (!overview) {
    return (
      <p role="status" className={styles.loading}>
        Loading go links…
      </p>
    );
  }
  if (!overview.isSignedIn) {
    return <SignedOutPage signInMethod={overview.signInMethod} onLeave={() => window.close()} />;
  }
  if (newKeyword !== null) {
    return (
      <CreateView
        initialValues={{ keyword: newKeyword, url: '', title: '', ...overview.page }}
        onCreated={showCreatedLink}
        onCancel={() => setNewKeyword(null)}
      />
    );
  }
  return (
    <LibraryView
      overview={overview}
      createdLink={createdLink}
      refreshError={refreshError}
      onRetry={retryRefresh}
      onCreate={setNewKeyword}
    />
  );
}

export function PopupScreen() {
  return (
    <div className={styles.popup}>
      <PopupContent />
    </div>
  );
}
