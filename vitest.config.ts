import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/src/**/*.test.ts', 'dev/**/*.test.ts', 'test/system/**/*.test.ts'],
    globalSetup: ['test/support/prepare.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
