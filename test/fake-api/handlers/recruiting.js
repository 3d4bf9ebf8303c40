import { randomUUID } from 'node:crypto';

import { STAGES } from '../../../constants/stages';
import { findOrRefuse, paginate } from '../replies';
import { buildPlayerCard } from './players';

const PREVIEW_SIZE = 3;
// A byte order mark, then "Name".
export const CSV_BYTES = [0xef, 0xbb, 0xbf, 0x4e, 0x61, 0x6d, 0x65];

/** A row for `state.savedPlayers`. `player` must also be in `state.players`. */
export function buildSavedPlayer(player, overrides) {
  return {
    id: player.id,
    player_id: player.id,
    stage: 'prospect',
    note: '',
    created_at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildSavedFilter(overrides) {
  return { id: randomUUID(), name: 'Texas', criteria: { state: 'TX' }, notify: true, ...overrides };
}

/** A row for `state.newMatches`. */
export function buildNewMatch(player, savedFilter, id = 1) {
  return {
    id,
    player_id: player.id,
    player: buildPlayerCard(player),
    filter_names: [savedFilter.name],
  };
}

function listSavedPlayers(state) {
  return state.savedPlayers.map((savedPlayer) => ({
    ...savedPlayer,
    player: buildPlayerCard(findOrRefuse(state.players, savedPlayer.player_id)),
  }));
}

function countStages(state) {
  const countStage = (stage) => state.savedPlayers.filter((each) => each.stage === stage).length;
  return Object.fromEntries(STAGES.map(({ value }) => [value, countStage(value)]));
}

function describeFilter(state, savedFilter) {
  const matches = state.newMatches.filter((match) => match.filter_names.includes(savedFilter.name));
  return { ...savedFilter, new_player_count: matches.length };
}

function listSavedFilters(state) {
  return state.savedFilters.map((savedFilter) => describeFilter(state, savedFilter));
}

function buildHome({ state }) {
  const interestedPlayers = state.players.filter((player) => player.is_interested);
  return {
    stage_counts: countStages(state),
    saved_players: listSavedPlayers(state).slice(0, PREVIEW_SIZE),
    saved_filters: listSavedFilters(state),
    new_player_count: state.newMatches.length,
    new_matches: state.newMatches.slice(0, PREVIEW_SIZE),
    interested_player_count: interestedPlayers.length,
    interested_players: interestedPlayers.slice(0, PREVIEW_SIZE).map(buildPlayerCard),
  };
}

function buildComparison({ state, query }) {
  const countResults = (side, id) =>
    state.headToHead.reduce((sum, each) => sum + (each[side] === id ? each.match_count : 0), 0);
  const players = query.player_ids.split(',').map((id) => ({
    profile: findOrRefuse(state.players, id),
    stage: findOrRefuse(state.savedPlayers, id).stage,
    win_count: countResults('winner_id', id),
    loss_count: countResults('loser_id', id),
  }));
  return { players, head_to_head: state.headToHead };
}

export function createState() {
  return { savedPlayers: [], savedFilters: [], newMatches: [], headToHead: [] };
}

export const handlers = {
  'GET /recruiter-home': buildHome,
  'GET /pipeline': ({ state }) => ({
    stage_counts: countStages(state),
    player_ids: state.savedPlayers.map((savedPlayer) => savedPlayer.player_id),
  }),
  'GET /pipeline/comparison': buildComparison,
  'GET /pipeline/export': () => CSV_BYTES,
  'GET /saved-players': ({ state, query }) =>
    paginate(
      listSavedPlayers(state).filter(({ stage }) => stage === (query.stage ?? stage)),
      query,
    ),
  'GET /saved-players/{id}': ({ state, params }) => findOrRefuse(state.savedPlayers, params.id),
  'PUT /saved-players/{id}': ({ state, params, body }) => {
    if (!state.savedPlayers.some(({ id }) => id === params.id)) {
      state.savedPlayers.unshift(buildSavedPlayer(findOrRefuse(state.players, params.id)));
    }
    return Object.assign(findOrRefuse(state.savedPlayers, params.id), body);
  },
  'DELETE /saved-players/{id}': ({ state, params }) => {
    state.savedPlayers = state.savedPlayers.filter(({ id }) => id !== params.id);
  },
  'GET /saved-filters': ({ state, query }) => paginate(listSavedFilters(state), query),
  'POST /saved-filters': ({ state, body }) => {
    state.savedFilters.unshift(buildSavedFilter(body));
    return describeFilter(state, state.savedFilters[0]);
  },
  'PATCH /saved-filters/{id}': ({ state, params, body }) =>
    describeFilter(state, Object.assign(findOrRefuse(state.savedFilters, params.id), body)),
  'DELETE /saved-filters/{id}': ({ state, params }) => {
    state.savedFilters = state.savedFilters.filter(({ id }) => id !== params.id);
  },
  'GET /new-matches': ({ state, query }) => paginate(state.newMatches, query),
  'POST /new-matches/seen': ({ state, body }) => {
    state.newMatches = state.newMatches.filter(({ id }) => id > body.last_match_id);
  },
  'POST /players/{id}/views': () => undefined,
};
