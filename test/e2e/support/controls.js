/** `name` is the whole accessible name, or a regular expression for it. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function clickButton(page, name) {
  await getButton(page, name).click();
}

/** Sends `text` from the open conversation. */
export async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await clickButton(page, 'Send');
}
