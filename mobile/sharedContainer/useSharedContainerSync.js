import {
  useAccount,
  useClient,
  useIsOffline,
  useLibrary,
  useSessionState,
} from '@hopword/client/react';
import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { createSharedContainerSync } from './createSharedContainerSync';

/** Keeps the shared container, the shared keychain and the widget in sync with the app. */
export function useSharedContainerSync() {
  const client = useClient();
  const services = useServices();
  const account = useAccount();
  const library = useLibrary();
  const isOffline = useIsOffline();
  const status = useSessionState((state) => state.status);
  const [sync] = useState(() => createSharedContainerSync(client, services));

  // Until the stored session has loaded, the files of the previous launch stay as they are.
  useEffect(() => {
    if (status === 'starting') return undefined;
    const stores = [client.settings.store, account?.store, library?.store].filter(Boolean);
    const unsubscribeFunctions = [
      ...stores.map((store) => store.subscribe(sync.updateFiles)),
      services.lifecycle.subscribe({
        onForeground: sync.updateCredentials,
        onBackground: sync.flushScheduledWrite,
      }),
    ];
    sync.updateFiles();
    return () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      sync.cancelScheduledWrite();
    };
  }, [account, client, library, services, status, sync]);

  useEffect(() => {
    if (status !== 'starting') sync.updateCredentials();
  }, [isOffline, library, status, sync]);
}
