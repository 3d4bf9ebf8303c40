import { capture, captureOffline, clickFirstButton, test } from './support';

async function findTournamentId(demo, name) {
  const { results } = await demo.organizer.api.get('/tournaments');
  return results.find((tournament) => tournament.name === name).id;
}

async function getManagePath(demo, name) {
  return `/console/tournaments/${await findTournamentId(demo, name)}`;
}

async function findMatchId(demo, tournamentName, queue) {
  const tournament_id = await findTournamentId(demo, tournamentName);
  const { results } = await demo.organizer.api.get('/matches', {
    tournament_id,
    queue,
    limit: 100,
  });
  return results.at(-1).id;
}

test('console', async ({ demo, openApp }) => {
  const page = await openApp(demo.organizer);
  await page.getByRole('button', { name: /Audit log/ }).scrollIntoViewIfNeeded();
  await capture(page, 'console-end');
});

test('form', async ({ captureStates, demo, openApp }) => {
  const page = await openApp(demo.organizer, '/console/new-tournament');
  await capture(page, 'new-tournament');
  await page.getByRole('button', { name: 'Create tournament' }).click();
  await capture(page, 'new-tournament-invalid');
  await captureOffline(page, 'new-tournament-offline');
  await captureStates('edit-tournament', {
    user: demo.organizer,
    path: `${await getManagePath(demo, 'Rising Stars')}/edit`,
    api: `/tournaments/${await findTournamentId(demo, 'Rising Stars')}`,
  });
});

test('manage', async ({ captureStates, demo, openApp }) => {
  await captureStates('manage-live', {
    user: demo.organizer,
    path: await getManagePath(demo, 'National Open'),
    api: `/tournaments/${await findTournamentId(demo, 'National Open')}`,
  });
  const namesByState = {
    draft: 'State Finals Qualifier',
    closed: 'Rising Stars',
    complete: 'Fall Showcase',
  };
  for (const [state, name] of Object.entries(namesByState)) {
    await capture(
      await openApp(demo.organizer, await getManagePath(demo, name)),
      `manage-${state}`,
    );
  }
  const page = await openApp(demo.organizer, await getManagePath(demo, 'Spring Showcase'));
  await capture(page, 'manage-open');
  await page.getByRole('button', { name: 'Cancel tournament' }).click();
  await capture(page, 'manage-cancel');
});

test('entrants', async ({ captureStates, demo, openApp }) => {
  const path = `${await getManagePath(demo, 'Rising Stars')}/entrants`;
  await captureStates('entrants', { user: demo.organizer, path, api: /\/entrants/, empty: true });
  const page = await openApp(
    demo.organizer,
    `${await getManagePath(demo, 'Winter Open')}/entrants`,
  );
  await page.getByRole('button', { name: /TheUnstoppableMoonwalker/ }).click();
  await capture(page, 'entrants-actions');
});

test('seeding', async ({ captureStates, demo, openApp }) => {
  const path = `${await getManagePath(demo, 'Rising Stars')}/seed`;
  const empty = { player_count: 0, left_out_count: 0, bye_count: 0, pairings: [] };
  await captureStates('seed', { user: demo.organizer, path, api: /\/seed/, empty });
  const page = await openApp(demo.organizer, path);
  await page.getByRole('tab', { name: 'Checked in only' }).click();
  await capture(page, 'seed-checked-in');
});

test('queue', async ({ captureStates, demo, openApp }) => {
  await captureStates('queue', {
    user: demo.organizer,
    path: '/console/matches',
    api: '/matches',
    empty: true,
  });
  const tournamentId = await findTournamentId(demo, 'National Open');
  const page = await openApp(demo.organizer, `/console/matches?tournamentId=${tournamentId}`);
  for (const [queue, name] of Object.entries({
    agreed: /To confirm/,
    ready: /Ready/,
    conflicting: /Conflicts/,
  })) {
    await page.getByRole('tab', { name }).click();
    await capture(page, `queue-${queue}`);
  }
  await clickFirstButton(page, 'Forfeit');
  await capture(page, 'queue-forfeit');
  await clickFirstButton(page, 'Close');
  await page.getByRole('button', { name: 'Enter score' }).click();
  await page
    .getByRole('button', { name: /^Raise/ })
    .first()
    .click();
  await capture(page, 'queue-score-sheet');
});

test('match', async ({ demo, openApp }) => {
  const matchId = await findMatchId(demo, 'Winter Open', 'live');
  const page = await openApp(demo.organizer, `/matches/${matchId}`);
  await capture(page, 'match-panel');
  await page.getByRole('button', { name: 'Record a forfeit' }).click();
  await capture(page, 'match-forfeit');
});

test('schedule', async ({ captureStates, demo }) => {
  const api = `/matches/${await findMatchId(demo, 'Winter Open', 'live')}`;
  await captureStates('match-schedule', {
    user: demo.organizer,
    path: `/console${api}/schedule`,
    api,
  });
});

test('dispute', async ({ captureStates, demo }) => {
  const api = `/matches/${await findMatchId(demo, 'Winter Open', 'disputed')}`;
  await captureStates('resolve-dispute', {
    user: demo.organizer,
    path: `/console${api}/resolve`,
    api,
  });
});

test('correction', async ({ demo, openApp }) => {
  const matchId = await findMatchId(demo, 'Fall Showcase', 'done');
  const page = await openApp(demo.organizer, `/console/matches/${matchId}/resolve`);
  await capture(page, 'resolve-correction');
  await page.getByRole('radio', { name: 'Replay' }).click();
  await page.getByLabel('Note').fill('The server crashed during game 3.');
  await page.getByRole('button', { name: 'Order replay' }).click();
  await page.getByRole('button', { name: 'Void and save' }).waitFor();
  await capture(page, 'resolve-void-confirmation');
});
