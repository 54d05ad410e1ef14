import { useQuery, useQueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useMemo, useState } from 'react';
import { useClient } from './ClientProvider.js';
import { getRetryInterval } from './retryInterval.js';

/** A list that lives only on the server, with `mutateItems` to change it optimistically. */
export function useRemoteList(key, loadItems) {
  const queryClient = useQueryClient();
  const { toasts } = useClient();
  const [runInOrder] = useState(() => pLimit(1));
  // The query holds only confirmed items, so a failure reverts its own update and no other.
  const [pendingUpdates, setPendingUpdates] = useState([]);
  const queryKey = ['account', ...key];
  const { data, error, isPending, refetch } = useQuery({
    queryKey,
    queryFn: loadItems,
    refetchInterval: getRetryInterval,
  });

  function mutateItems(updateItems, sendRequest) {
    return toasts.runAction(async () => {
      setPendingUpdates((updates) => [...updates, updateItems]);
      try {
        await runInOrder(sendRequest);
        queryClient.setQueryData(queryKey, (confirmed) => confirmed && updateItems(confirmed));
      } finally {
        setPendingUpdates((updates) => updates.filter((update) => update !== updateItems));
        queryClient.invalidateQueries({ queryKey });
      }
    });
  }

  const items = useMemo(
    () => pendingUpdates.reduce((result, updateItems) => updateItems(result), data ?? []),
    [data, pendingUpdates],
  );
  return { items, error, isPending, refetch, mutateItems };
}
