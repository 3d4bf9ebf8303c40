import { capture, goOffline, stubLongValues, test } from './support';

test('notifications', async ({ captureStates, demo }) => {
  await captureStates('notifications', {
    user: demo.player,
    path: '/notifications',
    api: '/notifications',
    empty: true,
  });
});

test('notification settings', async ({ captureStates, demo }) => {
  await captureStates('notification-settings', {
    user: demo.player,
    path: '/settings/notifications',
    api: '/me/notification-settings',
  });
});

test('settings', async ({ demo, openApp }) => {
  await capture(
    await openApp(demo.recruiter, '/settings', { beforeLoad: stubLongValues }),
    'settings-recruiter-long',
  );
  await capture(await openApp(demo.organizer, '/settings'), 'settings-organizer');
  const page = await openApp(demo.player, '/settings');
  await capture(page, 'settings');
  await page
    .getByText(/^FirstPick [\d.]*$/)
    .last()
    .scrollIntoViewIfNeeded();
  await goOffline(page);
  await capture(page, 'settings-end-offline');
});

test('delete account', async ({ demo, openApp }) => {
  await capture(await openApp(demo.player, '/settings/delete-account'), 'delete-account');
});
