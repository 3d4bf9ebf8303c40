import { expect, goOffline, goOnline, test } from './support';

const getOfflineNotice = (page) => page.getByText(/You're offline/).filter({ visible: true });

test('a stored session opens the linked tab', async ({ openApp, organizer }) => {
  const page = await openApp(organizer, '/rankings');

  await expect(page.getByRole('tab', { name: /Rankings/, selected: true })).toBeVisible();
});

test('the offline notice follows the connection', async ({ openApp, organizer }) => {
  const page = await openApp(organizer);
  await expect(page.getByRole('tab', { name: /Console/ })).toBeVisible();

  await goOffline(page);
  await expect(getOfflineNotice(page).first()).toBeVisible();

  await goOnline(page);
  await expect(getOfflineNotice(page)).toHaveCount(0);
});

test('a cold start without a network keeps the session', async ({ openApp, organizer }) => {
  const page = await openApp(organizer);
  await expect(page.getByRole('tab', { name: /Console/ })).toBeVisible();
  await page.waitForFunction(
    (id) => localStorage.getItem('query-cache')?.includes(id),
    organizer.id,
  );

  await goOffline(page);
  await page.reload();

  await expect(page.getByRole('tab', { name: /Console/ })).toBeVisible();
  await expect(getOfflineNotice(page).first()).toBeVisible();
});
