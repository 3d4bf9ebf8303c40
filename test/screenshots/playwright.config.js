import { defineConfig } from '@playwright/test';

import e2eConfig from '../e2e/playwright.config';
import { PHONES } from '../e2e/support/browserOptions';

function buildProject(width) {
  if (!PHONES[width]) {
    throw new Error(`WIDTHS must be a list of ${Object.keys(PHONES).join(', ')}, got "${width}"`);
  }
  return { name: width, use: { viewport: PHONES[width].viewport } };
}

export default defineConfig(e2eConfig, {
  testMatch: '*.scenes.js',
  outputDir: '../../test-results/screenshots',
  globalSetup: '../e2e/support/globalSetup.js',
  metadata: { stackOptions: { withDemo: true } },
  // Scenes share the demo accounts, so one that changes data must not run beside another.
  workers: 1,
  reporter: [['list'], ['./support/ContactSheetReporter.js']],
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: (process.env.WIDTHS ?? '390').split(',').map(buildProject),
});
