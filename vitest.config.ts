import { defineConfig } from 'vitest/config';

// Everything that runs in plain Node. What needs React Native runs in Jest.
export default defineConfig({
  test: {
    include: ['{src,server,dev,test,bench}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'src/services/**'],
    globalSetup: 'test/support/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
