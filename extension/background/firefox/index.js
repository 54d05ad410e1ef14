import { createIndexedDbBackend } from '../storageBackends.js';
import { startFirefox } from './startFirefox.js';

startFirefox({ browser, cacheBackend: createIndexedDbBackend(), httpAdapter: 'fetch' });
