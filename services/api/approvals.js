import { apiClient } from './client';

/** @param {'recruiters' | 'schools'} queue */
export async function fetchApprovalQueue(queue, cursor) {
  const { data } = await apiClient.get(`/approvals/${queue}`, { params: { cursor } });
  return data;
}

/** The server refuses when the recruiter no longer has this `name` and `schoolId`. */
export async function approveRecruiter({ recruiterId, schoolId, name }) {
  await apiClient.post(`/recruiters/${recruiterId}/approve`, {
    school_id: schoolId,
    display_name: name,
  });
}

export async function rejectRecruiter({ recruiterId, reason }) {
  await apiClient.post(`/recruiters/${recruiterId}/reject`, { reason });
}

export async function revokeRecruiter({ recruiterId, reason }) {
  await apiClient.post(`/recruiters/${recruiterId}/revoke`, { reason });
}

export async function approveSchool({ schoolId }) {
  await apiClient.post(`/schools/${schoolId}/approve`);
}

export async function rejectSchool({ schoolId, reason }) {
  await apiClient.post(`/schools/${schoolId}/reject`, { reason });
}

export async function unlistSchool({ schoolId, reason }) {
  await apiClient.post(`/schools/${schoolId}/unlist`, { reason });
}

export async function relistSchool({ schoolId }) {
  await apiClient.post(`/schools/${schoolId}/relist`);
}
