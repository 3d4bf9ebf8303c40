import { apiClient } from './client';
import { uploadFile } from './upload';

export async function fetchSchools(params) {
  const { data } = await apiClient.get('/schools', { params });
  return data;
}

/** @returns {Promise<import('./schema').components['schemas']['SchoolProfile']>} */
export async function fetchSchool(schoolId) {
  const { data } = await apiClient.get(`/schools/${schoolId}`);
  return data;
}

export async function updateSchool(schoolId, changes) {
  await apiClient.patch(`/schools/${schoolId}`, changes);
}

export async function uploadSchoolLogo(fileUploader, schoolId, file) {
  await uploadFile(fileUploader, { path: `/schools/${schoolId}/logo`, file });
}

export async function deleteSchoolLogo(schoolId) {
  await apiClient.delete(`/schools/${schoolId}/logo`);
}

/** Creates an opening, or with `openingId` replaces that one. */
export async function saveOpening(schoolId, openingId, fields) {
  const path = `/schools/${schoolId}/openings`;
  await (openingId ? apiClient.put(`${path}/${openingId}`, fields) : apiClient.post(path, fields));
}

export async function deleteOpening(schoolId, openingId) {
  await apiClient.delete(`/schools/${schoolId}/openings/${openingId}`);
}

export async function setSchoolFollowed(schoolId, isFollowed) {
  await apiClient.request({
    method: isFollowed ? 'put' : 'delete',
    url: `/schools/${schoolId}/follow`,
  });
}

/** A null `schoolId` withdraws the commitment. */
export async function setCommitment(schoolId) {
  const path = '/me/commitment';
  await (schoolId ? apiClient.put(path, { school_id: schoolId }) : apiClient.delete(path));
}

export async function fetchProfileViews(params) {
  const { data } = await apiClient.get('/me/profile-views', { params });
  return data;
}

export async function fetchScoutingActivity(params) {
  const { data } = await apiClient.get('/me/scouting-schools', { params });
  return data;
}
