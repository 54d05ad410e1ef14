import { rethrowUnexpectedError } from '@hopword/client';
import pLimit from 'p-limit';

function getSignedInUser({ status, account }) {
  return status === 'signedIn' ? account.store.getState().user : null;
}

/** Tabs share one cookie, so each posts its sign-ins and sign-outs to `channel` and follows the others'. */
export function shareSession(client, channel) {
  const runExclusively = pLimit(1);

  client.sessionStore.subscribe((state, previous) => {
    const isFollowing = runExclusively.activeCount > 0;
    const hasChanged = state.status !== previous.status && previous.status !== 'starting';
    if (hasChanged && !isFollowing && state.status !== 'expired') {
      channel.postMessage({ user: getSignedInUser(state) });
    }
  });

  async function followSession({ user }) {
    if (user && user.id === getSignedInUser(client.sessionStore.getState())?.id) return;
    await client.auth.followSession(user).catch(rethrowUnexpectedError);
  }

  channel.addEventListener('message', (message) => runExclusively(followSession, message));
}
