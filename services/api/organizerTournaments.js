import { apiClient } from './client';

export async function createTournament(fields) {
  const { data } = await apiClient.post('/tournaments', fields);
  return data;
}

export async function updateTournament({ tournamentId, ...fields }) {
  const { data } = await apiClient.patch(`/tournaments/${tournamentId}`, fields);
  return data;
}

export async function closeRegistration(tournamentId) {
  const { data } = await apiClient.post(`/tournaments/${tournamentId}/close`);
  return data;
}

export async function cancelTournament({ tournamentId, reason }) {
  const { data } = await apiClient.post(`/tournaments/${tournamentId}/cancel`, { reason });
  return data;
}

export async function fetchEntrants(tournamentId, params) {
  const { data } = await apiClient.get(`/tournaments/${tournamentId}/entrants`, { params });
  return data;
}

export async function removeEntrant({ tournamentId, playerId }) {
  await apiClient.delete(`/tournaments/${tournamentId}/entrants/${playerId}`);
}

export async function disqualifyEntrant({ tournamentId, playerId, reason }) {
  await apiClient.post(`/tournaments/${tournamentId}/entrants/${playerId}/disqualification`, {
    reason,
  });
}

export async function reinstateEntrant({ tournamentId, playerId }) {
  await apiClient.delete(`/tournaments/${tournamentId}/entrants/${playerId}/disqualification`);
}

export async function fetchSeedingPreview(tournamentId, params) {
  const { data } = await apiClient.get(`/tournaments/${tournamentId}/seed`, { params });
  return data;
}

export async function seedBracket({ tournamentId, ...body }) {
  const { data } = await apiClient.post(`/tournaments/${tournamentId}/seed`, body);
  return data;
}

export async function startReadyMatches(tournamentId) {
  const { data } = await apiClient.post(`/tournaments/${tournamentId}/start-matches`);
  return data;
}
