import {
  createLiveTournament,
  createTournament,
  registerPlayers,
} from '../e2e/support/tournaments';
import {
  capture,
  clickButton,
  clickFirstButton,
  expect,
  stubApi,
  stubLongValues,
  test,
} from './support';

async function getTournamentPath(demo, name) {
  const { results } = await demo.organizer.api.get('/tournaments');
  return `/tournaments/${results.find((tournament) => tournament.name === name).id}`;
}

async function getMatchPath(demo, tournamentName, isExpectedMatch) {
  const bracketPath = `${await getTournamentPath(demo, tournamentName)}/bracket`;
  const { matches } = await demo.player.api.get(bracketPath);
  return `/matches/${matches.find(isExpectedMatch).id}`;
}

async function scrollToText(page, text) {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView());
}

async function showRound(page, name) {
  await page.getByRole('tab', { name, exact: true }).click();
  await expect(page.getByRole('tab', { name, exact: true, selected: true })).toBeVisible();
}

test('list states', async ({ captureStates, demo }) => {
  const path = '/tournaments';
  await captureStates('list', { user: demo.player, path, api: path, empty: true });
});

test('list tabs', async ({ demo, openApp }) => {
  const page = await openApp(demo.player, '/tournaments');
  await clickButton(page, 'Register: Spring Showcase');
  await expect(page.getByText('Confirm registration')).toBeVisible();
  await capture(page, 'register-confirmation');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Register: Midlane Masters');
  await expect(page.getByText('Not now')).toBeVisible();
  await capture(page, 'register-game-required');
  await clickButton(page, 'Not now');
  for (const name of ['Live', 'Past']) {
    await page.getByRole('tab', { name }).click();
    await capture(page, `list-${name.toLowerCase()}`);
  }
});

test('past list with long values', async ({ demo, openApp }) => {
  const page = await openApp(demo.player, '/tournaments?phase=past', {
    beforeLoad: stubLongValues,
  });
  await capture(page, 'list-past-long');
});

test('detail states', async ({ captureStates, demo }) => {
  const path = await getTournamentPath(demo, 'Spring Showcase');
  await captureStates('detail', { user: demo.player, path, api: path });
});

test('detail sections', async ({ demo, openApp }) => {
  const page = await openApp(demo.player, await getTournamentPath(demo, 'Rising Stars'));
  await capture(page, 'detail-check-in');
  await scrollToText(page, /^Rules$/);
  await capture(page, 'detail-rules');
  await scrollToText(page, /^Players · /);
  await capture(page, 'detail-players');
});

test('participants', async ({ captureStates, demo }) => {
  const path = await getTournamentPath(demo, 'Fall Showcase');
  await captureStates('standings', {
    user: demo.player,
    path: `${path}/players`,
    api: `${path}/participants`,
    empty: true,
  });
});

test('scouting schools', async ({ captureStates, demo }) => {
  const path = `${await getTournamentPath(demo, 'Rising Stars')}/scouting`;
  await captureStates('scouting-schools', { user: demo.player, path, api: path, empty: true });
});

test('history', async ({ captureStates, demo }) => {
  const path = `/players/${demo.player.id}/tournaments`;
  await captureStates('history', { user: demo.recruiter, path, api: path, empty: true });
});

test('hidden profile', async ({ demo, openApp }) => {
  const path = await getMatchPath(demo, 'Winter Open', (match) => match.state === 'disputed');
  const page = await openApp(demo.player, path);
  const refusal = { code: 'not_found', message: 'This profile is private.', fields: {} };
  await stubApi(page, /^\/players\//, refusal, 404);
  await clickFirstButton(page, 'Open profile');
  await capture(page, 'hidden-profile');
});

test('detail by state', async ({ demo, openApp }) => {
  const openTournament = async (user, name) => openApp(user, await getTournamentPath(demo, name));
  await capture(await openTournament(demo.recruiter, 'Winter Open'), 'detail-live-recruiter');
  await capture(await openTournament(demo.player, 'Holiday Havoc'), 'detail-cancelled');
  await capture(await openTournament(demo.player, 'Fall Showcase'), 'detail-complete');
});

test('bracket states', async ({ captureStates, demo }) => {
  const path = `${await getTournamentPath(demo, 'Winter Open')}/bracket`;
  await captureStates('bracket', { user: demo.player, path, api: path, empty: { matches: [] } });
});

test('bracket rounds', async ({ demo, openApp }) => {
  const page = await openApp(
    demo.player,
    `${await getTournamentPath(demo, 'Winter Open')}/bracket`,
  );
  await showRound(page, 'Semifinals');
  await capture(page, 'bracket-on-hold');
  await showRound(page, 'Round of 16');
  await capture(page, 'bracket-first-round');
  const finishedPath = `${await getTournamentPath(demo, 'Fall Showcase')}/bracket`;
  await capture(await openApp(demo.player, finishedPath), 'bracket-champion');
});

test('bracket of 256', async ({ demo, openApp }) => {
  const path = `${await getTournamentPath(demo, 'National Open')}/bracket`;
  const page = await openApp(demo.player, path);
  const ownCard = page.getByRole('button', { name: /\(you\)/ }).first();
  await expect(ownCard).toBeInViewport();
  await capture(page, 'bracket-256');
  await showRound(page, 'Round of 256');
  await expect(ownCard).toBeInViewport();
  await capture(page, 'bracket-256-first-round');
  await showRound(page, 'Semifinals');
  await capture(page, 'bracket-256-semifinals');
  await clickButton(page, 'My match');
  await expect(ownCard).toBeInViewport();
  await capture(page, 'bracket-256-my-match');
});

test('match states', async ({ captureStates, demo }) => {
  const path = await getMatchPath(demo, 'Winter Open', (match) => match.state === 'live');
  await captureStates('match', { user: demo.player, path, api: path });
});

test('match as a spectator', async ({ demo, openApp }) => {
  const scenes = {
    'match-on-hold': (match) => match.is_on_hold,
    'match-bye': (match) => match.outcome === 'bye',
  };
  for (const [name, isExpectedMatch] of Object.entries(scenes)) {
    const path = await getMatchPath(demo, 'Winter Open', isExpectedMatch);
    await capture(await openApp(demo.recruiter, path), name);
  }
});

test('home and profile', async ({ demo, openApp }) => {
  const homePage = await openApp(demo.player);
  await scrollToText(homePage, /^Your next match/);
  await capture(homePage, 'player-home');
  const recruiterPage = await openApp(demo.recruiter);
  await scrollToText(recruiterPage, 'Live tournaments');
  await capture(recruiterPage, 'recruiter-home');
  const profilePage = await openApp(demo.recruiter, `/players/${demo.player.id}`);
  await scrollToText(profilePage, 'Tournament history');
  await capture(profilePage, 'profile-history');
});

// The scenes below add tournaments, so they come last and cancel them.

test('last spot', async ({ createPlayer, organizer, openApp }) => {
  const name = 'Northeast Regional High School Invitational, Winter Division';
  const tournament = await createTournament(organizer, { name, capacity: 4 });
  await registerPlayers(tournament, [
    await createPlayer(),
    await createPlayer(),
    await createPlayer(),
  ]);
  const page = await openApp(await createPlayer(), `/tournaments/${tournament.id}`);
  await capture(page, 'detail-long-name');
  await clickButton(page, 'Register');
  await expect(page.getByText(/last spot/)).toBeVisible();
  await capture(page, 'register-last-spot');
  await organizer.api.post(`/tournaments/${tournament.id}/cancel`);
});

test('report and dispute', async ({ createPlayer, organizer, openApp }) => {
  const [opponent, player] = [await createPlayer(), await createPlayer()];
  const { id, matches } = await createLiveTournament(organizer, [opponent, player]);
  const path = `/matches/${matches[0].id}`;
  await opponent.api.post(`${path}/score-report`, { score_a: 2, score_b: 1 });
  const page = await openApp(player, path);

  await clickButton(page, 'Report score');
  await clickButton(page, `Raise the score of ${matches[0].gamer_tag_b}`);
  await capture(page, 'match-report-score');
  await clickButton(page, 'Send score');
  await expect(page.getByText('Your scores differ')).toBeVisible();
  await capture(page, 'match-scores-differ');

  await organizer.api.post(`${path}/result`, { score_a: 2, score_b: 1 });
  await expect(page.getByText(/left to dispute/)).toBeVisible();
  await capture(page, 'match-done');
  await clickButton(page, 'Dispute result');
  await clickButton(page, 'Wrong score');
  await capture(page, 'match-dispute');
  await clickButton(page, 'Send dispute');
  await expect(page.getByText('You disputed this result')).toBeVisible();
  await capture(page, 'match-disputed');
  await organizer.api.post(`/tournaments/${id}/cancel`);
});
