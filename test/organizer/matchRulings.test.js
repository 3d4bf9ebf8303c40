import { screen } from '@testing-library/react-native';

import { buildMatch } from '../fake-api/handlers/tournaments';
import { fakeApi, fillField, getCurrentRoute, press } from '../support';
import { addDisputedMatch, addDoneMatch, addMatch, getBodies, renderAsOrganizer } from './arrange';

const RESOLVE_ROUTE = 'POST /matches/{match_id}/resolve';
const COMMON_BODY = { note: 'Checked', version: 1, void_later_results: false };

async function openRuling(match) {
  await renderAsOrganizer('ResolveMatch', { matchId: match.id });
  await fillField('Note', 'Checked');
}

async function submitWinnerChangeAfterTheFinal() {
  const final = buildMatch({ number: 3, round_name: 'Final', gamer_tag_b: 'nova' });
  Object.assign(final, { state: 'done', outcome: 'forfeit', winner: final.player_b });
  fakeApi.state.voidedMatches = [final];
  await openRuling(addDoneMatch());
  await fillField('Score of kestrel', '3');
  await press('Save correction');
}

describe('Resolve', () => {
  it('upholds a disputed result', async () => {
    await openRuling(addDisputedMatch());

    await press('Uphold result');

    expect(getBodies(RESOLVE_ROUTE)).toEqual([COMMON_BODY]);
    expect(getCurrentRoute().name).toBe('Console');
  });

  it('orders a replay', async () => {
    await openRuling(addDisputedMatch());

    await press('Replay', 'radio');
    await press('Order replay');

    expect(getBodies(RESOLVE_ROUTE)).toEqual([{ ...COMMON_BODY, replay: true }]);
  });

  it('corrects a result to a forfeit', async () => {
    await openRuling(addDoneMatch());

    await press('Forfeit', 'radio');
    await press('voltage forfeits', 'radio');
    await press('Save forfeit');

    expect(getBodies(RESOLVE_ROUTE)).toEqual([{ ...COMMON_BODY, forfeit: 'a' }]);
  });

  it('needs a note', async () => {
    await renderAsOrganizer('ResolveMatch', { matchId: addDisputedMatch().id });

    await press('Uphold result');

    expect(await screen.findByText('Add a note for the players.')).toBeOnTheScreen();
  });

  it('lists the later results before voiding them', async () => {
    await submitWinnerChangeAfterTheFinal();

    expect(await screen.findByText(/Match 3 · Final: nova won by forfeit/)).toBeOnTheScreen();
    await press('Void and save');
    expect(getBodies(RESOLVE_ROUTE)).toEqual([
      { ...COMMON_BODY, score_a: 2, score_b: 3, void_later_results: true },
    ]);
  });

  it('changes nothing when voiding is declined', async () => {
    await submitWinnerChangeAfterTheFinal();

    await press('Cancel');

    expect(getBodies(RESOLVE_ROUTE)).toEqual([]);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Checked');
  });
});

describe('Organizer panel', () => {
  const openMatch = (match) => renderAsOrganizer('MatchDetail', { matchId: match.id });

  it("shows a dispute without the players' notice about it", async () => {
    await openMatch(addDisputedMatch());

    expect(await screen.findByText('The score is backwards.')).toBeOnTheScreen();
    expect(screen.queryByText('This result is disputed')).toBeNull();
  });

  it('mentions missing lobby details once', async () => {
    await openMatch(addMatch({ lobby_details: '' }));

    expect(await screen.findByText('No lobby details yet')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Lobby' })).toBeNull();
  });

  it('records a forfeit after a confirmation', async () => {
    const match = addMatch();
    await openMatch(match);

    await press(/Record a forfeit/);
    await press(/kestrel forfeits/);
    await press('Record forfeit');

    expect(match).toMatchObject({ outcome: 'forfeit', winner: match.player_a });
  });

  it('shares lobby details without touching the match time', async () => {
    await openMatch(addMatch());

    await press(/Time and lobby/);
    await fillField('Lobby details', 'Code 7KX2');
    await press('Save');

    expect(getBodies('PATCH /matches/{match_id}')).toEqual([{ lobby_details: 'Code 7KX2' }]);
    expect(await screen.findByText('Lobby details are shared')).toBeOnTheScreen();
  });

  it('offers a correction, and no score entry, for a done match', async () => {
    await openMatch(addDoneMatch());

    expect(await screen.findByText('Correct the result')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Enter score' })).toBeNull();
  });
});
