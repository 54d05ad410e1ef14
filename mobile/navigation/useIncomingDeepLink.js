import { useClient } from '@hopword/client/react';
import { formatUrl, parseDeepLink, parseInput, serverAddressSchema } from '@hopword/core';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/** Any app can send an `app://connect` link, so the user confirms a change of server. */
async function connectToServer({ client, dialogs }, input) {
  const { serverUrl } = parseInput(serverAddressSchema, input);
  const session = client.sessionStore.getState();
  if (serverUrl === session.serverUrl) return true;

  const signOutWarning = session.account
    ? ` This signs you out of ${formatUrl(session.serverUrl)}.`
    : '';
  const isConfirmed = await dialogs.requestConfirmation({
    title: `Connect to ${formatUrl(serverUrl)}?`,
    message: `Continue only if this is your team's Hopword server.${signOutWarning}`,
    confirmLabel: 'Connect',
    isDestructive: Boolean(session.account),
  });
  if (isConfirmed) await client.auth.changeServer(serverUrl);
  return isConfirmed;
}

/** Holds the latest `app://` link until a signed-in user's workspace can handle it. */
export function useIncomingDeepLink() {
  const client = useClient();
  const { deepLinks, dialogs } = useServices();
  const [deepLink, setDeepLink] = useState(null);
  const [invitedEmail, setInvitedEmail] = useState('');

  useEffect(() => {
    function receiveUrl(url) {
      const request = url && parseDeepLink(url);
      if (!request) return;
      if (request.type !== 'connect') {
        setDeepLink(request);
        return;
      }
      client.toasts.runAction(async () => {
        if (!(await connectToServer({ client, dialogs }, request))) return;
        setInvitedEmail(request.email);
        setDeepLink(request);
      });
    }
    deepLinks.getInitialUrl().then(receiveUrl);
    return deepLinks.subscribe(receiveUrl);
  }, [client, deepLinks, dialogs]);

  const onDeepLinkHandled = useCallback(() => setDeepLink(null), []);
  return { deepLink, invitedEmail, onDeepLinkHandled };
}
