import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // More workers could use up PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 30_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: 'clients', include: ['{core,client,dashboard,extension}/**/*.test.js'] },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{server,dev}/**/*.test.js', 'test/{contract,faults,integration}/*.test.js'],
          // The server's modules hold no state, and loading them again for each file is slow.
          isolate: false,
        },
      },
    ],
  },
});
