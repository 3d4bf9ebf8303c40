import { screen, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { VALORANT } from '../fake-api/handlers/games';
import { buildPlayer } from '../fake-api/handlers/players';
import { buildRegistration, getTimeInHours } from '../fake-api/handlers/tournaments';
import {
  buildPlayerUser,
  buildRecruiterUser,
  emitSocketFrame,
  fakeApi,
  freezeDate,
  getCurrentRoute,
  press,
  renderApp,
} from '../support';
import { addMatch, addTournament, buildWin, emitMatchUpdate } from './arrange';

describe('Player Home', () => {
  async function openHomeWithMatch(overrides) {
    const user = buildPlayerUser();
    const match = addMatch({ player_b: user.id, ...overrides });
    await renderApp({ user });
    return match;
  }

  it('opens the next match', async () => {
    freezeDate();
    const match = await openHomeWithMatch({ scheduled_at: getTimeInHours(25 / 60) });
    expect(await screen.findByText('In 25 min')).toBeOnTheScreen();

    await press(/Winter Open · Semifinal/);

    expect(getCurrentRoute().params).toEqual({ matchId: match.id });
  });

  it("gives the viewer the header's initials in the match card", async () => {
    const user = buildPlayerUser({ player: { display_name: 'Quinn Zhao' } });
    addMatch({ player_b: user.id });
    await renderApp({ user });

    const card = await screen.findByRole('button', { name: /Winter Open · Semifinal/ });

    expect(within(card).getByText('QZ', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('puts the score of the viewer first', async () => {
    await openHomeWithMatch({ state: 'live', score_a: 0, score_b: 1 });

    expect(await screen.findByText('1–0')).toBeOnTheScreen();
  });

  it('drops a match as it finishes', async () => {
    const match = await openHomeWithMatch();

    await emitMatchUpdate(Object.assign(match, buildWin(match), { version: 2 }));

    expect(await screen.findByText('No matches coming up')).toBeOnTheScreen();
  });

  it('leads to the dispute of a match that was just lost', async () => {
    const match = await openHomeWithMatch();
    const changes = { version: 2, dispute_deadline: getTimeInHours(0.25) };

    await emitMatchUpdate(Object.assign(match, buildWin(match), changes));
    await screen.findByText('Your latest result');
    await press(/Winter Open · Semifinal/);

    expect(await screen.findByRole('button', { name: 'Dispute result' })).toBeOnTheScreen();
  });

  it('keeps a disputed match until the ruling', async () => {
    await openHomeWithMatch({ state: 'disputed', outcome: 'played', score_a: 2, score_b: 1 });

    expect(await screen.findByText('Disputed')).toBeOnTheScreen();
    expect(screen.queryByText('No matches coming up')).toBeNull();
  });

  it('offers check-in when its notification arrives', async () => {
    const tournament = addTournament({ registration: buildRegistration() });
    await renderApp({ user: buildPlayerUser() });
    tournament.can_check_in = true;

    await emitSocketFrame({
      type: 'notification.new',
      notification: { id: randomUUID(), kind: 'tournament', title: 'Open', body: '', path: '/' },
    });
    await press('Check in: Winter Open');

    expect(await screen.findByText('Checked in')).toBeOnTheScreen();
  });

  it('leads a player with nothing scheduled to Tournaments', async () => {
    await renderApp({ user: buildPlayerUser() });

    await press('Find a tournament');

    expect(getCurrentRoute().name).toBe('Tournaments');
  });
});

describe('Recruiter Home', () => {
  it('opens the bracket of a live tournament', async () => {
    addTournament({ state: 'live', round_count: 3 });
    await renderApp({ user: buildRecruiterUser() });

    await press(/Winter Open/);

    expect(getCurrentRoute().name).toBe('Bracket');
  });
});

describe('tournament history', () => {
  function buildHistoryEntry(name) {
    return {
      tournament_id: randomUUID(),
      name,
      game_id: VALORANT.id,
      game_name: VALORANT.name,
      state: 'complete',
      starts_at: getTimeInHours(-48),
      seed: 2,
      final_place: 1,
      player_count: 32,
      win_count: 5,
      loss_count: 0,
      points: 200,
    };
  }

  async function openProfile(tournamentNames) {
    const player = buildPlayer();
    fakeApi.state.players.push(player);
    fakeApi.state.tournamentHistory = tournamentNames.map(buildHistoryEntry);
    const params = { playerId: player.id };
    await renderApp({ user: buildRecruiterUser(), route: 'PlayerProfile', params });
  }

  it('shows place, wins and points on the profile', async () => {
    await openProfile(['Fall Showcase']);

    expect(await screen.findByText(/1st of 32 · 5 wins/)).toBeOnTheScreen();
    expect(screen.getByText('+200')).toBeOnTheScreen();
  });

  it('lists the rest behind See all', async () => {
    await openProfile(['First', 'Second', 'Third', 'Fourth']);

    await press('See all: Tournament history');

    expect(await screen.findByText('Fourth')).toBeOnTheScreen();
  });
});
