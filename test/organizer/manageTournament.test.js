import { screen } from '@testing-library/react-native';

import { buildEntrant } from '../fake-api/handlers/organizerTournaments';
import { getTimeInHours } from '../fake-api/handlers/tournaments';
import {
  emitSocketFrame,
  fakeApi,
  fakeSocket,
  fillField,
  getCurrentRoute,
  press,
  setOffline,
} from '../support';
import { addDisputedMatch, addMatch, addTournament, getBodies, renderAsOrganizer } from './arrange';

const SEED_ROUTE = 'POST /tournaments/{tournament_id}/seed';

function openTournament(route, overrides) {
  return renderAsOrganizer(route, { tournamentId: addTournament(overrides).id });
}

describe('Console', () => {
  it('opens the queue of a tile', async () => {
    addDisputedMatch();
    await renderAsOrganizer();

    await press('Disputes: 1');

    expect(getCurrentRoute()).toMatchObject({ name: 'MatchQueue', params: { queue: 'disputed' } });
  });

  it('counts the matches that need a decision, and not those that are ready', async () => {
    addDisputedMatch();
    addMatch();
    await renderAsOrganizer();

    expect(await screen.findByText('match needs you')).toBeOnTheScreen();
  });

  it('says when no match needs a decision', async () => {
    addMatch();
    await renderAsOrganizer();

    expect(await screen.findByText('Nothing to decide')).toBeOnTheScreen();
  });

  it('opens a tournament that awaits seeding', async () => {
    addTournament({ name: 'Rising Stars', state: 'closed' });
    await renderAsOrganizer();

    await press(/Rising Stars/);

    expect(await screen.findByText('Seed the bracket to start')).toBeOnTheScreen();
  });

  it('offers to create the first tournament', async () => {
    await renderAsOrganizer();

    await press('Create a tournament');

    expect(getCurrentRoute().name).toBe('NewTournament');
  });
});

describe('Manage tournament', () => {
  it('closes registration after a confirmation, then offers seeding', async () => {
    await openTournament('ManageTournament');

    await press('Close registration');
    await press('Close now');

    expect(await screen.findByRole('button', { name: 'Seed bracket' })).toBeOnTheScreen();
  });

  it('says that check-in is open once its time has passed', async () => {
    await openTournament('ManageTournament', { check_in_opens: getTimeInHours(-0.5) });

    expect(await screen.findByText(/Check-in is open/)).toBeOnTheScreen();
  });

  it('shows the champion when another organizer enters the final result', async () => {
    const tournament = addTournament({ state: 'live', round_count: 2 });
    await renderAsOrganizer('ManageTournament', { tournamentId: tournament.id });
    await screen.findByText('Open match queue');
    Object.assign(tournament, { state: 'complete', champion_gamer_tag: 'voltage' });

    await emitSocketFrame({ type: 'bracket.changed', tournament_id: tournament.id });

    expect(await screen.findByText('voltage won the final')).toBeOnTheScreen();
    expect(fakeSocket.getSentFrames('subscribe')).toContainEqual({
      type: 'subscribe',
      tournament_id: tournament.id,
    });
  });

  it('cancels with a reason', async () => {
    await openTournament('ManageTournament');

    await press(/Cancel tournament/);
    await fillField('Reason', 'Servers are down');
    await press('Yes, cancel it');

    expect(await screen.findByText('Servers are down')).toBeOnTheScreen();
    expect(screen.queryByText('Edit details')).toBeNull();
  });

  it('keeps the reason when cancelling fails offline', async () => {
    await openTournament('ManageTournament');
    await press(/Cancel tournament/);
    await fillField('Reason', 'Servers are down');
    await setOffline(true);

    await press('Yes, cancel it');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Servers are down');
    expect(fakeApi.state.tournaments[0].state).toBe('open');
  });

  it('names the champion of a complete tournament', async () => {
    await openTournament('ManageTournament', { state: 'complete', champion_gamer_tag: 'nova' });

    expect(await screen.findByText('nova won the final')).toBeOnTheScreen();
  });
});

describe('Entrants', () => {
  beforeEach(() => {
    fakeApi.state.entrants = [buildEntrant(), buildEntrant({ gamer_tag: 'kestrel' })];
  });

  it('searches by gamer tag', async () => {
    await openTournament('TournamentEntrants');

    await fillField('Gamer tag', 'nobody');

    expect(await screen.findByText('No entrant matches')).toBeOnTheScreen();
  });

  it('removes an entrant before seeding', async () => {
    await openTournament('TournamentEntrants');

    await press(/kestrel/);
    await press(/Remove from tournament/);
    await press('Remove');

    expect(await screen.findByText('kestrel was removed')).toBeOnTheScreen();
    expect(fakeApi.state.entrants.map((entrant) => entrant.gamer_tag)).toEqual(['voltage']);
  });

  it('disqualifies an entrant of a live tournament', async () => {
    await openTournament('TournamentEntrants', { state: 'live' });

    await press(/kestrel/);
    await press(/Disqualify/);
    await press('Cheating');
    await press('Disqualify player');

    expect(await screen.findByText(/^Disqualified · /)).toBeOnTheScreen();
  });

  it('lifts a disqualification', async () => {
    fakeApi.state.entrants[1].is_disqualified = true;
    await openTournament('TournamentEntrants', { state: 'live' });

    await press(/kestrel/);
    await press(/Lift disqualification/);

    expect(fakeApi.state.entrants[1].is_disqualified).toBe(false);
  });
});

describe('Seeding', () => {
  beforeEach(() => {
    fakeApi.state.entrants = ['checked_in', 'checked_in', 'registered'].map((status, index) =>
      buildEntrant({ gamer_tag: `player${index}`, status }),
    );
  });

  it('previews byes without seeding', async () => {
    await openTournament('SeedTournament', { state: 'closed' });

    expect(await screen.findByText('Bye')).toBeOnTheScreen();
    expect(getBodies(SEED_ROUTE)).toEqual([]);
  });

  it('seeds only the checked-in players after saying how many are left out', async () => {
    await openTournament('SeedTournament', { state: 'closed' });

    await press('Checked in only', 'tab');
    await screen.findByText("1 player didn't check in and will be left out.");
    await press('Seed and go live');
    await press('Go live');

    expect(getBodies(SEED_ROUTE)).toEqual([{ checked_in_only: true }]);
    expect(getCurrentRoute().name).toBe('Bracket');
  });

  it('asks for notification permission once the bracket is live', async () => {
    const { services } = await openTournament('SeedTournament', { state: 'closed' });

    await press('Seed and go live');
    await press('Go live');

    expect(services.pushService.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('stays on the preview when seeding is refused', async () => {
    fakeApi.refuse(SEED_ROUTE, { status: 409, message: 'This tournament was cancelled.' });
    await openTournament('SeedTournament', { state: 'closed' });
    await screen.findByText('Bye');

    await press('Seed and go live');
    await press('Go live');

    expect(await screen.findByText('This tournament was cancelled.')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('SeedTournament');
  });

  it('cannot seed a single player', async () => {
    fakeApi.state.entrants.length = 1;
    await openTournament('SeedTournament', { state: 'closed' });

    expect(await screen.findByText('A bracket needs 2 players')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Seed and go live' })).toBeDisabled();
  });
});
