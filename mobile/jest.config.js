const { availableParallelism } = require('node:os');

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'p-limit',
  'yocto-queue',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/__tests__/*.test.{js,jsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest/nativeMocks.js', '<rootDir>/jest/testHooks.js'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // The compiled sheet hides its worklets from Babel, and its mock shows its children even when closed.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': require.resolve('@gorhom/bottom-sheet/src/index.ts'),
  },
  fakeTimers: { enableGlobally: true },
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
};
