import { randomUUID } from 'node:crypto';

import { findOrRefuse, paginate } from '../replies';
import { VALORANT } from './games';

const HOUR_MS = 60 * 60 * 1000;
const STATES_BY_PHASE = {
  upcoming: ['draft', 'open', 'closed'],
  live: ['live'],
  past: ['complete', 'cancelled'],
};

export const getTimeInHours = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();

/** The body of GET /tournaments/{id}. */
export function buildTournament(overrides) {
  return {
    id: randomUUID(),
    name: 'Winter Open',
    game_id: VALORANT.id,
    game_name: VALORANT.name,
    format: 'single_elim',
    state: 'open',
    capacity: 16,
    registered_count: 6,
    scouting_count: 0,
    round_count: 0,
    reg_opens: getTimeInHours(-24),
    reg_closes: getTimeInHours(48),
    check_in_opens: getTimeInHours(71),
    starts_at: getTimeInHours(72),
    champion_gamer_tag: null,
    registration: null,
    can_register: false,
    can_withdraw: false,
    can_check_in: false,
    is_scouting: false,
    rules: 'Best of three.',
    cancellation_reason: '',
    checked_in_count: 0,
    has_game_entry: false,
    ...overrides,
  };
}

/** The public fields of a match, as in the bracket and in match.updated. */
export function buildMatch(overrides) {
  return {
    id: randomUUID(),
    round: 1,
    slot: 0,
    number: 1,
    round_name: 'Semifinal',
    player_a: randomUUID(),
    player_b: randomUUID(),
    gamer_tag_a: 'voltage',
    gamer_tag_b: 'kestrel',
    seed_a: 1,
    seed_b: 4,
    score_a: null,
    score_b: null,
    winner: null,
    state: 'ready',
    outcome: null,
    is_on_hold: false,
    scheduled_at: getTimeInHours(1),
    version: 1,
    updated_at: getTimeInHours(0),
    ...overrides,
  };
}

/** The body of GET /matches/{id}, as its players and Organizers get it. */
export function buildMatchDetail(overrides) {
  return {
    ...buildMatch(),
    tournament_id: randomUUID(),
    tournament_name: 'Winter Open',
    tournament_state: 'live',
    game_id: VALORANT.id,
    game_name: VALORANT.name,
    completed_at: null,
    can_report_score: false,
    dispute_deadline: null,
    lobby_details: '',
    ruling_note: '',
    report_status: 'none',
    score_reports: [],
    disputes: [],
    ...overrides,
  };
}

function buildCard(tournament) {
  const card = { ...tournament };
  for (const name of ['rules', 'cancellation_reason', 'checked_in_count', 'has_game_entry']) {
    delete card[name];
  }
  return card;
}

function listTournaments({ state, query }) {
  const tournaments = state.tournaments.filter(
    (tournament) =>
      (!query.phase || STATES_BY_PHASE[query.phase].includes(tournament.state)) &&
      (!query.game_id || tournament.game_id === query.game_id) &&
      (!query.registered || tournament.registration),
  );
  return paginate(tournaments.map(buildCard), query);
}

/** `matches` holds match details. */
export function createState() {
  return { tournaments: [], matches: [] };
}

export const handlers = {
  'GET /tournaments': listTournaments,
  'GET /tournaments/{tournament_id}': ({ state, params }) =>
    findOrRefuse(state.tournaments, params.tournament_id),
  'GET /matches/{match_id}': ({ state, params }) => findOrRefuse(state.matches, params.match_id),
};
