import { buildDeepLink } from '@hopword/core';
import { browser } from '../utils/browser.js';
import { Button } from './Button.jsx';
import { Page } from './Page.jsx';

const openApp = () => browser.tabs.update({ url: buildDeepLink('filter/all') });

/** `signInMethod` is 'app' in Safari, and otherwise 'dashboard'. */
export function SignedOutPage({ signInMethod, onLeave }) {
  if (signInMethod === 'app') {
    return (
      <Page
        title="Open the app to sign in"
        description="Safari uses the go links of the workspace that is open in the Hopword app."
      >
        <Button variant="primary" onClick={() => openApp().then(onLeave)}>
          Open Hopword
        </Button>
      </Page>
    );
  }
  return (
    <Page
      title="Connect to your team"
      description="This browser isn't connected to a workspace. Connect it to open your team's go links."
    >
      <Button variant="primary" onClick={() => browser.runtime.openOptionsPage().then(onLeave)}>
        Connect
      </Button>
    </Page>
  );
}
