import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['NewReportRequest']} report */
export async function fileReport(report) {
  await apiClient.post('/reports', report);
}

/** @returns {Promise<Schemas['ReportPage']>} */
export async function fetchReports(params) {
  const { data } = await apiClient.get('/reports', { params });
  return data;
}

/** @returns {Promise<Schemas['ReportDetail']>} */
export async function fetchReport(reportId) {
  const { data } = await apiClient.get(`/reports/${reportId}`);
  return data;
}

export async function resolveReport({ reportId, ...resolution }) {
  await apiClient.post(`/reports/${reportId}/resolve`, resolution);
}

/** @returns {Promise<Schemas['UserPage']>} */
export async function fetchUsers(params) {
  const { data } = await apiClient.get('/users', { params });
  return data;
}

/** @returns {Promise<Schemas['UserDetail']>} */
export async function fetchUser(userId) {
  const { data } = await apiClient.get(`/users/${userId}`);
  return data;
}

export async function suspendUser({ userId, reason }) {
  await apiClient.post(`/users/${userId}/suspend`, { reason });
}

export async function reinstateUser(userId) {
  await apiClient.post(`/users/${userId}/reinstate`);
}

/** @returns {Promise<Schemas['AuditLogEntryPage']>} */
export async function fetchAuditLog(params) {
  const { data } = await apiClient.get('/audit-log', { params });
  return data;
}

/** @returns {Promise<Schemas['ConsoleCounts']>} */
export async function fetchConsoleCounts() {
  const { data } = await apiClient.get('/console');
  return data;
}
