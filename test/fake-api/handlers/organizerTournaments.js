import { randomUUID } from 'node:crypto';

import { findOrRefuse, paginate, Refusal } from '../replies';
import { buildTournament } from './tournaments';

const TOURNAMENT = '/tournaments/{tournament_id}';
const ENTRANT = `${TOURNAMENT}/entrants/{player_id}`;
const MATCH = '/matches/{match_id}';

const isPlayable = (match) => ['ready', 'live'].includes(match.state);
const QUEUE_CONDITIONS = {
  disputed: (match) => match.state === 'disputed',
  conflicting: (match) => isPlayable(match) && match.report_status === 'conflicting',
  agreed: (match) => isPlayable(match) && match.report_status === 'agreed',
  ready: (match) => match.state === 'ready',
  live: (match) => match.state === 'live',
  done: (match) => match.state === 'done',
};

export function buildEntrant(overrides) {
  return {
    player_id: randomUUID(),
    gamer_tag: 'voltage',
    seed: null,
    final_place: null,
    status: 'registered',
    is_disqualified: false,
    varsity_score: 1000,
    ...overrides,
  };
}

function changeTournament({ state, params }, fields) {
  return Object.assign(findOrRefuse(state.tournaments, params.tournament_id), fields);
}

function setDisqualified({ state, params }, isDisqualified) {
  const entrant = state.entrants.find(({ player_id }) => player_id === params.player_id);
  entrant.is_disqualified = isDisqualified;
}

/** Pairs neighbours in `state.entrants`. An odd one out has a bye. */
function previewSeeding({ state, query }) {
  const entrants = state.entrants
    .filter((entrant) => !query.checked_in_only || entrant.status === 'checked_in')
    .map((entrant, index) => ({ ...entrant, seed: index + 1 }));
  const pairings = entrants.flatMap((entrant, index) =>
    index % 2 === 0 ? [{ entrant_a: entrant, entrant_b: entrants[index + 1] ?? null }] : [],
  );
  return {
    player_count: entrants.length,
    left_out_count: state.entrants.length - entrants.length,
    bye_count: entrants.length % 2,
    pairings: entrants.length < 2 ? [] : pairings,
  };
}

function listQueuedMatches(state, { tournament_id, queue, q }) {
  return state.matches.filter(
    (match) =>
      (!tournament_id || match.tournament_id === tournament_id) &&
      (!queue || QUEUE_CONDITIONS[queue](match)) &&
      (!q || `${match.gamer_tag_a} ${match.gamer_tag_b}`.includes(q)),
  );
}

function changeMatch({ state, params, body }, getFields) {
  const match = findOrRefuse(state.matches, params.match_id);
  if (body.version !== undefined && body.version !== match.version) {
    throw new Refusal({
      status: 409,
      code: 'stale_match',
      message: 'This match changed after you opened it. Check it and try again.',
    });
  }
  return Object.assign(match, getFields(match), { version: match.version + 1 });
}

function getResultFields(match, { score_a = null, score_b = null, forfeit }) {
  if (forfeit) {
    const winner = { a: match.player_b, b: match.player_a, both: null }[forfeit];
    return { state: 'done', outcome: winner ? 'forfeit' : 'double_forfeit', winner };
  }
  if (score_a === score_b)
    throw new Refusal({ code: 'tie', message: "A match can't end in a tie." });
  const winner = score_a > score_b ? match.player_a : match.player_b;
  return { state: 'done', outcome: 'played', score_a, score_b, winner };
}

function getRulingFields(match, body) {
  if (body.replay) return { state: 'ready', outcome: null, winner: null };
  const isUpheld = !body.forfeit && body.score_a === undefined;
  return { ...(isUpheld ? { state: 'done' } : getResultFields(match, body)), disputes: [] };
}

const recordResult = (request) =>
  changeMatch(request, (match) => getResultFields(match, request.body));

/** `entrants` are those of any tournament. `voidedMatches` is what any ruling would void. */
export function createState() {
  return { entrants: [], voidedMatches: [] };
}

export const handlers = {
  'POST /tournaments': ({ state, body }) => {
    const tournament = buildTournament({ ...body, registered_count: 0 });
    state.tournaments.push(tournament);
    return tournament;
  },
  [`PATCH ${TOURNAMENT}`]: (request) => changeTournament(request, request.body),
  [`POST ${TOURNAMENT}/close`]: (request) => changeTournament(request, { state: 'closed' }),
  [`POST ${TOURNAMENT}/cancel`]: (request) =>
    changeTournament(request, { state: 'cancelled', cancellation_reason: request.body.reason }),

  [`GET ${TOURNAMENT}/entrants`]: ({ state, query }) =>
    paginate(
      state.entrants.filter((entrant) => entrant.gamer_tag.includes(query.q ?? '')),
      query,
    ),
  [`DELETE ${ENTRANT}`]: ({ state, params }) => {
    state.entrants = state.entrants.filter(({ player_id }) => player_id !== params.player_id);
  },
  [`POST ${ENTRANT}/disqualification`]: (request) => setDisqualified(request, true),
  [`DELETE ${ENTRANT}/disqualification`]: (request) => setDisqualified(request, false),
  [`GET ${TOURNAMENT}/seed`]: previewSeeding,
  [`POST ${TOURNAMENT}/seed`]: (request) => {
    changeTournament(request, { state: 'live', round_count: 1 });
    return { matches: [] };
  },
  [`POST ${TOURNAMENT}/start-matches`]: ({ state, params }) => {
    for (const match of listQueuedMatches(state, { ...params, queue: 'ready' }))
      match.state = 'live';
    return { matches: [] };
  },

  'GET /matches': ({ state, query }) => paginate(listQueuedMatches(state, query), query),
  'GET /matches/counts': ({ state, query }) =>
    Object.fromEntries(
      Object.keys(QUEUE_CONDITIONS).map((queue) => [
        queue,
        listQueuedMatches(state, { ...query, queue }).length,
      ]),
    ),
  [`PATCH ${MATCH}`]: (request) => changeMatch(request, () => request.body),
  [`POST ${MATCH}/start`]: (request) =>
    changeMatch(request, () => ({ state: 'live', score_a: 0, score_b: 0 })),
  [`POST ${MATCH}/running-score`]: (request) =>
    changeMatch(request, () => ({ ...request.body, state: 'live' })),
  [`POST ${MATCH}/result`]: recordResult,
  [`POST ${MATCH}/forfeit`]: recordResult,
  [`POST ${MATCH}/resolve/preview`]: ({ state }) => ({ voided_matches: state.voidedMatches }),
  [`POST ${MATCH}/resolve`]: (request) =>
    changeMatch(request, (match) => getRulingFields(match, request.body)),
};
