import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
    // No module holds mutable state, so test files can share a worker's imports.
    isolate: false,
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
