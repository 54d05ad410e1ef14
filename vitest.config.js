import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,client,server,dashboard,extension,dev,test}/**/*.test.js'],
    exclude: ['**/node_modules/**', 'test/native/**'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
