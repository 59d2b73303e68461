import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

// Each worker has connection pools of its own, and PostgreSQL allows 100 connections by default.
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
    // No module holds mutable state, so test files can share a worker's imports.
    isolate: false,
    // The default leaves a core free, although a worker often waits for PostgreSQL.
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    setupFiles: ['dev/server/reducePasswordHashCost.ts'],
    projects: [
      { extends: true, test: { name: 'server', include: ['{protocol,server}/src/**/*.test.ts'] } },
      { extends: true, test: { name: 'integration', include: ['integration/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'cluster',
          include: ['integration/cluster/*.test.ts'],
          testTimeout: 120_000,
          fileParallelism: false,
        },
      },
    ],
  },
});
