import { apiClient } from './client';

export async function searchSchoolDirectory(searchText) {
  const { data } = await apiClient.get('/school-directory', { params: { q: searchText } });
  return data;
}

/** Resolves to the body of `GET /me`. */
export async function createRecruiter(body) {
  const { data } = await apiClient.post('/recruiters', body);
  return data;
}

/** Resolves to the body of `GET /me`. */
export async function updateRecruiter(recruiterId, body) {
  const { data } = await apiClient.patch(`/recruiters/${recruiterId}`, body);
  return data;
}
