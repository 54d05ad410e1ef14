import { createClient } from '@hopword/client';
import { createIndexedDbStorage } from '@hopword/client/indexedDb';
import { BroadcastChannel, createLeaderElection } from 'broadcast-channel';
import { v4 as createUuid } from 'uuid';
import { createSingleWriterStorage } from './createSingleWriterStorage.js';
import { describeDevice } from './device.js';
import { shareSession } from './shareSession.js';

/** Nothing here needs a secure context, so the dashboard also works over plain HTTP. */
export function createBrowserClient() {
  const channel = new BroadcastChannel('hopword');
  const leadership = createLeaderElection(channel).awaitLeadership();
  const client = createClient({
    defaultServerUrl: window.location.origin,
    deviceName: describeDevice().name,
    httpAdapter: 'xhr',
    createSocket: (url) => new WebSocket(url),
    createId: () => createUuid(),
    storage: createIndexedDbStorage('hopword'),
    cacheStorage: createSingleWriterStorage(createIndexedDbStorage('hopword-links'), leadership),
  });
  shareSession(client, channel);

  window.addEventListener('online', client.resumeSync);
  // Request results decide the offline state, so losing the network triggers a request too.
  window.addEventListener('offline', client.resumeSync);
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) return;
    client.settings.loadSettings();
    client.resumeSync();
  });
  return client;
}
