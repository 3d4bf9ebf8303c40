import {
  capture,
  clickFirstButton,
  expect,
  failApi,
  goOffline,
  stubLongValues,
  test,
} from './support';

test('the account cannot be loaded', async ({ demo, openApp }) => {
  const page = await openApp(demo.player, '/', { beforeLoad: (page) => failApi(page, '/me') });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, 'launch-error');
});

test('a screen that was never loaded, offline', async ({ demo, openApp }) => {
  const page = await openApp(demo.player);
  await page.getByText('National rank').waitFor();
  await goOffline(page);
  await page.getByRole('tab', { name: 'Rankings' }).click();
  await expect(page.getByText('This will load when you reconnect.').last()).toBeVisible();
  await capture(page, 'offline-without-data');
});

test('account menu', async ({ demo, openApp }) => {
  for (const role of ['player', 'recruiter']) {
    const page = await openApp(demo[role], '/inbox', { beforeLoad: stubLongValues });
    await clickFirstButton(page, 'Account menu');
    await capture(page, `account-menu-${role}-long`);
  }
});

test('dialog and toast', async ({ demo, openApp }) => {
  const page = await openApp(demo.player, '/settings');
  await clickFirstButton(page, 'Sign out');
  await capture(page, 'dialog');
  await clickFirstButton(page, 'Cancel');

  await failApi(page, `/players/${demo.player.id}`);
  await page.getByRole('radio', { name: 'Recruiters only' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'toast');
});
