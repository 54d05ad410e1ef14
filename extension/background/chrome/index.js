import { createIndexedDbBackend } from '../storageBackends.js';
import { startChrome } from './startChrome.js';

startChrome({ browser: chrome, cacheBackend: createIndexedDbBackend(), httpAdapter: 'fetch' });
