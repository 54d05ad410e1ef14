import { getErrorMessage } from '@hopword/client';
import { decodeEscapes, MAX_KEYWORD_LENGTH, truncateText } from '@hopword/core';
import { useEffect } from 'react';
import { Button } from '../../components/Button.jsx';
import { Page } from '../../components/Page.jsx';
import { renderScreen } from '../../components/renderScreen.jsx';
import { SignedOutPage } from '../../components/SignedOutPage.jsx';

const formatGoLink = (text) => `go/${truncateText(decodeEscapes(text), MAX_KEYWORD_LENGTH)}`;

function PendingNotice({ goPath }) {
  return (
    <Page title={`Opening ${formatGoLink(goPath)}`} description="Asking your team's server…" />
  );
}

/** Tries the link again when the user comes back from signing in. */
function SignedOutNotice({ route }) {
  useEffect(() => {
    const reloadIfVisible = () => document.hidden || location.reload();
    document.addEventListener('visibilitychange', reloadIfVisible);
    return () => document.removeEventListener('visibilitychange', reloadIfVisible);
  }, []);
  return <SignedOutPage signInMethod={route.signInMethod} />;
}

function UnknownKeywordNotice({ route }) {
  return (
    <Page
      title={`${formatGoLink(route.keyword)} doesn't exist yet`}
      description="Create it, and it works for your whole team."
    >
      <Button variant="primary" href={route.appUrl}>
        Create in the app
      </Button>
      <Button href={route.dashboardUrl}>Create in the browser</Button>
    </Page>
  );
}

function AliasLoopNotice({ route }) {
  return (
    <Page
      title={`${formatGoLink(route.keyword)} leads nowhere`}
      description="It points to other go links and never reaches a page. Change its URL to fix it."
    >
      <Button variant="primary" href={route.dashboardUrl}>
        View the link
      </Button>
    </Page>
  );
}

function FailureNotice({ goPath, route }) {
  return (
    <Page
      title={`Couldn't look up ${formatGoLink(goPath)}`}
      description={getErrorMessage(route.error)}
    >
      <Button variant="primary" onClick={() => location.reload()}>
        Try again
      </Button>
    </Page>
  );
}

const NOTICES_BY_STATUS = {
  pending: PendingNotice,
  signed_out: SignedOutNotice,
  unknown: UnknownKeywordNotice,
  alias_loop: AliasLoopNotice,
  failed: FailureNotice,
};

export function renderRedirectScreen({ goPath, route }) {
  const Notice = NOTICES_BY_STATUS[route.status];
  renderScreen(<Notice goPath={goPath} route={route} />);
}
