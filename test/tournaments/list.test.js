import { screen } from '@testing-library/react-native';

import { buildRegistration, getTimeInHours } from '../fake-api/handlers/tournaments';
import {
  buildOrganizerUser,
  buildPlayerUser,
  buildRecruiterUser,
  fakeApi,
  freezeDate,
  getCurrentRoute,
  press,
  renderApp,
} from '../support';
import { addTournament } from './arrange';

const openList = (user = buildPlayerUser(), params) =>
  renderApp({ user, route: 'Tournaments', params });

it('shows the state, capacity and scouting schools of a tournament', async () => {
  freezeDate();
  addTournament({ capacity: 64, registered_count: 51, scouting_count: 9 });

  await openList();

  for (const text of ['13 spots left', '51/64', '9 schools', 'Single elim', 'Closes in 2 days']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it.each([
  [{ reg_closes: getTimeInHours(100) }, 'Registration open'],
  [{ state: 'closed' }, 'Registration closed'],
  [{ state: 'closed', registered_count: 16 }, 'Full'],
  [{ registration: buildRegistration() }, 'Registered'],
  [{ registration: buildRegistration({ status: 'checked_in' }) }, 'Checked in'],
])('labels the card of %j', async (overrides, expectedText) => {
  addTournament(overrides);

  await openList();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the champion and the place of the viewer under Past', async () => {
  const registration = buildRegistration({ seed: 4, final_place: 3 });
  addTournament({ state: 'complete', round_count: 3, champion_gamer_tag: 'nova', registration });
  await openList();

  await press('Past', 'tab');

  expect(await screen.findByText('nova')).toBeOnTheScreen();
  expect(screen.getByText('You: 3rd of 6')).toBeOnTheScreen();
});

it('opens the bracket of a live tournament', async () => {
  const tournament = addTournament({ state: 'live', round_count: 3 });
  await openList(buildRecruiterUser(), { phase: 'live' });

  await press('Bracket: Winter Open');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Bracket',
    params: { tournamentId: tournament.id },
  });
});

it('filters by game, and clears a filter that matches nothing', async () => {
  addTournament();
  await openList();
  const otherGame = fakeApi.state.games.find((game) => game.name !== 'Valorant');

  await press('Game: All games');
  await press(otherGame.name, 'radio');
  expect(screen.queryByText('Winter Open')).toBeNull();

  await press('Clear filters');
  expect(await screen.findByText('Winter Open')).toBeOnTheScreen();
});

it('filters by the registrations of the viewer', async () => {
  addTournament();
  addTournament({ name: 'Kickoff Cup', registration: buildRegistration() });
  await openList();

  await press('My tournaments', 'checkbox');

  expect(await screen.findByText('Kickoff Cup')).toBeOnTheScreen();
  expect(screen.queryByText('Winter Open')).toBeNull();
});

it('leads from an empty list to past results', async () => {
  await openList();
  expect(await screen.findByText('No tournaments open right now')).toBeOnTheScreen();

  await press('See past results');

  expect(await screen.findByText('No results yet')).toBeOnTheScreen();
});

it('leads from an empty list to a live tournament', async () => {
  addTournament({ state: 'live' });
  await openList();

  await press("See what's live");

  expect(await screen.findByText('Winter Open')).toBeOnTheScreen();
});

it('lets an organizer create a tournament', async () => {
  await openList(buildOrganizerUser());

  await press('New tournament');

  expect(getCurrentRoute().name).toBe('NewTournament');
});
