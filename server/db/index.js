export * from './createDatabase.js';
export * from './errors.js';
export * from './migrateDatabase.js';
