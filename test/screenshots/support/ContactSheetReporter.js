import fs from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

import { browserOptions } from '../../e2e/support/browserOptions';

const SCREENS_PER_SHEET = 4;

function buildSheetHtml(filePaths, width) {
  const figures = filePaths.map(
    (filePath) => `
      <figure style="margin: 0">
        <img width="${width}" src="data:image/png;base64,${fs.readFileSync(filePath, 'base64')}">
        <figcaption>${path.basename(filePath, '.png')}</figcaption>
      </figure>`,
  );
  return `
    <main style="display: inline-flex; gap: 16px; padding: 16px; background: #3a3d4d; color: white;
      font: 14px/2 sans-serif; text-align: center">${figures.join('')}</main>`;
}

async function writeSheets(page, { areaDirectory, project, filePaths }) {
  const outputDirectory = path.dirname(areaDirectory);
  const prefix = `${path.basename(areaDirectory)}-${project.name}-`;
  for (const name of fs.readdirSync(outputDirectory)) {
    if (name.startsWith(prefix)) fs.rmSync(path.join(outputDirectory, name));
  }
  for (let index = 0; index < filePaths.length; index += SCREENS_PER_SHEET) {
    const sheetFilePaths = filePaths.slice(index, index + SCREENS_PER_SHEET);
    const sheetPath = path.join(outputDirectory, `${prefix}${index / SCREENS_PER_SHEET + 1}.png`);
    await page.setContent(buildSheetHtml(sheetFilePaths, project.use.viewport.width));
    await page.locator('main').screenshot({ path: sheetPath });
    console.log(
      `${sheetPath}: ${sheetFilePaths.map((file) => path.basename(file, '.png')).join(', ')}`,
    );
  }
}

/** Lays out this run's captures side by side, as screenshots/AREA-WIDTH-N.png. */
export default class ContactSheetReporter {
  groups = new Map();

  onTestEnd(test) {
    const project = test.parent.project();
    for (const { type, description: filePath } of test.annotations) {
      if (type !== 'capture') continue;
      const areaDirectory = path.dirname(filePath);
      const key = `${areaDirectory}-${project.name}`;
      if (!this.groups.has(key)) this.groups.set(key, { areaDirectory, project, filePaths: [] });
      this.groups.get(key).filePaths.push(filePath);
    }
  }

  async onEnd() {
    if (this.groups.size === 0) return;
    const browser = await chromium.launch(browserOptions.launchOptions);
    const page = await browser.newPage({ viewport: { width: 1920, height: 1080 } });
    for (const group of this.groups.values()) await writeSheets(page, group);
    await browser.close();
  }
}
