// A body's `version` is that of the match on screen. The server refuses it once the match changes.
import { apiClient } from './client';

export async function fetchMatchQueue(params) {
  const { data } = await apiClient.get('/matches', { params });
  return data;
}

export async function fetchQueueCounts(params) {
  const { data } = await apiClient.get('/matches/counts', { params });
  return data;
}

export async function updateMatch({ matchId, ...fields }) {
  const { data } = await apiClient.patch(`/matches/${matchId}`, fields);
  return data;
}

export async function startMatch({ matchId, ...body }) {
  const { data } = await apiClient.post(`/matches/${matchId}/start`, body);
  return data;
}

export async function postRunningScore({ matchId, ...body }) {
  const { data } = await apiClient.post(`/matches/${matchId}/running-score`, body);
  return data;
}

export async function recordResult({ matchId, ...body }) {
  const { data } = await apiClient.post(`/matches/${matchId}/result`, body);
  return data;
}

export async function recordForfeit({ matchId, ...body }) {
  const { data } = await apiClient.post(`/matches/${matchId}/forfeit`, body);
  return data;
}

export async function previewRuling({ matchId, ...body }) {
  const { data } = await apiClient.post(`/matches/${matchId}/resolve/preview`, body);
  return data;
}

export async function resolveMatch({ matchId, ...body }) {
  const { data } = await apiClient.post(`/matches/${matchId}/resolve`, body);
  return data;
}
