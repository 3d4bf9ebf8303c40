import { randomUUID } from 'node:crypto';

import { findOrRefuse, paginate } from '../replies';
import { VALORANT } from './games';

export function buildGameEntry({ game = VALORANT, rank_tier: rankTier = 8, ...overrides } = {}) {
  return {
    id: randomUUID(),
    game_id: game.id,
    game_name: game.name,
    rank_tier: rankTier,
    tier_name: game.tier_names[rankTier - 1],
    rank_label: '',
    role: game.roles[0] ?? '',
    stats: {},
    updated_at: new Date().toISOString(),
    ...overrides,
  };
}

/** A profile for `state.players`. */
export function buildPlayer(overrides) {
  return {
    id: randomUUID(),
    display_name: 'Jonah T.',
    gamer_tag: 'voltage',
    grad_year: 2028,
    state: 'TX',
    gpa: 3.6,
    gpa_verified: false,
    bio: '',
    visibility: 'public',
    varsity_score: 1610,
    national_rank: 42,
    ready_clip_count: 0,
    completed_match_count: 12,
    is_interested: false,
    committed_school: null,
    game_entries: [buildGameEntry()],
    ...overrides,
  };
}

function pick(object, names) {
  return Object.fromEntries(names.map((name) => [name, object[name]]));
}

/** The card that lists show for `player`. */
export function buildPlayerCard(player = buildPlayer()) {
  return {
    ...pick(player, ['id', 'display_name', 'gamer_tag', 'grad_year', 'state', 'gpa']),
    ...pick(player, ['gpa_verified', 'varsity_score', 'ready_clip_count', 'is_interested']),
    committed_school_name: player.committed_school?.name ?? null,
    game_entries: player.game_entries.map((entry) =>
      pick(entry, ['game_id', 'game_name', 'rank_tier', 'tier_name', 'role']),
    ),
  };
}

/** The signed-in player has a profile without the test adding one. */
function findPlayer({ state, user, params }) {
  if (user.player && !state.players.some((player) => player.id === user.id)) {
    state.players.push(buildPlayer({ id: user.id, ...user.player }));
  }
  return findOrRefuse(state.players, params.player_id);
}

function removeEntry(player, gameId) {
  player.game_entries = player.game_entries.filter((entry) => entry.game_id !== gameId);
  return player;
}

/** Applies the name and state filters. Tests of the others inspect the request. */
function filterPlayers({ state, query }) {
  return state.players.filter(
    (player) =>
      `${player.display_name} ${player.gamer_tag}`.toLowerCase().includes(query.q ?? '') &&
      player.state === (query.state ?? player.state),
  );
}

export function createState() {
  return { players: [] };
}

export const handlers = {
  'GET /players': (request) => paginate(filterPlayers(request).map(buildPlayerCard), request.query),
  'GET /players/count': (request) => ({ count: filterPlayers(request).length, is_capped: false }),
  'GET /players/{player_id}': findPlayer,
  'PATCH /players/{player_id}': (request) => {
    const player = Object.assign(findPlayer(request), request.body);
    Object.assign(request.user.player, pick(player, ['display_name', 'gamer_tag', 'visibility']));
    return player;
  },
  'POST /players/{player_id}/game-entries': (request) => {
    const game = findOrRefuse(request.state.games, request.body.game_id);
    const player = removeEntry(findPlayer(request), game.id);
    player.game_entries.push(buildGameEntry({ game, ...request.body }));
    return player;
  },
  'DELETE /players/{player_id}/game-entries/{game_id}': (request) =>
    removeEntry(findPlayer(request), request.params.game_id),
  'POST /players/{player_id}/gpa-verification': (request) =>
    Object.assign(findPlayer(request), request.body),
};
