import { randomUUID } from 'node:crypto';

import { findOrRefuse, paginate } from '../replies';

export function buildGame(overrides) {
  return {
    id: randomUUID(),
    name: 'Valorant',
    team_size: 5,
    tier_names: [
      'Iron',
      'Bronze',
      'Silver',
      'Gold',
      'Platinum',
      'Diamond',
      'Ascendant',
      'Immortal 1-2',
      'Immortal 3',
      'Radiant',
    ],
    roles: ['Duelist', 'Initiator', 'Controller', 'Sentinel'],
    suggested_stats: ['ACS', 'K/D', 'Headshot %'],
    ...overrides,
  };
}

export const VALORANT = buildGame();

export const ROCKET_LEAGUE = buildGame({
  name: 'Rocket League',
  team_size: 3,
  tier_names: [
    'Bronze',
    'Silver',
    'Gold',
    'Platinum',
    'Diamond',
    'Champion',
    'Grand Champion I',
    'Grand Champion II',
    'Grand Champion III',
    'Supersonic Legend',
  ],
  roles: ['First man', 'Second man', 'Third man'],
  suggested_stats: ['MMR (2v2)', 'Goals per game'],
});

export function createState() {
  return { games: [{ ...ROCKET_LEAGUE }, { ...VALORANT }] };
}

export const handlers = {
  'GET /games': ({ state, query }) => paginate(state.games, query),
  'POST /games': ({ state, body: { renamed_roles, ...fields } }) => {
    const game = buildGame(fields);
    state.games.push(game);
    return game;
  },
  'PUT /games/{game_id}': ({ state, params, body: { renamed_roles, ...fields } }) =>
    Object.assign(findOrRefuse(state.games, params.game_id), fields),
};
