import { screen } from '@testing-library/react-native';

import { ROCKET_LEAGUE, VALORANT } from '../fake-api/handlers/games';
import { buildGameEntry, buildPlayer } from '../fake-api/handlers/players';
import {
  buildPlayerUser,
  fakeApi,
  fillField,
  getCurrentRoute,
  press,
  renderApp,
  selectOption,
} from '../support';

const SAVE_ROUTE = 'POST /players/{player_id}/game-entries';

async function openEditor({ game, stats = {} }) {
  const user = buildPlayerUser();
  const player = buildPlayer({ id: user.id, game_entries: [buildGameEntry({ stats })] });
  fakeApi.state.players.push(player);
  await renderApp({ user, route: 'EditGameEntry', params: game && { gameId: game.id } });
  return player;
}

describe('game entry editor', () => {
  it('adds a chosen game with its rank, role and a suggested stat, then goes back', async () => {
    await openEditor({});

    await press(/Rocket League/);
    await selectOption('Rank', 'Champion');
    await press('Third man', 'radio');
    await press('Add MMR (2v2)');
    await fillField('MMR (2v2) value', '1,450');
    await press('Save game');

    expect(fakeApi.getRequests(SAVE_ROUTE)[0].body).toEqual({
      game_id: ROCKET_LEAGUE.id,
      rank_tier: 6,
      rank_label: '',
      role: 'Third man',
      stats: { 'MMR (2v2)': 1450 },
    });
    expect(getCurrentRoute().name).toBe('Home');
  });

  it('requires a rank', async () => {
    await openEditor({ game: ROCKET_LEAGUE });

    await press('Save game');

    expect(screen.getByText('Choose your rank.')).toBeOnTheScreen();
  });

  it('refuses two stats with the same name', async () => {
    await openEditor({ game: VALORANT, stats: { ACS: 262 } });

    await press('Add another stat');
    await fillField('Stat 2 name', 'acs ');
    await press('Save game');

    expect(screen.getAllByText('This name is used twice.')).toHaveLength(2);
  });

  it('removes one stat and keeps the other', async () => {
    await openEditor({ game: VALORANT, stats: { ACS: 262, 'K/D': 1.31 } });

    await press('Remove ACS');
    await press('Save game');

    expect(fakeApi.getRequests(SAVE_ROUTE)[0].body.stats).toEqual({ 'K/D': 1.31 });
  });

  it('offers no 21st stat', async () => {
    const stats = Object.fromEntries(Array.from({ length: 20 }, (_, index) => [`S${index}`, 1]));

    await openEditor({ game: VALORANT, stats });

    expect(await screen.findByText(/limit of 20 stats/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add another stat')).toBeNull();
  });

  it('removes an edited game after one confirmation', async () => {
    const player = await openEditor({ game: VALORANT });
    await fillField('Exact rank', 'Immortal 2');

    await press('Remove from profile');
    await press('Remove');

    expect(await screen.findByText('Valorant removed')).toBeOnTheScreen();
    expect(player.game_entries).toEqual([]);
    expect(getCurrentRoute().name).toBe('Home');
  });
});
