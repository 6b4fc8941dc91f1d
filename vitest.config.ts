import { defineConfig } from 'vitest/config';

const include = ['{core,server}/src/**/*.test.ts', 'dev/**/*.test.ts', 'test/system/**/*.test.ts'];
// These change their process's environment. The others share one, and load the server only once.
const apart = ['dev/demo/database.test.ts', 'server/src/shifts/review.test.ts'];
const timeouts = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    globalSetup: ['test/support/prepare.ts'],
    // More would outgrow the 100 connections that PostgreSQL allows by default.
    maxWorkers: 2,
    projects: [
      { test: { ...timeouts, name: 'together', include, exclude: apart, isolate: false } },
      { test: { ...timeouts, name: 'apart', include: apart } },
    ],
  },
});
