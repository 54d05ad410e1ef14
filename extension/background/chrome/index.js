import { createIndexedDbStorage } from '@hopword/client/indexedDb';
import { startChrome } from './startChrome.js';

startChrome({
  browser: chrome,
  serviceWorker: self,
  cacheBackend: createIndexedDbStorage('hopword', 'cache'),
  httpAdapter: 'fetch',
});
