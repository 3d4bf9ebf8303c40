import { buildOrganizerUser, fakeApi, renderApp } from '../support';
import { addMatch } from '../tournaments/arrange';

export { addMatch, addTournament } from '../tournaments/arrange';

/** `scores` holds the [score_a, score_b] that each player reports. */
export function addReportedMatch(reportStatus, scores) {
  const match = addMatch({ report_status: reportStatus });
  match.score_reports = scores.map(([score_a, score_b], index) => ({
    player_id: [match.player_a, match.player_b][index],
    score_a,
    score_b,
  }));
  return match;
}

/** voltage has won 2–0. */
export function addDoneMatch(overrides) {
  const match = addMatch({
    state: 'done',
    outcome: 'played',
    score_a: 2,
    score_b: 0,
    ...overrides,
  });
  match.winner = match.player_a;
  return match;
}

export function addDisputedMatch() {
  const match = addDoneMatch({ state: 'disputed' });
  match.disputes = [
    {
      player_id: match.player_b,
      reason: 'The score is backwards.',
      status: 'open',
      created_at: new Date().toISOString(),
    },
  ];
  return match;
}

export function renderAsOrganizer(route, params) {
  return renderApp({ user: buildOrganizerUser(), route, params });
}

export function getBodies(route) {
  return fakeApi.getRequests(route).map((request) => request.body);
}
