export * from './createFakeServices';
export * from './interactions';
export * from './renderApp';
