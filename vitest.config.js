import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,client,server,dashboard,extension,dev,test}/**/*.test.js'],
    exclude: ['**/node_modules/**', 'test/native/**'],
    // More workers could use up PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
