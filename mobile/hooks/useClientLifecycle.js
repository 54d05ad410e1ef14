import { useClient } from '@hopword/client/react';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';

/** Starts the client, and syncs only while the app is in the foreground. */
export function useClientLifecycle() {
  const client = useClient();
  const { lifecycle, network } = useServices();

  useEffect(() => {
    let isForeground = true;
    client.start();
    const unsubscribeNetwork = network.subscribe(() => isForeground && client.resumeSync());
    const unsubscribeLifecycle = lifecycle.subscribe({
      onForeground() {
        isForeground = true;
        client.resumeSync();
      },
      onBackground() {
        isForeground = false;
        client.pauseSync();
      },
    });
    return () => {
      unsubscribeNetwork();
      unsubscribeLifecycle();
      client.pauseSync();
    };
  }, [client, lifecycle, network]);
}
