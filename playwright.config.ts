import { defineConfig } from '@playwright/test';
import { chromiumOptions, phoneOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT_DIR ?? 'test-results',
  globalSetup: './e2e/support/start-server.ts',
  forbidOnly: Boolean(process.env.CI),
  // Each test has a company of its own. A worker and its browser keep more than one core busy.
  fullyParallel: true,
  workers: '50%',
  timeout: 240_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    ...phoneOptions,
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
