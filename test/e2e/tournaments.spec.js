import { clickButton, expect, goOffline, goOnline, test } from './support';
import { createLiveTournament, createTournament } from './support/tournaments';

test('acceptance 6: registration needs a game entry', async ({
  createPlayer,
  organizer,
  openApp,
}) => {
  const tournament = await createTournament(organizer);
  const player = await createPlayer({ games: ['Rocket League'] });
  const path = `/tournaments/${tournament.id}`;
  const page = await openApp(player, path);

  await clickButton(page, 'Register');

  await expect(page.getByText('Add Valorant to register')).toBeVisible();
  expect((await player.api.get(path)).registration).toBeNull();

  await clickButton(page, 'Add Valorant');
  await page.getByLabel('Rank', { exact: true }).selectOption({ label: 'Gold' });
  await clickButton(page, 'Save game');
  await clickButton(page, 'Register');
  await clickButton(page, 'Confirm registration');

  await expect(page.getByText("You're registered", { exact: true })).toBeVisible();
  expect((await player.api.get(path)).registration.status).toBe('registered');
});

test("a player sees the opponent's score report arrive", async ({
  createPlayer,
  organizer,
  openApp,
}) => {
  const [player, opponent] = [await createPlayer(), await createPlayer()];
  const { matches } = await createLiveTournament(organizer, [player, opponent]);
  const path = `/matches/${matches[0].id}`;
  const page = await openApp(player, path);

  await clickButton(page, 'Report score');
  await page.getByRole('textbox', { name: `Score of ${matches[0].gamer_tag_a}` }).fill('2');
  await clickButton(page, 'Send score');
  await expect(page.getByText('Your score is in')).toBeVisible();
  await opponent.api.post(`${path}/score-report`, { score_a: 2, score_b: 0 });

  await expect(page.getByText('Your scores match')).toBeVisible();
});

test('a bracket catches up with a result that it missed offline', async ({
  createPlayer,
  createVerifiedRecruiter,
  organizer,
  openApp,
}) => {
  const players = [await createPlayer(), await createPlayer(), await createPlayer()];
  const { id, matches } = await createLiveTournament(organizer, players);
  const page = await openApp(await createVerifiedRecruiter(), `/tournaments/${id}/bracket`);
  await expect(page.getByRole('button', { name: /^Match 1, Bye/ })).toBeVisible();

  await goOffline(page);
  await organizer.api.post(`/matches/${matches[1].id}/result`, { score_a: 2, score_b: 1 });
  await goOnline(page);

  await expect(page.getByRole('button', { name: /^Match 2, Final score/ })).toBeInViewport();
});

test('a swipe and a round chip turn the pages of a bracket', async ({
  createPlayer,
  organizer,
  openApp,
}) => {
  const players = [await createPlayer(), await createPlayer(), await createPlayer()];
  const { id } = await createLiveTournament(organizer, players);
  const page = await openApp(organizer, `/tournaments/${id}/bracket`);
  const firstCard = page.getByRole('button', { name: /^Match 1,/ });

  await firstCard.hover();
  await page.mouse.wheel(page.viewportSize().width, 0);
  await expect(page.getByRole('tab', { name: 'Final', selected: true })).toBeVisible();
  await expect(page.getByText('Champion')).toBeInViewport();

  await page.getByRole('tab', { name: 'Semifinals' }).click();
  await expect(firstCard).toBeInViewport({ ratio: 1 });
});
