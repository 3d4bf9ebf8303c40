import { capture, expect, failApi, test } from './support';

test('the account cannot be loaded', async ({ demo, openApp }) => {
  const page = await openApp(demo.player, '/', { beforeLoad: (page) => failApi(page, '/me') });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, 'launch-error');
});
