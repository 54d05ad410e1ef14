export { createMemoryStorage } from '@hopword/client';
export { createFakeApi } from './createFakeApi.js';
export { createMemoryTokenStorage } from './createMemoryTokenStorage.js';
export { TEST_PASSWORD } from './seeding.js';
export { createFakeTeam } from './createFakeTeam.js';
