import { apiClient } from './client';

/**
 * @typedef {import('./schema').components['schemas']['Tournament']} Tournament
 */

export async function fetchTournaments(params) {
  const { data } = await apiClient.get('/tournaments', { params });
  return data;
}

/** @returns {Promise<Tournament>} */
export async function fetchTournament(tournamentId) {
  const { data } = await apiClient.get(`/tournaments/${tournamentId}`);
  return data;
}
