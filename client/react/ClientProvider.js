import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, createElement, useContext, useEffect, useState } from 'react';

const ClientContext = createContext(null);

// Request results decide whether we are offline, and screens offer their own Retry.
const QUERY_DEFAULTS = { queries: { networkMode: 'always', retry: false, gcTime: Infinity } };

export function ClientProvider({ client, children }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));

  useEffect(
    () =>
      client.sessionStore.subscribe(({ account }, previous) => {
        if (account !== previous.account) queryClient.removeQueries({ queryKey: ['account'] });
      }),
    [client, queryClient],
  );

  return createElement(
    ClientContext,
    { value: client },
    createElement(QueryClientProvider, { client: queryClient }, children),
  );
}

export function useClient() {
  return useContext(ClientContext);
}
