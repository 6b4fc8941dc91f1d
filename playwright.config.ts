import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium.ts';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/prepare.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: chromiumOptions(), actionTimeout: 15_000 },
});
