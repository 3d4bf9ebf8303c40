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

export async function fetchBracket(tournamentId) {
  const { data } = await apiClient.get(`/tournaments/${tournamentId}/bracket`);
  return data.matches;
}

export async function fetchParticipants(tournamentId, params) {
  const { data } = await apiClient.get(`/tournaments/${tournamentId}/participants`, { params });
  return data;
}

export async function fetchScoutingSchools(tournamentId, params) {
  const { data } = await apiClient.get(`/tournaments/${tournamentId}/scouting`, { params });
  return data;
}

export async function fetchTournamentHistory(playerId, params) {
  const { data } = await apiClient.get(`/players/${playerId}/tournaments`, { params });
  return data;
}

/** @returns {Promise<Tournament>} */
export async function createRegistration(tournamentId) {
  const { data } = await apiClient.post(`/tournaments/${tournamentId}/registration`);
  return data;
}

/** @returns {Promise<Tournament>} */
export async function deleteRegistration(tournamentId) {
  const { data } = await apiClient.delete(`/tournaments/${tournamentId}/registration`);
  return data;
}

/** @returns {Promise<Tournament>} */
export async function createCheckIn(tournamentId) {
  const { data } = await apiClient.post(`/tournaments/${tournamentId}/check-in`);
  return data;
}

/** @returns {Promise<Tournament>} */
export async function startScouting(tournamentId) {
  const { data } = await apiClient.post(`/tournaments/${tournamentId}/scouting`);
  return data;
}

/** @returns {Promise<Tournament>} */
export async function stopScouting(tournamentId) {
  const { data } = await apiClient.delete(`/tournaments/${tournamentId}/scouting`);
  return data;
}
