export * from './createFakePlatformServices';
export * from './createFakeServices';
export * from './interactions';
export * from './renderApp';
export * from './shareActions';
