import { createIndexedDbBackend } from '../storageBackends.js';
import { startChrome } from './startChrome.js';

startChrome({
  browser: chrome,
  serviceWorker: self,
  cacheBackend: createIndexedDbBackend(),
  httpAdapter: 'fetch',
});
