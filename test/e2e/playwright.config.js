import { defineConfig } from '@playwright/test';

import { browserOptions } from './support/browserOptions';

export default defineConfig({
  testMatch: '*.spec.js',
  outputDir: '../../test-results/e2e',
  globalSetup: './support/globalSetup.js',
  fullyParallel: true,
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { ...browserOptions, screenshot: 'only-on-failure' },
});
