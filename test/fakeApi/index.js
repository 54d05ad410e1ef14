export { createFakeApi } from './createFakeApi.js';
export { createMemoryStorage, createMemoryTokenStorage } from './memoryStorage.js';
export { TEST_PASSWORD } from './seeding.js';
export { createFakeTeam } from './createFakeTeam.js';
