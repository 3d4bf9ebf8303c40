import { screen } from '@testing-library/react-native';

import { buildPlayerUser, emitSocketFrame, fakeApi, renderApp } from '../support';
import { addTournament } from './arrange';

async function openTournament(overrides) {
  const tournament = addTournament(overrides);
  const params = { tournamentId: tournament.id };
  await renderApp({ user: buildPlayerUser(), route: 'TournamentDetail', params });
  return tournament;
}

function emitEntrantCounts({ id, state, registered_count, checked_in_count }) {
  const frame = { tournament_id: id, state, registered_count, checked_in_count };
  return emitSocketFrame({ type: 'entrants.changed', ...frame });
}

it('shows the new count without a request', async () => {
  const tournament = await openTournament({ capacity: 32, registered_count: 20 });
  await screen.findByText(/20 ?(\/|of) ?32/);
  const requestCount = fakeApi.getRequests('GET /tournaments/{id}').length;

  await emitEntrantCounts({ ...tournament, registered_count: 21 });

  expect(await screen.findByText(/21 ?(\/|of) ?32/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('GET /tournaments/{id}')).toHaveLength(requestCount);
});

it('stops offering registration when the last spot is taken', async () => {
  const tournament = await openTournament({
    capacity: 32,
    registered_count: 31,
    can_register: true,
  });
  await screen.findByRole('button', { name: 'Register' });
  Object.assign(tournament, { state: 'closed', registered_count: 32, can_register: false });

  await emitEntrantCounts(tournament);

  expect(await screen.findByText('Full')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Register' })).toBeNull();
});

it('offers check-in once another player has checked in', async () => {
  const tournament = await openTournament({
    capacity: 32,
    registered_count: 20,
    registration: { status: 'registered', seed: null, final_place: null, is_disqualified: false },
    can_register: false,
    check_in_opens: new Date(Date.now() - 1000).toISOString(),
  });
  await screen.findByText(/20 ?(\/|of) ?32/);
  Object.assign(tournament, { can_check_in: true, checked_in_count: 1 });

  await emitEntrantCounts(tournament);

  expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});
