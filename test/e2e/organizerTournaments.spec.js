import { clickButton, expect, generateName, test } from './support';
import { createLiveTournament, createTournament, registerPlayers } from './support/tournaments';

const LIVE_UPDATE_TIMEOUT_MS = 3000;

function createPlayers(createPlayer, playerCount) {
  return Promise.all(Array.from({ length: playerCount }, () => createPlayer()));
}

const getTag = (user) => user.player.gamer_tag;

async function fetchScores(players) {
  const users = await Promise.all(players.map((player) => player.api.get('/me')));
  return users.map((user) => user.player.varsity_score);
}

function getMatchCard(page, number) {
  return page.getByRole('button', { name: new RegExp(`^Match ${number},`) });
}

test('acceptance 7: seeding 6 players in 8 slots gives 2 byes into round 2', async ({
  createPlayer,
  openApp,
  organizer,
}) => {
  const players = await createPlayers(createPlayer, 6);
  const tournament = await createTournament(organizer, { capacity: 8 });
  await registerPlayers(tournament, players);
  const page = await openApp(organizer, `/console/tournaments/${tournament.id}`);

  await clickButton(page, 'Close registration');
  await clickButton(page, 'Close now');
  await clickButton(page, 'Seed bracket');
  await expect(page.getByText('Bye', { exact: true })).toHaveCount(2);
  await clickButton(page, 'Seed and go live');
  await clickButton(page, 'Go live');

  await expect(page.getByRole('button', { name: /^Match \d, Bye/ })).toHaveCount(2);
  await page.getByRole('tab', { name: 'Semifinals' }).click();
  await expect(getMatchCard(page, 5)).toContainText(getTag(players[0]));
  await expect(getMatchCard(page, 6)).toContainText(getTag(players[1]));
});

test('acceptance 8: a result reaches another device and moves both scores', async ({
  createPlayer,
  createVerifiedRecruiter,
  openApp,
  organizer,
}) => {
  const players = await createPlayers(createPlayer, 4);
  const [winner, , , loser] = players;
  const tournament = await createLiveTournament(organizer, players);
  const [match] = tournament.matches;
  await organizer.api.post(`/matches/${match.id}/start`);
  const spectatorPage = await openApp(
    await createVerifiedRecruiter(),
    `/tournaments/${tournament.id}/bracket`,
  );
  await expect(getMatchCard(spectatorPage, 1)).toHaveAccessibleName(/^Match 1, Live/);
  const page = await openApp(organizer, `/matches/${match.id}`);

  await clickButton(page, 'Enter score');
  await page.getByLabel(`Score of ${getTag(winner)}`, { exact: true }).fill('2');
  await clickButton(page, `Raise the score of ${getTag(loser)}`);
  await clickButton(page, 'Save final result');

  await expect(getMatchCard(spectatorPage, 1)).toHaveAccessibleName(
    new RegExp(`Final score: ${getTag(winner)} 2, ${getTag(loser)} 1`),
    { timeout: LIVE_UPDATE_TIMEOUT_MS },
  );
  await expect(getMatchCard(spectatorPage, 3)).toContainText(getTag(winner));
  expect(await fetchScores([winner, loser])).toEqual([1020, 995]);
});

test('acceptance 9: a dispute keeps the next round pending until it is resolved', async ({
  createPlayer,
  openApp,
  organizer,
  runManageCommand,
}) => {
  const players = await createPlayers(createPlayer, 4);
  const tournament = await createLiveTournament(organizer, players);
  const [match, otherMatch, final] = tournament.matches;
  await organizer.api.post(`/matches/${match.id}/result`, { score_a: 2, score_b: 1 });
  await runManageCommand(
    'shell',
    '--command',
    `from datetime import timedelta
from django.db.models import F
Match.objects.filter(id="${match.id}").update(completed_at=F("completed_at") - timedelta(minutes=5))`,
  );
  const page = await openApp(players[3], `/matches/${match.id}`);

  await clickButton(page, 'Dispute result');
  await page.getByLabel('Reason').fill('The score is backwards.');
  await clickButton(page, 'Send dispute');

  await expect(page.getByText('Disputed', { exact: true }).filter({ visible: true })).toBeVisible();
  await organizer.api.post(`/matches/${otherMatch.id}/result`, { score_a: 2, score_b: 0 });
  await page.goto(`/tournaments/${tournament.id}/bracket`);
  await expect(getMatchCard(page, 3)).toHaveAccessibleName(/^Match 3, On hold/);
  expect(await organizer.api.get(`/matches/${final.id}`)).toMatchObject({ state: 'pending' });

  const organizerPage = await openApp(organizer, `/console/matches?tournamentId=${tournament.id}`);
  await clickButton(organizerPage, 'Resolve dispute');
  await organizerPage.getByLabel('Note').fill('The screenshots match the result.');
  await clickButton(organizerPage, 'Uphold result');

  await expect(getMatchCard(page, 3)).not.toHaveAccessibleName(/On hold/);
  expect(await organizer.api.get(`/matches/${final.id}`)).toMatchObject({ state: 'ready' });
});

test('changing a semifinal after the final lists the final and voids it', async ({
  createPlayer,
  openApp,
  organizer,
}) => {
  const players = await createPlayers(createPlayer, 4);
  const tournament = await createLiveTournament(organizer, players);
  for (const { id } of tournament.matches) {
    await organizer.api.post(`/matches/${id}/result`, { score_a: 2, score_b: 0 });
  }
  const page = await openApp(organizer, `/matches/${tournament.matches[0].id}`);

  await page.getByRole('button', { name: 'Correct the result' }).click();
  await page.getByLabel(`Score of ${getTag(players[3])}`, { exact: true }).fill('3');
  await page.getByLabel('Note').fill('The wrong player was recorded as the winner.');
  await clickButton(page, 'Save correction');
  await expect(page.getByText(`Match 3 · Final: ${getTag(players[0])} won 2–0`)).toBeVisible();
  await clickButton(page, 'Void and save');

  await expect.poll(() => fetchScores(players)).toEqual([995, 1020, 995, 1020]);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  // Clocks go forward on 8 March 2099, as on 14 March 2027.
  test('7 PM keeps its instant on both sides of a clock change', async ({ openApp, organizer }) => {
    const page = await openApp(organizer, '/console/new-tournament');
    await page.getByLabel('Name', { exact: true }).fill(generateName('Cup'));
    await page.getByLabel('Game', { exact: true }).selectOption({ label: 'Valorant' });
    await page.getByLabel('Registration closes').fill('2099-03-07T19:00');
    await page.getByLabel('Starts', { exact: true }).fill('2099-03-08T19:00');
    await clickButton(page, 'Create tournament');
    await page.getByRole('button', { name: 'Edit details' }).click();
    await expect(page.getByText('Sun, Mar 8, 2099 · 7:00 PM')).toBeVisible();

    const savedResponse = page.waitForResponse(
      (response) => response.request().method() === 'PATCH',
    );
    await clickButton(page, 'Save');

    expect(await (await savedResponse).json()).toMatchObject({
      reg_closes: '2099-03-08T00:00:00Z',
      starts_at: '2099-03-08T23:00:00Z',
    });
  });
});
