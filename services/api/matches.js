import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['MatchDetail']} MatchDetail */

/** @returns {Promise<MatchDetail>} */
export async function fetchMatch(matchId) {
  const { data } = await apiClient.get(`/matches/${matchId}`);
  return data;
}

export async function fetchUpcomingMatches() {
  const { data } = await apiClient.get('/me/matches');
  return data.results;
}

/** @returns {Promise<MatchDetail>} */
export async function reportScore(matchId, { score_a, score_b }) {
  const { data } = await apiClient.post(`/matches/${matchId}/score-report`, { score_a, score_b });
  return data;
}

/** @returns {Promise<MatchDetail>} */
export async function disputeMatch(matchId, reason) {
  const { data } = await apiClient.post(`/matches/${matchId}/dispute`, { reason });
  return data;
}
