import { screen } from '@testing-library/react-native';

import { fillField, getCurrentRoute, press } from '../support';
import {
  addDisputedMatch,
  addDoneMatch,
  addMatch,
  addReportedMatch,
  getBodies,
  renderAsOrganizer,
} from './arrange';

const RESULT_ROUTE = 'POST /matches/{match_id}/result';

async function openScoreSheet() {
  await renderAsOrganizer('MatchQueue');
  await press('Enter score');
}

it('opens on the most urgent queue that has matches', async () => {
  addMatch();
  addDisputedMatch();
  await renderAsOrganizer('MatchQueue');

  expect(await screen.findByText('The score is backwards.')).toBeOnTheScreen();
  await press('Resolve dispute');
  expect(getCurrentRoute().name).toBe('ResolveMatch');
});

it('confirms an agreed score with one tap', async () => {
  addReportedMatch('agreed', [
    [1, 2],
    [1, 2],
  ]);
  await renderAsOrganizer('MatchQueue');

  await press('Confirm');

  expect(getBodies(RESULT_ROUTE)).toEqual([{ score_a: 1, score_b: 2, version: 1 }]);
  expect(await screen.findByText('No scores to confirm')).toBeOnTheScreen();
});

it('shows both sides of conflicting reports, with nothing to confirm', async () => {
  addReportedMatch('conflicting', [
    [2, 0],
    [1, 2],
  ]);
  await renderAsOrganizer('MatchQueue');

  expect(
    await screen.findByText('voltage says they won 2–0 kestrel says they won 2–1'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

it('starts a match and points to the queue that it moved to', async () => {
  addMatch();
  await renderAsOrganizer('MatchQueue');

  await press('Start');

  await press('Go to Live');
  expect(await screen.findByText('voltage')).toBeOnTheScreen();
});

it('records a forfeit for a no-show', async () => {
  const match = addMatch();
  await renderAsOrganizer('MatchQueue');

  await press('Forfeit');
  await press(/kestrel forfeits/);
  await press('Record forfeit');

  expect(match).toMatchObject({ outcome: 'forfeit', winner: match.player_a });
  expect(await screen.findByText('No matches are ready')).toBeOnTheScreen();
});

it('starts all ready matches of one tournament and shows them', async () => {
  const { tournament_id } = addMatch();
  addMatch({ tournament_id });
  await renderAsOrganizer('MatchQueue', { tournamentId: tournament_id });

  await press('Start all 2 matches');
  await press('Start matches');

  expect(await screen.findByRole('tab', { name: 'Live · 2' })).toBeSelected();
});

it("finds a player's match in any state", async () => {
  addMatch();
  addDoneMatch({ gamer_tag_b: 'ironlotus' });
  await renderAsOrganizer('MatchQueue');

  await fillField("Find a player's matches", ' lotus ');

  expect(await screen.findByText('ironlotus')).toBeOnTheScreen();
});

it('saves a result entered with the steppers', async () => {
  addMatch({ state: 'live', score_a: 1, score_b: 2 });
  await openScoreSheet();

  await press('Raise the score of voltage');
  await press('Lower the score of kestrel');
  await press('Save final result');

  expect(getBodies(RESULT_ROUTE)).toEqual([{ score_a: 2, score_b: 1, version: 1 }]);
  expect(await screen.findByText('voltage won 2–1')).toBeOnTheScreen();
});

it('posts a running score without finishing the match', async () => {
  const match = addMatch();
  await openScoreSheet();

  await fillField('Score of kestrel', '13');
  await press('Post as running score');

  expect(match).toMatchObject({ state: 'live', score_a: 0, score_b: 13 });
});

it.each([
  ['0', "A match can't end in a tie."],
  ['', 'A score is a whole number.'],
  ['-1', 'A score is a whole number.'],
])('explains why the score "%s" is refused', async (text, message) => {
  const match = addMatch();
  await openScoreSheet();

  await fillField('Score of voltage', text);
  await press('Save final result');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(match.state).toBe('ready');
});

it('shows the new opponent after a stale result, and then saves', async () => {
  const match = addMatch();
  await openScoreSheet();
  await fillField('Score of voltage', '2');
  Object.assign(match, { gamer_tag_b: 'ironlotus', version: 2 });

  await press('Save final result');

  expect(await screen.findByText(/This match changed after you opened it/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Score of ironlotus')).toBeOnTheScreen();
  await press('Save final result');
  expect(match).toMatchObject({ state: 'done', score_a: 2 });
});
