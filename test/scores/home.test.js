import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { refreshCurrentUser } from '../../services/session';
import { buildScoreEvent } from '../fake-api/handlers/scores';
import {
  buildPlayerUser,
  fakeApi,
  freezeDate,
  getCurrentRoute,
  press,
  renderApp,
  runAction,
} from '../support';

async function openHome(scoreSummary = {}) {
  fakeApi.state.scoreSummary = scoreSummary;
  await renderApp({ user: buildPlayerUser() });
  await screen.findByText('National rank');
}

describe('Player Home', () => {
  it('shows the rank and its 30-day change', async () => {
    await openHome({ ranking: { national_rank: 214, varsity_score: 1385, rank_change: 38 } });

    expect(screen.getByText('#214')).toBeOnTheScreen();
    expect(screen.getByLabelText('Up 38 in 30 days')).toBeOnTheScreen();
  });

  it('leads an unranked player to tournaments', async () => {
    await openHome();
    expect(screen.getByText('Unranked')).toBeOnTheScreen();

    await press(/Get your national rank/);

    expect(getCurrentRoute().name).toBe('Tournaments');
  });

  it('tells a player with a first match that the rank is coming', async () => {
    await openHome({ completed_match_count: 1 });

    expect(screen.getByText('Your rank arrives with the next hourly update')).toBeOnTheScreen();
  });

  it('leads from the bonus checklist to the missing step', async () => {
    await openHome({
      bonus: { is_granted: false, has_gpa: false, has_game_entry: true, has_ready_clip: true },
    });
    expect(screen.getByText(/2 of 3 done/)).toBeOnTheScreen();

    await press(/Add your GPA/);

    expect(getCurrentRoute().name).toBe('EditProfile');
  });

  it('hides the checklist once the bonus is granted', async () => {
    await openHome();

    expect(screen.queryByText('Complete your profile')).toBeNull();
  });

  it('shows the score of the day selected on the chart', async () => {
    freezeDate();
    await openHome({
      history: [
        { at: subDays(Date.now(), 30).toISOString(), score: 1300 },
        { at: subDays(Date.now(), 5).toISOString(), score: 1365 },
        { at: new Date().toISOString(), score: 1385 },
      ],
    });
    const chart = screen.getByLabelText('Score history');
    await runAction(() => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } }));

    await runAction(() =>
      fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
    );

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    expect(screen.getByText('1,365')).toBeOnTheScreen();
  });

  it('refetches the hero when the score in the header changes', async () => {
    await openHome();
    fakeApi.state.user.player.varsity_score = 1405;

    await runAction(refreshCurrentUser);

    await waitFor(() => expect(screen.getAllByText('1,405')).toHaveLength(2));
  });
});

describe('How you earned it', () => {
  it('lists each event with its points', async () => {
    fakeApi.state.scoreEvents = [
      buildScoreEvent({ reason: 'match_loss', delta: -5 }),
      buildScoreEvent({ reason: 'profile_complete', delta: 50, description: '' }),
    ];
    await openHome();

    await press('How you earned it');

    for (const text of ['Match loss', '−5', 'Complete profile bonus', '+50']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('sums the points earned since the starting score', async () => {
    fakeApi.state.scoreSummary = { varsity_score: 1385, starting_score: 1000 };

    await renderApp({ user: buildPlayerUser(), route: 'ScoreHistory' });

    expect(await screen.findByText('+385')).toBeOnTheScreen();
  });

  it("explains the server's scoring rules", async () => {
    await renderApp({ user: buildPlayerUser(), route: 'ScoreHistory' });

    await press('How scoring works');

    expect(screen.getByText('+100')).toBeOnTheScreen();
  });
});
