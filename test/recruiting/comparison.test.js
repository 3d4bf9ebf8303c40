import { screen, within } from '@testing-library/react-native';

import { ROCKET_LEAGUE } from '../fake-api/handlers/games';
import { buildGameEntry } from '../fake-api/handlers/players';
import { fakeApi, getCurrentRoute, press, setFontScale } from '../support';
import { addSavedPlayer, openAsRecruiter } from './arrange';

async function openComparison(firstFields, secondFields) {
  const first = addSavedPlayer({ display_name: 'Ana', ...firstFields });
  const second = addSavedPlayer({ display_name: 'Bo', ...secondFields });
  fakeApi.state.headToHead = [{ winner_id: second.id, loser_id: first.id, match_count: 2 }];
  await openAsRecruiter('ComparePlayers', { playerIds: `${first.id},${second.id}` });
  await screen.findByText('Overview');
}

it('compares at most three picked players', async () => {
  const names = ['Ana', 'Bo', 'Cy', 'Di'];
  const ids = names.map((name) => addSavedPlayer({ display_name: name }).id);
  await openAsRecruiter('Saved');
  await press('Compare');

  for (const name of names) await press(name, 'checkbox');
  await press('Compare 3 players');

  expect(getCurrentRoute().params).toEqual({ playerIds: ids.slice(0, 3).join(',') });
});

it('names the player of each value when the text is large', async () => {
  setFontScale(2);

  await openComparison();

  expect(within(screen.getByLabelText(/^Ana, Varsity Score/)).getByText('Ana')).toBeOnTheScreen();
});

it('needs two picked players', async () => {
  ['Ana', 'Bo'].forEach((name) => addSavedPlayer({ display_name: name }));
  await openAsRecruiter('Saved');
  await press('Compare');

  await press('Ana', 'checkbox');

  expect(screen.getByRole('button', { name: 'Pick 2 or 3 players' })).toBeDisabled();
});

it('marks the lower national rank as best', async () => {
  await openComparison({ national_rank: 7 }, { national_rank: 42 });

  expect(screen.getByLabelText('Ana, National rank: #7, best')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bo, National rank: #42')).toBeOnTheScreen();
});

it('marks nobody in a tie', async () => {
  await openComparison({ gpa: 3.5 }, { gpa: 3.5, gpa_verified: true });

  expect(screen.getByLabelText('Ana, GPA: 3.50, self-reported')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bo, GPA: 3.50, verified')).toBeOnTheScreen();
});

it('shows match records and the head-to-head score', async () => {
  await openComparison();

  expect(screen.getByLabelText('Bo, Match record: 2–0, 100% won, best')).toBeOnTheScreen();
  expect(screen.getByText('Bo leads 2–0')).toBeOnTheScreen();
});

it('leaves a dash for a game that one player does not play', async () => {
  const entry = buildGameEntry({ game: ROCKET_LEAGUE, stats: { 'Goals per game': 1.2 } });
  await openComparison({ game_entries: [entry] });

  expect(screen.getByLabelText('Ana, Goals per game: 1.2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bo, Goals per game: –')).toBeOnTheScreen();
});
