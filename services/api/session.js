import { apiClient } from './client';

export async function fetchCurrentUser() {
  const { data } = await apiClient.get('/me');
  return data;
}

/** @returns {Promise<{ token: string, user: object }>} */
export async function renewToken() {
  const { data } = await apiClient.post('/auth/renew');
  return data;
}

export async function revokeToken(token) {
  await apiClient.post('/auth/sign-out', undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
}
