import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['MatchDetail']} MatchDetail */

/** @returns {Promise<MatchDetail>} */
export async function fetchMatch(matchId) {
  const { data } = await apiClient.get(`/matches/${matchId}`);
  return data;
}
