export * from './ClientProvider.js';
export * from './libraryHooks.js';
export * from './queryHooks.js';
export * from './stateHooks.js';
export * from './useInvitationForm.js';
export * from './useLinkForm.js';
export * from './useSchemaForm.js';
export * from './useTagSelection.js';
