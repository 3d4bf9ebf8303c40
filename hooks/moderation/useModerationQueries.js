import { useQuery } from '@tanstack/react-query';

import * as moderationApi from '../../services/api/moderation';
import { usePagedQuery } from '../usePagedQuery';

// Other Organizers' actions send no event, so these queries refetch whenever their screen opens.
const staleTime = 0;

export function useConsoleCountsQuery() {
  return useQuery({ queryKey: ['console'], queryFn: moderationApi.fetchConsoleCounts, staleTime });
}

export function useReportsQuery(filters) {
  return usePagedQuery({
    queryKey: ['reports', filters],
    fetchPage: (cursor) => moderationApi.fetchReports({ ...filters, cursor }),
    staleTime,
  });
}

export function useReportQuery(reportId) {
  return useQuery({
    queryKey: ['report', reportId],
    queryFn: () => moderationApi.fetchReport(reportId),
    staleTime,
  });
}

export function useUsersQuery(filters) {
  return usePagedQuery({
    queryKey: ['users', filters],
    fetchPage: (cursor) => moderationApi.fetchUsers({ ...filters, cursor }),
    staleTime,
  });
}

export function useUserQuery(userId) {
  return useQuery({
    queryKey: ['user', userId],
    queryFn: () => moderationApi.fetchUser(userId),
    staleTime,
  });
}

export function useAuditLogQuery(filters) {
  return usePagedQuery({
    queryKey: ['audit-log', filters],
    fetchPage: (cursor) => moderationApi.fetchAuditLog({ ...filters, cursor }),
    staleTime,
  });
}
