export { createApi } from './api/createApi.js';
export { createClient } from './createClient.js';
export { COLOR_SCHEME_OPTIONS } from './createSettings.js';
export { createVisitQueue } from './createVisitQueue.js';
export * from './errors.js';
export { createLibrary } from './library/createLibrary.js';
export { ACCOUNT_PREFIX } from './storageKeys.js';
export { createCoalescedTask } from './utils/createCoalescedTask.js';
export { createJsonStorage } from './utils/createJsonStorage.js';
