/**
 * Queues each `{ text, title }` that another app shares until there is a subscriber, which is only
 * while a workspace is open. `onSubscribe` runs after each subscription.
 */
export function createShareInbox({ onSubscribe } = {}) {
  const pendingShares = [];
  let listener = null;

  return {
    receiveShare(share) {
      if (listener) listener(share);
      else pendingShares.push(share);
    },

    subscribe(onShare) {
      listener = onShare;
      for (const share of pendingShares.splice(0)) onShare(share);
      onSubscribe?.();
      return () => {
        listener = null;
      };
    },
  };
}
