import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each test file has a pool of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(4, availableParallelism()),
    projects: [
      {
        // Everything that runs in plain Node. What needs React Native runs in Jest.
        test: {
          name: 'node',
          include: ['{src,server,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'src/services/**', 'test/builds/**'],
          globalSetup: 'test/support/globalSetup.ts',
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
      { test: { name: 'builds', include: ['test/builds/*.test.ts'], testTimeout: 900_000 } },
    ],
  },
});
