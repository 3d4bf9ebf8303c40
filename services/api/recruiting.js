import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['RecruiterHome']>} */
export async function fetchRecruiterHome() {
  const { data } = await apiClient.get('/recruiter-home');
  return data;
}

export async function fetchPipeline() {
  const { data } = await apiClient.get('/pipeline');
  return data;
}

export async function fetchSavedPlayers(params) {
  const { data } = await apiClient.get('/saved-players', { params });
  return data;
}

export async function fetchSavedPlayer(playerId) {
  const { data } = await apiClient.get(`/saved-players/${playerId}`);
  return data;
}

/** Saves the player if needed. `changes` may hold `stage` and `note`. */
export async function savePlayer(playerId, changes = {}) {
  await apiClient.put(`/saved-players/${playerId}`, changes);
}

export async function removeSavedPlayer(playerId) {
  await apiClient.delete(`/saved-players/${playerId}`);
}

export async function fetchComparison(playerIds) {
  const params = { player_ids: playerIds.join(',') };
  const { data } = await apiClient.get('/pipeline/comparison', { params });
  return data;
}

/** Returns bytes, because decoding to text would drop the byte order mark that Excel needs. */
export async function fetchPipelineCsv() {
  const { data } = await apiClient.get('/pipeline/export', { responseType: 'arraybuffer' });
  return new Uint8Array(data);
}

export async function fetchSavedFilters(params) {
  const { data } = await apiClient.get('/saved-filters', { params });
  return data;
}

export async function createSavedFilter({ name, notify, criteria }) {
  await apiClient.post('/saved-filters', { name, notify, criteria });
}

export async function updateSavedFilter(savedFilterId, changes) {
  await apiClient.patch(`/saved-filters/${savedFilterId}`, changes);
}

export async function deleteSavedFilter(savedFilterId) {
  await apiClient.delete(`/saved-filters/${savedFilterId}`);
}

export async function fetchNewMatches(params) {
  const { data } = await apiClient.get('/new-matches', { params });
  return data;
}

/** Without `savedFilterId` it covers every filter. Matches after `lastMatchId` stay new. */
export async function markMatchesSeen({ savedFilterId, lastMatchId = 0 }) {
  await apiClient.post('/new-matches/seen', {
    saved_filter_id: savedFilterId,
    last_match_id: lastMatchId,
  });
}

export async function recordProfileView(playerId) {
  await apiClient.post(`/players/${playerId}/views`);
}
