import { defineConfig } from '@playwright/test';

// No test here opens a browser. Each file starts its own processes and runs its tests in order.
export default defineConfig({
  testMatch: '*.spec.js',
  outputDir: '../../test-results/production',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
});
