import { capture, clickFirstButton, expect, findGame, test } from './support';

const EMPTY_RANKINGS = { results: [], next: null, computed_at: null };

async function findLongNamePlayer(recruiter) {
  const { results } = await recruiter.api.get('/players', { q: 'Maximiliano' });
  return results[0];
}

test('home', async ({ captureStates, demo, openApp }) => {
  await captureStates('home', { user: demo.player, path: '/', api: '/me/score' });
  await capture(await openApp(demo.newPlayer), 'home-new');
});

test('home while the chart is scrubbed', async ({ demo, openApp }) => {
  const page = await openApp(demo.player);
  const chart = await page.getByRole('slider', { name: 'Score history' }).boundingBox();
  await page.mouse.move(chart.x + chart.width - 20, chart.y + 40);
  await page.mouse.down();
  await page.mouse.move(chart.x + chart.width / 2, chart.y + 40, { steps: 8 });
  await expect(page.getByText('Varsity Score', { exact: true })).toHaveCount(0);
  await capture(page, 'home-scrubbed');
});

test('score history', async ({ captureStates, demo, openApp }) => {
  await captureStates('score-history', {
    user: demo.player,
    path: '/score',
    api: '/me/score-events',
    empty: true,
  });
  const page = await openApp(demo.player, '/score');
  await clickFirstButton(page, 'How scoring works');
  await capture(page, 'score-rules');
});

test('rankings', async ({ captureStates, demo, openApp }) => {
  await captureStates('rankings', {
    user: demo.player,
    path: '/rankings',
    api: '/rankings',
    empty: EMPTY_RANKINGS,
  });
  const page = await openApp(demo.recruiter, '/players');
  await page.getByRole('tab', { name: 'Rankings' }).click();
  await capture(page, 'rankings-recruiter');
  await clickFirstButton(page, /^Game:/);
  await capture(page, 'rankings-filter');
});

test('search', async ({ captureStates, demo }) => {
  await captureStates('search', {
    user: demo.recruiter,
    path: '/players',
    api: '/players',
    empty: true,
  });
});

test('search without a match', async ({ demo, openApp }) => {
  const page = await openApp(demo.recruiter, '/players');
  await page.getByRole('searchbox').fill('zzqqxx');
  await expect(page.getByText('No players match')).toBeVisible();
  await capture(page, 'search-no-match');
});

test('search filters', async ({ demo, openApp }) => {
  const page = await openApp(demo.recruiter, '/players');
  await clickFirstButton(page, 'Filters');
  await page.getByLabel('Game', { exact: true }).selectOption({ label: 'Valorant' });
  await page.getByLabel('Minimum rank').selectOption({ label: 'Ascendant' });
  await page.getByLabel('Minimum GPA').fill('3');
  await expect(page.getByRole('button', { name: /^Show \d/ })).toBeVisible();
  await capture(page, 'search-filters');
  await clickFirstButton(page, /^Show/);
  await capture(page, 'search-filtered');
});

test('profile', async ({ captureStates, demo }) => {
  const path = `/players/${demo.player.id}`;
  await captureStates('profile', { user: demo.recruiter, path, api: path });
});

test('profile by viewer', async ({ demo, openApp }) => {
  const longNamePath = `/players/${(await findLongNamePlayer(demo.recruiter)).id}`;
  await capture(await openApp(demo.pendingRecruiter, longNamePath), 'profile-pending');
  await capture(await openApp(demo.newPlayer, `/players/${demo.newPlayer.id}`), 'profile-own-new');
  await capture(await openApp(demo.player, `/players/${demo.newPlayer.id}`), 'profile-hidden');
  await capture(await openApp(demo.organizer, `/players/${demo.player.id}`), 'profile-organizer');
});

test('profile editor', async ({ captureStates, demo, openApp }) => {
  const api = `/players/${demo.player.id}`;
  await captureStates('edit-profile', { user: demo.player, path: '/profile/edit', api });

  const page = await openApp(demo.player, '/profile/edit');
  await page.getByRole('button', { name: 'Add a game' }).scrollIntoViewIfNeeded();
  await capture(page, 'edit-profile-games');
  await clickFirstButton(page, 'Preview what a coach sees');
  await capture(page, 'profile-preview');
});

test('game entry editor', async ({ captureStates, demo, openApp }) => {
  await captureStates('game-choice', { user: demo.player, path: '/profile/games', api: '/games' });

  const game = await findGame(demo.player, 'Valorant');
  const page = await openApp(demo.player, `/profile/games/${game.id}`);
  await capture(page, 'edit-game');
  await page.getByRole('button', { name: 'Remove from profile' }).scrollIntoViewIfNeeded();
  await capture(page, 'edit-game-stats');
});
