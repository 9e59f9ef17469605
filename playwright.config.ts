import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from '@scripts/preview/chromium';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/e2e/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 150_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    contextOptions: PHONE_CONTEXT_OPTIONS,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
