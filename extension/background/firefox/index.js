import { createIndexedDbStorage } from '@hopword/client/indexedDb';
import { startFirefox } from './startFirefox.js';

startFirefox({
  browser,
  cacheBackend: createIndexedDbStorage('hopword', 'cache'),
  httpAdapter: 'fetch',
});
