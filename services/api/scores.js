import { apiClient } from './client';

export async function fetchRankings(params) {
  const { data } = await apiClient.get('/rankings', { params });
  return data;
}

/** @returns {Promise<import('./schema').components['schemas']['ScoreSummary']>} */
export async function fetchScoreSummary() {
  const { data } = await apiClient.get('/me/score');
  return data;
}

export async function fetchScoreEvents(cursor) {
  const { data } = await apiClient.get('/me/score-events', { params: { cursor } });
  return data;
}
