export * from './database.js';
export * from './fixtures.js';
export * from './network.js';
export * from './server.js';
export * from './waitUntil.js';
