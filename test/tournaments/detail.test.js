import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { POINTS_BY_REASON } from '../fake-api/handlers/scores';
import { buildRegistration, getTimeInHours } from '../fake-api/handlers/tournaments';
import {
  buildOrganizerUser,
  buildPlayerUser,
  buildRecruiterUser,
  emitSocketFrame,
  fakeApi,
  fillField,
  getCurrentRoute,
  press,
  renderApp,
  setFontScale,
} from '../support';
import { addTournament, buildParticipant } from './arrange';

async function openTournament(overrides, user = buildPlayerUser()) {
  const tournament = addTournament(overrides);
  await renderApp({ user, route: 'TournamentDetail', params: { tournamentId: tournament.id } });
  return tournament;
}

function buildScoutingSchool(name) {
  return { id: randomUUID(), name, state: 'MI', logo_url: null, offers_scholarship: true };
}

it('shows the countdown, schedule and rules', async () => {
  await openTournament({ starts_at: getTimeInHours(50) });

  expect(await screen.findByLabelText('Starts in 2 days')).toBeOnTheScreen();
  expect(screen.getByText('Check-in opens')).toBeOnTheScreen();
  expect(screen.getByText('Best of three.')).toBeOnTheScreen();
});

it('shows the countdown on one line when the text is large', async () => {
  setFontScale(2);

  await openTournament({ starts_at: getTimeInHours(50) });

  expect(await screen.findByText('2 days')).toBeOnTheScreen();
});

it("shows the server's points at stake", async () => {
  await openTournament({ points_by_reason: { ...POINTS_BY_REASON, tournament_win: 250 } });

  expect(await screen.findByText('+250')).toBeOnTheScreen();
});

it('replaces the countdown when the start has passed before seeding', async () => {
  await openTournament({ state: 'closed', starts_at: getTimeInHours(-1) });

  expect(await screen.findByText('Starting soon')).toBeOnTheScreen();
});

it('offers the bracket once the tournament is seeded', async () => {
  const tournament = await openTournament({ state: 'closed', registration: buildRegistration() });
  Object.assign(tournament, {
    state: 'live',
    round_count: 3,
    registration: buildRegistration({ seed: 2 }),
  });

  await emitSocketFrame({ type: 'bracket.changed', tournament_id: tournament.id });

  expect(await screen.findByText("You're seed 2")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bracket' })).toBeOnTheScreen();
});

it('shows the final standings', async () => {
  fakeApi.state.participants = [buildParticipant({ seed: 3, final_place: 2 })];

  await openTournament({ state: 'complete', round_count: 3, champion_gamer_tag: 'nova' });

  expect(await screen.findByText('2nd')).toBeOnTheScreen();
  expect(screen.getByText('Final standings · 6')).toBeOnTheScreen();
  expect(screen.getByText('nova')).toBeOnTheScreen();
});

it('gives the reason for a cancellation', async () => {
  await openTournament({ state: 'cancelled', cancellation_reason: 'The servers were down.' });

  expect(await screen.findByText('The servers were down.')).toBeOnTheScreen();
});

it('searches the full list of players', async () => {
  fakeApi.state.participants = ['ace', 'bolt', 'comet', 'dash', 'echo'].map((gamerTag) =>
    buildParticipant({ gamer_tag: gamerTag }),
  );
  await openTournament();
  await press(/^See all: Players/);
  expect(await screen.findByText('echo')).toBeOnTheScreen();

  await fillField('Search by gamer tag', 'zebra');

  expect(await screen.findByText('No players match')).toBeOnTheScreen();
});

it('lists every scouting school', async () => {
  fakeApi.state.scoutingSchools = ['Alder', 'Birch', 'Cedar', 'Dover'].map(buildScoutingSchool);
  await openTournament();

  await press('See all: Scouting schools');

  expect(await screen.findByText('Dover')).toBeOnTheScreen();
});

it('lets a verified recruiter start and stop scouting', async () => {
  const tournament = await openTournament({}, buildRecruiterUser());

  await press('Start scouting');
  expect(tournament.is_scouting).toBe(true);

  await press('Stop scouting');
  expect(tournament.is_scouting).toBe(false);
});

it('disables scouting for a pending recruiter', async () => {
  const user = buildRecruiterUser();
  user.recruiter.status = 'pending';

  await openTournament({}, user);

  expect(await screen.findByRole('button', { name: 'Scout once verified' })).toBeDisabled();
});

it('leads an organizer to Manage', async () => {
  await openTournament({}, buildOrganizerUser());

  await press('Manage');

  expect(getCurrentRoute().name).toBe('ManageTournament');
});
