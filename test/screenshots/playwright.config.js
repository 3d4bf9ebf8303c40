import { defineConfig } from '@playwright/test';

import e2eConfig from '../e2e/playwright.config';
import { PHONES } from '../e2e/support/browserOptions';
import { TEXT_SCALE } from './support/textScale';

function buildProject(width) {
  if (!PHONES[width]) {
    throw new Error(`WIDTHS must be a list of ${Object.keys(PHONES).join(', ')}, got "${width}"`);
  }
  const { viewport } = PHONES[width];
  return {
    name: TEXT_SCALE === 1 ? width : `${width}@${TEXT_SCALE}x`,
    use: { viewport: { ...viewport, height: Number(process.env.HEIGHT ?? viewport.height) } },
  };
}

export default defineConfig(e2eConfig, {
  testMatch: '*.scenes.js',
  outputDir: '../../test-results/screenshots',
  globalSetup: '../e2e/support/globalSetup.js',
  metadata: { stackOptions: { withDemo: true } },
  // Scenes share the demo accounts, so one that changes data must not run beside another.
  workers: 1,
  timeout: 360_000,
  reporter: [['list'], ['./support/ContactSheetReporter.js']],
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: (process.env.WIDTHS ?? '390').split(',').map(buildProject),
});
