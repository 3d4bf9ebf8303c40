/** `file` is a path, or Playwright's `{ name, mimeType, buffer }`. */
export async function pickVideo(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose a|Change) video$/ }).click();
  await (await chooser).setFiles(file);
  await page.getByText(file.name ?? file.split('/').pop()).waitFor();
}

export async function fillClipDetails(page, title = 'Ace on Haven') {
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Game', { exact: true }).selectOption({ label: 'Valorant' });
}
