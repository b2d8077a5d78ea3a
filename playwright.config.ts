import {defineConfig} from '@playwright/test';

import {PHONE_CONTEXT_OPTIONS} from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  // Generous, because a timeout only delays a failure and the machine may be busy.
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {...PHONE_CONTEXT_OPTIONS, actionTimeout: 20_000, screenshot: 'only-on-failure'},
});
