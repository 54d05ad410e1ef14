export * from './accounts.js';
export * from './importing.js';
export * from './library.js';
export * from './sessions.js';
export * from './workspaces.js';
