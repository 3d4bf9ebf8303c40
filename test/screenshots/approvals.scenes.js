import { capture, clickFirstButton, findGame, test } from './support';

test('approvals', async ({ captureStates, openApp, demo }) => {
  await captureStates('approvals', {
    user: demo.organizer,
    path: '/approvals',
    api: '/approvals/recruiters',
    empty: true,
  });

  const page = await openApp(demo.organizer, '/approvals?tab=schools');
  await capture(page, 'approvals-schools');
  await clickFirstButton(page, /Reject Pinnacle/);
  await clickFirstButton(page, 'Not a college');
  await capture(page, 'approvals-reject');
});

test('games', async ({ captureStates, openApp, demo }) => {
  await captureStates('games', { user: demo.organizer, path: '/games', api: '/games' });

  await capture(await openApp(demo.organizer, '/games/editor'), 'new-game');
  const path = `/games/editor/${(await findGame(demo.organizer, 'Valorant')).id}`;
  await captureStates('game-editor', { user: demo.organizer, path, api: '/games' });
  const page = await openApp(demo.organizer, path);
  await page.getByRole('button', { name: 'Add a role' }).scrollIntoViewIfNeeded();
  await capture(page, 'game-editor-roles');
});
