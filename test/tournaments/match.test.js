import { screen, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { getTimeInHours } from '../fake-api/handlers/tournaments';
import {
  buildOrganizerUser,
  buildPlayerUser,
  buildRecruiterUser,
  fakeApi,
  fillField,
  freezeDate,
  getCurrentRoute,
  press,
  renderApp,
  setFontScale,
} from '../support';
import { addMatch, buildWin, emitMatchUpdate } from './arrange';

const openMatch = (match, user) =>
  renderApp({ user, route: 'MatchDetail', params: { matchId: match.id } });

/** Opens a match in which the viewer is kestrel, on side b. */
async function openOwnMatch(getOverrides = () => ({ can_report_score: true })) {
  const user = buildPlayerUser();
  const match = addMatch({ player_b: user.id });
  Object.assign(match, getOverrides(match));
  await openMatch(match, user);
  return match;
}

it('copies the lobby details', async () => {
  await openOwnMatch(() => ({ lobby_details: 'Code 7KX2QD' }));

  await press('Copy lobby details');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Code 7KX2QD');
});

it('leads the winner to their next match', async () => {
  let nextMatch;
  await openOwnMatch(({ tournament_id, round, player_b }) => {
    nextMatch = addMatch({ tournament_id, round: round + 1, round_name: 'Final', player_b });
    return { state: 'done', outcome: 'played', score_a: 1, score_b: 2, winner: player_b };
  });

  await press(/· Final/);

  expect(getCurrentRoute().params).toEqual({ matchId: nextMatch.id });
});

it('gives each player a line with their score when a gamer tag is long', async () => {
  const scores = { state: 'live', score_a: 13, score_b: 11 };
  const match = addMatch({ gamer_tag_a: 'TheUnstoppableMoonwalker', ...scores });
  setFontScale(2);
  await openMatch(match, buildRecruiterUser());

  const line = await screen.findByRole('button', { name: /^TheUnstoppableMoonwalker/ });
  expect(within(line).getByText('13')).toBeOnTheScreen();
});

it('shows a spectator no lobby and no player actions', async () => {
  await openMatch(addMatch({ lobby_details: null }), buildRecruiterUser());

  expect(await screen.findByText('voltage')).toBeOnTheScreen();
  for (const text of ['Lobby', 'Report score', 'Dispute result', 'Organizer']) {
    expect(screen.queryByText(text)).toBeNull();
  }
});

it('gives an organizer the organizer panel', async () => {
  await openMatch(addMatch(), buildOrganizerUser());

  expect(await screen.findByText('Record a forfeit')).toBeOnTheScreen();
});

it('opens the profile of a player', async () => {
  const match = addMatch();
  await openMatch(match, buildRecruiterUser());

  await press('voltage, seed 1. Open profile');

  expect(getCurrentRoute()).toMatchObject({
    name: 'PlayerProfile',
    params: { playerId: match.player_a },
  });
});

it('reports the match', async () => {
  const match = await openOwnMatch();

  await press('Report this match');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Report',
    params: { targetType: 'match', targetId: match.id },
  });
});

it('explains a hold', async () => {
  await openOwnMatch(() => ({ state: 'pending', is_on_hold: true }));

  expect(await screen.findByText('Waiting for a ruling')).toBeOnTheScreen();
});

it('shows a result as it arrives, and the new Varsity Score after it', async () => {
  const match = await openOwnMatch();
  Object.assign(match, buildWin(match), { version: 2, can_report_score: false });
  const requestCount = fakeApi.getRequests('GET /me').length;

  await emitMatchUpdate(match);

  expect(await screen.findByText('voltage won 2–1')).toBeOnTheScreen();
  expect(fakeApi.getRequests('GET /me')).toHaveLength(requestCount + 1);
});

it('ignores a reply older than the match that it shows', async () => {
  const match = await openOwnMatch((match) => ({ ...buildWin(match), version: 5 }));
  Object.assign(match, { score_b: 0, version: 4 });

  await emitMatchUpdate(match, { version: 5 });

  expect(screen.getByText('voltage won 2–1')).toBeOnTheScreen();
});

describe('score reports', () => {
  const buildOpponentReport = (match) => ({
    can_report_score: true,
    report_status: 'partial',
    score_reports: [{ player_id: match.player_a, score_a: 2, score_b: 0 }],
  });

  async function sendScore(scoreA, scoreB) {
    await press('Report score');
    await fillField('Score of voltage', scoreA);
    await fillField('Score of kestrel', scoreB);
    await press('Send score');
  }

  it('sends the score', async () => {
    await openOwnMatch();

    await sendScore('1', '2');

    expect(await screen.findByText(/You said kestrel won 2–1/)).toBeOnTheScreen();
  });

  it.each([
    ['0', 'Your scores match'],
    ['1', 'Your scores differ'],
  ])('compares 2–%s with the 2–0 of the opponent', async (scoreB, expectedTitle) => {
    await openOwnMatch(buildOpponentReport);

    await sendScore('2', scoreB);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('keeps a score that the server refuses', async () => {
    fakeApi.refuse('POST /matches/{match_id}/score-report', { message: "A match can't tie." });
    await openOwnMatch();

    await sendScore('1', '1');

    expect(await screen.findByText("A match can't tie.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Score of voltage')).toHaveDisplayValue('1');
  });

  it('shows the report of the opponent after an event of the same version', async () => {
    const match = await openOwnMatch();

    await emitMatchUpdate(Object.assign(match, buildOpponentReport(match)));

    expect(await screen.findByText('Your opponent has reported')).toBeOnTheScreen();
  });
});

describe('disputes', () => {
  const openLostMatch = (minutesLeft = 10) =>
    openOwnMatch((match) => ({
      ...buildWin(match),
      dispute_deadline: getTimeInHours(minutesLeft / 60),
    }));

  it('shows the time left', async () => {
    freezeDate();
    await openLostMatch(9.5);

    expect(await screen.findByText('9:30 left to dispute')).toBeOnTheScreen();
  });

  it('disables Dispute once the time has ended', async () => {
    await openLostMatch(-1);

    expect(await screen.findByRole('button', { name: 'Dispute result' })).toBeDisabled();
  });

  it('requires a reason', async () => {
    await openLostMatch();

    await press('Dispute result');
    await press('Send dispute');

    expect(await screen.findByText('Say what went wrong.')).toBeOnTheScreen();
  });

  it('sends the reason and shows the match as disputed', async () => {
    await openLostMatch();

    await press('Dispute result');
    await fillField('Reason', 'I won game 3.');
    await press('Send dispute');

    expect(await screen.findByText('Disputed')).toBeOnTheScreen();
    expect(screen.getByText(/Your reason: I won game 3\./)).toBeOnTheScreen();
  });

  it('keeps the reason when the server says that it is too late', async () => {
    fakeApi.refuse('POST /matches/{match_id}/dispute', { status: 409, message: 'Too late.' });
    const match = await openLostMatch();
    await press('Dispute result');
    await fillField('Reason', 'I won game 3.');
    match.dispute_deadline = null;

    await press('Send dispute');

    expect(await screen.findByText('Too late.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('I won game 3.');
  });
});
