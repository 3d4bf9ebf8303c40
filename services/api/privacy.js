import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['DataExport']>} */
export async function fetchDataExport() {
  const { data } = await apiClient.get('/me/export');
  return data;
}

export async function deleteAccount() {
  await apiClient.delete('/me');
}

export async function fetchSupportEmail() {
  const { data } = await apiClient.get('/legal/contact');
  return data.email;
}
