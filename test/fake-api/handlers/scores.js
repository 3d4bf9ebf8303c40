import { subDays } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { paginate } from '../replies';

export const POINTS_BY_REASON = {
  profile_complete: 50,
  match_win: 20,
  match_loss: -5,
  tournament_win: 100,
  runner_up: 50,
  semifinal: 25,
};

export function buildRankingRow(nationalRank, overrides) {
  return {
    id: randomUUID(),
    national_rank: nationalRank,
    varsity_score: 2300 - nationalRank * 5,
    display_name: `Player ${nationalRank}`,
    gamer_tag: `ranked${nationalRank}`,
    grad_year: 2028,
    state: 'OH',
    game_name: 'Valorant',
    ...overrides,
  };
}

export function buildScoreEvent(overrides) {
  return {
    id: randomUUID(),
    delta: 20,
    reason: 'match_win',
    description: 'Winter Open · Semifinal',
    source_match: null,
    source_tournament: null,
    created_at: new Date().toISOString(),
    ...overrides,
  };
}

function buildScoreSummary(score, overrides) {
  return {
    varsity_score: score,
    completed_match_count: 0,
    ranking: null,
    history: [{ at: subDays(Date.now(), 30).toISOString(), score }],
    bonus: { is_granted: true, has_gpa: true, has_game_entry: true, has_ready_clip: true },
    starting_score: 1000,
    points_by_reason: POINTS_BY_REASON,
    ...overrides,
  };
}

/** `scoreSummary` holds overrides of the reply of `GET /me/score`. */
export function createState() {
  return {
    rankings: [],
    rankingsComputedAt: new Date().toISOString(),
    scoreEvents: [],
    scoreSummary: {},
  };
}

export const handlers = {
  'GET /rankings': ({ state, query }) => ({
    ...paginate(
      state.rankings.filter((row) => row.state === (query.state ?? row.state)),
      query,
    ),
    computed_at: state.rankingsComputedAt,
  }),
  'GET /me/score': ({ state, user }) =>
    buildScoreSummary(user.player.varsity_score, state.scoreSummary),
  'GET /me/score-events': ({ state, query }) => paginate(state.scoreEvents, query),
};
