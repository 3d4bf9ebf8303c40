import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import * as bracketUtils from '../../utils/bracket';
import {
  buildPlayerUser,
  buildRecruiterUser,
  emitSocketFrame,
  fakeApi,
  fakeSocket,
  getCurrentRoute,
  press,
  renderApp,
  runAction,
  setOffline,
} from '../support';
import { addBracket, addTournament, buildWin, emitMatchUpdate } from './arrange';

const BRACKET_ROUTE = 'GET /tournaments/{tournament_id}/bracket';

function openBracket(tournament, user = buildRecruiterUser()) {
  return renderApp({ user, route: 'Bracket', params: { tournamentId: tournament.id } });
}

const findCard = (name) => screen.findByRole('button', { name });
const getSelectedRound = () => screen.getByRole('tab', { selected: true });

afterEach(() => jest.restoreAllMocks());

describe('cards', () => {
  it.each([
    [{ state: 'live', score_a: 1, score_b: 0 }, 'Match 1, Live: player1a 1, player1b 0'],
    [
      { state: 'disputed', outcome: 'played', score_a: 2, score_b: 1 },
      'Match 1, Disputed: player1a 2, player1b 1',
    ],
    [{ state: 'pending', is_on_hold: true }, 'Match 1, On hold: player1a, player1b'],
    [
      { state: 'done', outcome: 'forfeit' },
      'Match 1, Forfeit: player1a, player1b, player1a advances',
    ],
    [
      { state: 'done', outcome: 'bye', player_b: null, gamer_tag_b: null, seed_b: null },
      'Match 1, Bye: player1a, Bye, player1a advances',
    ],
    [
      { state: 'done', outcome: 'double_forfeit', winner: null },
      'Match 1, Both forfeited: player1a, player1b',
    ],
  ])('describes %j', async (changes, expectedLabel) => {
    const { tournament, matches } = addBracket(4);
    Object.assign(matches[0], { winner: changes.outcome ? matches[0].player_a : null }, changes);

    await openBracket(tournament);

    expect(await findCard(expectedLabel)).toBeOnTheScreen();
  });

  it('names the matches that supply an undecided one', async () => {
    await openBracket(addBracket(8).tournament);

    expect(await findCard('Match 6, Waiting: Winner of 3, Winner of 4')).toBeOnTheScreen();
  });

  it('opens the match of a pressed card', async () => {
    const { tournament, matches } = addBracket(4);
    await openBracket(tournament);

    await press(/^Match 2,/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'MatchDetail',
      params: { matchId: matches[1].id },
    });
  });

  it('opens a finished bracket at the final, with its champion', async () => {
    const { tournament, matches } = addBracket(2);
    Object.assign(matches[0], buildWin(matches[0]));

    await openBracket(tournament);

    expect(await screen.findByText('Champion')).toBeOnTheScreen();
    expect(screen.getAllByText('player1a')).toHaveLength(2);
  });

  it('explains that an unseeded tournament has no bracket', async () => {
    await openBracket(addTournament());

    expect(await screen.findByText('No bracket yet')).toBeOnTheScreen();
  });
});

describe('rounds', () => {
  it('shows the round of a pressed chip', async () => {
    await openBracket(addBracket(8).tournament);

    await press('Final', 'tab');

    expect(await findCard(/^Match 7,/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Match 1,/ })).toBeNull();
  });

  it('selects the chip of the round that a swipe reaches', async () => {
    await openBracket(addBracket(8).tournament);
    const nativeEvent = { contentOffset: { x: Dimensions.get('window').width, y: 0 } };

    await runAction(() => fireEvent.scroll(screen.getByTestId('round-pager'), { nativeEvent }));

    expect(getSelectedRound()).toHaveAccessibleName('Semifinals');
  });

  it('mounts only part of a 256-player bracket', async () => {
    await openBracket(addBracket(256).tournament);
    const queryHeading = (text) => screen.queryByText(text, { includeHiddenElements: true });

    expect(await screen.findByText('Match 1')).toBeOnTheScreen();
    expect(queryHeading('Match 20')).toBeNull();
    expect(queryHeading('Match 255')).toBeNull();
  });
});

describe("the viewer's path", () => {
  async function openOwnBracket() {
    const user = buildPlayerUser();
    const { tournament, matches } = addBracket(8);
    matches[2].player_a = user.id;
    Object.assign(matches[2], buildWin(matches[2]));
    Object.assign(matches[5], { player_a: user.id, gamer_tag_a: 'player3a', seed_a: 1 });
    await openBracket(tournament, user);
  }

  it('opens at the latest match of the viewer', async () => {
    await openOwnBracket();

    expect(await findCard('Match 6, Waiting: player3a (you), Winner of 4')).toBeOnTheScreen();
    expect(getSelectedRound()).toHaveAccessibleName('Semifinals');
  });

  it('highlights the connector of the match that the viewer won', async () => {
    await openOwnBracket();

    await press('Quarterfinals', 'tab');

    expect(screen.getAllByTestId('highlighted-connector')).toHaveLength(1);
    expect(screen.getAllByTestId('connector')).toHaveLength(1);
  });

  it('returns to that match with My match', async () => {
    await openOwnBracket();
    await press('Final', 'tab');

    await press('My match');

    expect(getSelectedRound()).toHaveAccessibleName('Semifinals');
  });

  it('offers a spectator no My match', async () => {
    await openBracket(addBracket(4).tournament);

    await findCard(/^Match 1,/);
    expect(screen.queryByText('My match')).toBeNull();
  });
});

describe('live updates', () => {
  const RUNNING_SCORE = { state: 'live', score_a: 1, score_b: 0, version: 5 };
  const RUNNING_LABEL = 'Match 1, Live: player1a 1, player1b 0';

  it('applies match.updated without a request', async () => {
    const { tournament, matches } = addBracket(8);
    await openBracket(tournament);
    const requestCount = fakeApi.getRequests(BRACKET_ROUTE).length;

    await emitMatchUpdate(matches[0], RUNNING_SCORE);

    expect(await findCard(RUNNING_LABEL)).toBeOnTheScreen();
    expect(fakeApi.getRequests(BRACKET_ROUTE)).toHaveLength(requestCount);
  });

  it.each([
    ['match.updated', (match) => emitMatchUpdate(match)],
    [
      'bracket.changed',
      (match) => emitSocketFrame({ type: 'bracket.changed', tournament_id: match.tournament_id }),
    ],
  ])('re-renders only the changed card after %s', async (type, emitEvent) => {
    const { tournament, matches } = addBracket(16);
    await openBracket(tournament);
    // A card calls this once per render.
    const describeSpy = jest.spyOn(bracketUtils, 'describeBracketMatch');

    await emitEvent(Object.assign(matches[0], RUNNING_SCORE));

    await findCard(RUNNING_LABEL);
    expect(describeSpy.mock.calls.map(([match]) => match.number)).toEqual([1]);
  });

  it('ignores an event older than the card', async () => {
    const { tournament, matches } = addBracket(4);
    await openBracket(tournament);
    await emitMatchUpdate(matches[0], RUNNING_SCORE);

    await emitMatchUpdate(matches[0], { state: 'live', score_a: 0, score_b: 0, version: 4 });

    expect(await findCard(RUNNING_LABEL)).toBeOnTheScreen();
  });

  it('takes from a reply only the matches that are not older than their cards', async () => {
    const { tournament, matches } = addBracket(4);
    await openBracket(tournament);
    await emitMatchUpdate(matches[0], RUNNING_SCORE);
    matches[1].gamer_tag_a = 'Deleted user';

    await emitSocketFrame({ type: 'bracket.changed', tournament_id: tournament.id });

    expect(await findCard('Match 2, Ready: Deleted user, player2b')).toBeOnTheScreen();
    expect(await findCard(RUNNING_LABEL)).toBeOnTheScreen();
  });

  it('restarts the first fetch when an event arrives during it', async () => {
    const { tournament, matches } = addBracket(4);
    const release = fakeApi.hold(BRACKET_ROUTE);
    await openBracket(tournament);
    const requestCount = fakeApi.getRequests(BRACKET_ROUTE).length;

    await emitMatchUpdate(Object.assign(matches[0], RUNNING_SCORE));
    await runAction(release);

    expect(await findCard(RUNNING_LABEL)).toBeOnTheScreen();
    expect(fakeApi.getRequests(BRACKET_ROUTE)).toHaveLength(requestCount + 1);
  });

  it('refetches after a reconnect', async () => {
    const { tournament, matches } = addBracket(4);
    await openBracket(tournament);
    await setOffline(true);
    Object.assign(matches[0], RUNNING_SCORE);

    await setOffline(false);

    expect(await findCard(RUNNING_LABEL)).toBeOnTheScreen();
  });

  it('unsubscribes when the screen closes', async () => {
    const { tournament } = addBracket(4);
    await openBracket(tournament);

    await press('Back');

    expect(fakeSocket.getSentFrames('unsubscribe')).toEqual([
      { type: 'unsubscribe', tournament_id: tournament.id },
    ]);
  });
});
