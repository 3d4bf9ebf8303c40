import { MAX_CLIPS_PER_PLAYER } from '../../constants/clips';
import { apiClient } from './client';
import { uploadFile } from './upload';

/** @typedef {import('./schema').components['schemas']['Clip']} Clip */

/** @returns {Promise<Clip[]>} All of a player's clips, which fit in one page. */
export async function fetchPlayerClips(playerId) {
  const params = { limit: MAX_CLIPS_PER_PLAYER };
  const { data } = await apiClient.get(`/players/${playerId}/clips`, { params });
  return data.results;
}

export async function fetchClip(clipId) {
  const { data } = await apiClient.get(`/clips/${clipId}`);
  return data;
}

/** Rejects if the server would refuse `details`, so that no file is sent in vain. */
export async function checkClipDetails(details) {
  await apiClient.post('/clips/check', details);
}

export async function createLinkClip(details, url) {
  const { data } = await apiClient.post('/clips', { ...details, url });
  return data;
}

/** `options` are `file`, `onProgress` and `signal`. */
export function uploadClip(fileUploader, details, options) {
  return uploadFile(fileUploader, { path: '/clips', fields: details, ...options });
}

export async function updateClip(clipId, changes) {
  const { data } = await apiClient.patch(`/clips/${clipId}`, changes);
  return data;
}

export async function deleteClip(clipId) {
  await apiClient.delete(`/clips/${clipId}`);
}
