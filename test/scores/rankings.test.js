import { screen } from '@testing-library/react-native';

import { openScreen } from '../../navigation/navigationRef';
import { formatTime } from '../../utils/dates';
import { buildRankingRow } from '../fake-api/handlers/scores';
import {
  buildPlayerUser,
  fakeApi,
  freezeDate,
  getCurrentRoute,
  press,
  renderApp,
  restartApp,
  runAction,
  setFontScale,
  setOffline,
} from '../support';

const openRankings = () => renderApp({ user: buildPlayerUser(), route: 'Rankings' });

beforeEach(() => {
  fakeApi.state.rankings = [1, 2, 3].map((rank) => buildRankingRow(rank));
  fakeApi.state.rankings.push(buildRankingRow(7, { state: 'TX' }));
});

describe('rankings', () => {
  it('puts the first three on the podium and the rest in the list', async () => {
    await openRankings();

    const tags = await screen.findAllByText(/^ranked\d$/);

    expect(tags.map((tag) => tag.props.children)).toEqual([
      'ranked2',
      'ranked1',
      'ranked3',
      'ranked7',
    ]);
  });

  it('lists the first three in order, without a podium, when text is large', async () => {
    setFontScale(2);
    await openRankings();

    const tags = await screen.findAllByText(/^ranked[123]$/);

    expect(tags.map((tag) => tag.props.children)).toEqual(['ranked1', 'ranked2', 'ranked3']);
  });

  it("leaves the player's own row out of the error state", async () => {
    fakeApi.refuse('GET /rankings');
    await openRankings();

    await screen.findByRole('button', { name: 'Retry' });

    expect(screen.queryByText(/^You/)).toBeNull();
  });

  it('shows when the ranks were computed', async () => {
    freezeDate();
    await openRankings();

    const expectedText = `Updated ${formatTime(fakeApi.state.rankingsComputedAt)}`;
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the profile of a pressed player', async () => {
    await openRankings();

    await press(/ranked1/);

    expect(getCurrentRoute().params).toEqual({ playerId: fakeApi.state.rankings[0].id });
  });

  it('keeps the national number under a filter', async () => {
    await openRankings();

    await press('State: Any state');
    await press('Texas', 'radio');

    expect(await screen.findByText('7')).toBeOnTheScreen();
    expect(screen.queryByText('ranked1')).toBeNull();
  });

  it('offers to clear filters that match nobody', async () => {
    await openRankings();
    await press('State: Any state');
    await press('Utah', 'radio');

    await press('Clear filters');

    expect(await screen.findByText('ranked1')).toBeOnTheScreen();
  });

  it("pins the player's own row with the score of the last computation", async () => {
    fakeApi.state.scoreSummary.ranking = {
      national_rank: 214,
      varsity_score: 1365,
      rank_change: -4,
    };

    await openRankings();

    const row = await screen.findByRole('button', { name: /Down 4 in 30 days/ });
    expect(row).toHaveTextContent(/214.*You.*1,365/);
  });

  it("updates the player's own row when the list is newer than it", async () => {
    await renderApp({ user: buildPlayerUser() });
    await screen.findByText('Unranked');
    fakeApi.state.scoreSummary.ranking = { national_rank: 9, varsity_score: 1020, rank_change: 3 };

    await press('Rankings', 'tab');

    expect(await screen.findByRole('button', { name: /Up 3 in 30 days/ })).toBeOnTheScreen();
  });

  it('leads to tournaments when nobody is ranked', async () => {
    Object.assign(fakeApi.state, { rankings: [], rankingsComputedAt: null });
    await openRankings();

    await press('See tournaments');

    expect(getCurrentRoute().name).toBe('Tournaments');
  });

  it('shows the last rankings after a cold start offline', async () => {
    const { services } = await openRankings();
    await screen.findByText('ranked7');

    await setOffline(true);
    await restartApp(services);
    await runAction(() => openScreen('Rankings'));

    expect(await screen.findByText('ranked7')).toBeOnTheScreen();
  });
});
