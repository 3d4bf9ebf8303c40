import { screen, waitFor } from '@testing-library/react-native';

import { ROCKET_LEAGUE, VALORANT } from '../fake-api/handlers/games';
import { buildGameEntry, buildPlayer } from '../fake-api/handlers/players';
import { buildRankingRow } from '../fake-api/handlers/scores';
import {
  buildRecruiterUser,
  fakeApi,
  fillField,
  getCurrentRoute,
  press,
  renderApp,
  selectOption,
} from '../support';

const getLastQuery = () => fakeApi.getRequests('GET /players').at(-1).query;

async function openSearch({ criteria, user = buildRecruiterUser() } = {}) {
  await renderApp({ user, route: 'Players', params: criteria && { criteria } });
}

beforeEach(() => {
  fakeApi.state.players.push(
    buildPlayer({
      display_name: 'Jonah T.',
      state: 'TX',
      game_entries: [buildGameEntry(), buildGameEntry({ game: ROCKET_LEAGUE, rank_tier: 6 })],
    }),
    buildPlayer({ display_name: 'Priya S.', state: 'GA', gpa: 3.95, gpa_verified: true }),
  );
});

describe('player search', () => {
  it('lists players with the count and the status of each GPA', async () => {
    await openSearch();

    expect(await screen.findByText('2 players · by Varsity Score')).toBeOnTheScreen();
    expect(screen.getByText('3.60 self-reported')).toBeOnTheScreen();
    expect(screen.getByText('3.95 verified')).toBeOnTheScreen();
  });

  it('opens the profile of a pressed card', async () => {
    await openSearch();

    await press(/^Priya S\./);

    expect(getCurrentRoute().params).toEqual({ playerId: fakeApi.state.players[1].id });
  });

  it('searches by name', async () => {
    await openSearch();

    await fillField('Name or gamer tag', ' priya ');

    await waitFor(() => expect(getLastQuery()).toEqual({ q: 'priya' }));
  });

  it('applies every filter of the sheet', async () => {
    await openSearch();

    await press('Filters');
    await selectOption('Game', 'Valorant');
    await selectOption('Minimum rank', 'Ascendant');
    await press('Duelist', 'radio');
    await selectOption('State', 'Texas');
    await fillField('Minimum GPA', '3,5');
    await fillField('Lowest score', '1,200');
    await fillField('Highest score', '2000');
    await press(/^Show/);

    expect(getLastQuery()).toEqual({
      game_id: VALORANT.id,
      min_rank_tier: 7,
      role: 'Duelist',
      state: 'TX',
      min_gpa: 3.5,
      min_score: 1200,
      max_score: 2000,
    });
  });

  it('counts the matches before the filters are applied', async () => {
    await openSearch();

    await press('Filters');
    await selectOption('State', 'Texas');

    expect(await screen.findByRole('button', { name: 'Show 1 player' })).toBeOnTheScreen();
  });

  it('clears the rank and role when the game changes', async () => {
    await openSearch({ criteria: { game_id: VALORANT.id, min_rank_tier: 7, role: 'Duelist' } });

    await press('Filters, 3 applied');
    await selectOption('Game', 'Rocket League');
    await press(/^Show/);

    expect(getLastQuery()).toEqual({ game_id: ROCKET_LEAGUE.id });
  });

  it('refuses an inverted score range', async () => {
    await openSearch({ criteria: { min_score: 1500 } });

    await press('Filters, 1 applied');
    await fillField('Highest score', '1400');
    await press(/^Show/);

    expect(screen.getByText("This can't be below the lowest score.")).toBeOnTheScreen();
  });

  it('runs the criteria of its route, with several class years', async () => {
    await openSearch({ criteria: { grad_year: [2028, 2029], interested: true, state: null } });

    expect(getLastQuery()).toEqual({ grad_year: '2028,2029', interested: true });
  });

  it('shows the rank in the filtered game', async () => {
    await openSearch({ criteria: { game_id: ROCKET_LEAGUE.id } });

    expect(await screen.findByText('Champion')).toBeOnTheScreen();
  });

  it("removes the rank with its game's chip", async () => {
    await openSearch({ criteria: { game_id: VALORANT.id, min_rank_tier: 7, state: 'TX' } });

    await press('Remove Valorant');

    expect(getLastQuery()).toEqual({ state: 'TX' });
  });

  it('offers to clear a search that matches nobody', async () => {
    await openSearch({ criteria: { state: 'WY' } });

    await press('Clear search and filters');

    expect(await screen.findByText('3.95 verified')).toBeOnTheScreen();
  });

  it('offers no interest filter to a pending recruiter', async () => {
    await openSearch({ user: buildRecruiterUser({ recruiter: { status: 'pending' } }) });

    await press('Filters');

    expect(screen.getByText('Include committed players')).toBeOnTheScreen();
    expect(screen.queryByText('Interested in you')).toBeNull();
  });

  it('keeps the search while the rankings are shown', async () => {
    fakeApi.state.rankings = [buildRankingRow(1)];
    await openSearch({ criteria: { state: 'TX' } });

    await press('Rankings', 'tab');
    await screen.findByText('ranked1');
    await press('Search', 'tab');

    expect(screen.getByRole('button', { name: 'Remove Texas' })).toBeOnTheScreen();
  });
});
