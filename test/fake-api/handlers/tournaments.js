import { randomUUID } from 'node:crypto';

import { findOrRefuse, paginate, Refusal } from '../replies';
import { VALORANT } from './games';
import { POINTS_BY_REASON } from './scores';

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
    points_by_reason: POINTS_BY_REASON,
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
  for (const name of [
    'rules',
    'cancellation_reason',
    'checked_in_count',
    'has_game_entry',
    'points_by_reason',
  ]) {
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

/** The public fields of a match detail. */
export function pickPublicFields(match) {
  return Object.fromEntries(Object.keys(buildMatch()).map((name) => [name, match[name]]));
}

function listParticipants({ state, query }) {
  const rows = state.participants.filter((row) => row.gamer_tag.includes(query.q ?? ''));
  return paginate(rows, query);
}

function listUpcomingMatches({ state, user, query }) {
  const isUnsettled = (match) =>
    match.outcome === null ||
    match.state === 'disputed' ||
    (match.dispute_deadline && match.winner !== user.id);
  const matches = state.matches.filter(
    (match) => isUnsettled(match) && [match.player_a, match.player_b].includes(user.id),
  );
  return paginate(matches, query);
}

/** Creates a handler that assigns `getChanges(tournament)` to the tournament and returns it. */
function createTournamentHandler(getChanges) {
  return ({ state, params }) => {
    const tournament = findOrRefuse(state.tournaments, params.tournament_id);
    return Object.assign(tournament, getChanges(tournament));
  };
}

export function buildRegistration(overrides) {
  return {
    status: 'registered',
    seed: null,
    final_place: null,
    is_disqualified: false,
    ...overrides,
  };
}

function registerViewer(tournament) {
  if (!tournament.can_register) {
    throw new Refusal({ status: 409, code: 'tournament_full', message: 'Every spot is taken.' });
  }
  return {
    registration: buildRegistration(),
    registered_count: tournament.registered_count + 1,
    can_register: false,
    can_withdraw: true,
  };
}

function storeScoreReport({ state, user, params, body }) {
  const match = findOrRefuse(state.matches, params.match_id);
  const otherReport = match.score_reports.find((report) => report.player_id !== user.id);
  const isAgreed = otherReport?.score_a === body.score_a && otherReport.score_b === body.score_b;
  const comparedStatus = isAgreed ? 'agreed' : 'conflicting';
  return Object.assign(match, {
    score_reports: [otherReport, { player_id: user.id, ...body }].filter(Boolean),
    report_status: otherReport ? comparedStatus : 'partial',
  });
}

function storeDispute({ state, user, params, body }) {
  const match = findOrRefuse(state.matches, params.match_id);
  return Object.assign(match, {
    state: 'disputed',
    version: match.version + 1,
    dispute_deadline: null,
    disputes: [{ player_id: user.id, status: 'open', created_at: getTimeInHours(0), ...body }],
  });
}

/** `matches` holds match details. The last three lists answer for every tournament and player. */
export function createState() {
  return {
    tournaments: [],
    matches: [],
    participants: [],
    scoutingSchools: [],
    tournamentHistory: [],
  };
}

export const handlers = {
  'GET /tournaments': listTournaments,
  'GET /tournaments/{tournament_id}': ({ state, params }) =>
    findOrRefuse(state.tournaments, params.tournament_id),
  'GET /tournaments/{tournament_id}/bracket': ({ state, params }) => ({
    matches: state.matches
      .filter((match) => match.tournament_id === params.tournament_id)
      .map(pickPublicFields),
  }),
  'GET /tournaments/{tournament_id}/participants': listParticipants,
  'GET /tournaments/{tournament_id}/scouting': ({ state, query }) =>
    paginate(state.scoutingSchools, query),
  'POST /tournaments/{tournament_id}/scouting': createTournamentHandler(() => ({
    is_scouting: true,
  })),
  'DELETE /tournaments/{tournament_id}/scouting': createTournamentHandler(() => ({
    is_scouting: false,
  })),
  'POST /tournaments/{tournament_id}/registration': createTournamentHandler(registerViewer),
  'DELETE /tournaments/{tournament_id}/registration': createTournamentHandler((tournament) => ({
    registration: null,
    registered_count: tournament.registered_count - 1,
    can_register: true,
    can_withdraw: false,
  })),
  'POST /tournaments/{tournament_id}/check-in': createTournamentHandler(() => ({
    registration: buildRegistration({ status: 'checked_in' }),
    can_check_in: false,
  })),
  'GET /players/{player_id}/tournaments': ({ state, query }) =>
    paginate(state.tournamentHistory, query),
  'GET /me/matches': listUpcomingMatches,
  'GET /matches/{match_id}': ({ state, params }) => findOrRefuse(state.matches, params.match_id),
  'POST /matches/{match_id}/score-report': storeScoreReport,
  'POST /matches/{match_id}/dispute': storeDispute,
};
