import { apiClient } from './client';

/**
 * @typedef {import('./schema').components['schemas']['PlayerProfile']} PlayerProfile
 * @typedef {import('./schema').components['schemas']['PlayerCard']} PlayerCard
 */

function buildSearchParams(criteria) {
  return { ...criteria, grad_year: criteria.grad_year?.join(',') };
}

export async function searchPlayers(criteria, cursor) {
  const params = { ...buildSearchParams(criteria), cursor };
  const { data } = await apiClient.get('/players', { params });
  return data;
}

export async function countPlayers(criteria) {
  const { data } = await apiClient.get('/players/count', { params: buildSearchParams(criteria) });
  return data;
}

/** @returns {Promise<PlayerProfile>} So does every function below. */
export async function fetchPlayer(playerId) {
  const { data } = await apiClient.get(`/players/${playerId}`);
  return data;
}

export async function updatePlayer(playerId, changes) {
  const { data } = await apiClient.patch(`/players/${playerId}`, changes);
  return data;
}

export async function saveGameEntry(playerId, entry) {
  const { data } = await apiClient.post(`/players/${playerId}/game-entries`, entry);
  return data;
}

export async function deleteGameEntry(playerId, gameId) {
  const { data } = await apiClient.delete(`/players/${playerId}/game-entries/${gameId}`);
  return data;
}

export async function setGpaVerification(playerId, verification) {
  const { data } = await apiClient.post(`/players/${playerId}/gpa-verification`, verification);
  return data;
}
