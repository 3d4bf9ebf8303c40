import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../../dev/runner/paths';

const MAX_FRAME_COUNT = 8;
const FRAME_INTERVAL_MS = 200;
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'select-name',
];

function getSkeletons(page) {
  return page.getByTestId('skeleton').filter({ visible: true });
}

/** Takes screenshots until two are equal. A countdown or a spinner ends at MAX_FRAME_COUNT. */
async function saveStableScreenshot(page, filePath, isLoading) {
  let previousFrame = Buffer.alloc(0);
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    // Checked for each frame, because a loaded screen can mount sections that load in turn.
    if (isLoading) await expect(getSkeletons(page).first()).toBeVisible();
    else await expect(getSkeletons(page)).toHaveCount(0);
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (frame.equals(previousFrame)) return;
    previousFrame = frame;
  }
}

async function findAccessibilityProblems(page) {
  // Legacy mode analyzes in place. The default opens a second page, which takes the focus.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${id}: ${any[0]?.message}: ${html}`),
  );
}

/**
 * Saves screenshots/AREA/NAME-PROJECT.png, where AREA is the scene file's name, and checks the
 * screen with axe. It waits until no skeleton shows or, with `isLoading`, until one does.
 */
export async function capture(page, name, { isLoading = false } = {}) {
  const testInfo = test.info();
  const area = path.basename(testInfo.file, '.scenes.js');
  const fileName = `${name}-${testInfo.project.name}.png`;
  const filePath = path.join(ROOT_DIRECTORY, 'screenshots', area, fileName);

  await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeAttached();
  await saveStableScreenshot(page, filePath, isLoading);
  testInfo.annotations.push({ type: 'capture', description: filePath });

  expect.soft(await findAccessibilityProblems(page), `accessibility of ${name}`).toEqual([]);
}
