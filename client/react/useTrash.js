import { useInfiniteQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { getRetryInterval } from './retryInterval.js';
import { useAccount, useLibraryState, useWorkspace } from './stateHooks.js';

/** The deleted links that the user may restore, a page at a time. One that is restored leaves at once. */
export function useTrash() {
  const { api } = useAccount();
  const workspace = useWorkspace();
  const { data, error, isPending, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } =
    useInfiniteQuery({
      queryKey: ['account', 'trash', workspace.id],
      queryFn: ({ pageParam }) => api.listTrash(workspace.id, pageParam),
      initialPageParam: null,
      getNextPageParam: ({ hasMore, cursor }) => (hasMore ? cursor : null),
      refetchInterval: getRetryInterval,
    });
  const loadedLinks = data?.pages.flatMap((page) => page.links) ?? [];
  const links = useLibraryState(
    useShallow(({ linksById }) => loadedLinks.filter(({ id }) => !linksById.has(id))),
  );
  return { links, error, isPending, refetch, hasNextPage, isFetchingNextPage, fetchNextPage };
}
