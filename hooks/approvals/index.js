import { useMutation, useQueryClient } from '@tanstack/react-query';

import * as approvalsApi from '../../services/api/approvals';
import { usePagedQuery } from '../usePagedQuery';

/** @param {'recruiters' | 'schools'} queue */
export function useApprovalQueueQuery(queue) {
  return usePagedQuery({
    queryKey: ['approvals', queue],
    fetchPage: (cursor) => approvalsApi.fetchApprovalQueue(queue, cursor),
    // New applications send no event.
    staleTime: 0,
  });
}

/**
 * A decision changes both queues, the console's counts, the audit log and the Schools list. A refusal
 * also refetches, because it usually means that another Organizer decided first.
 */
export function useDecisionMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSettled: () => void queryClient.invalidateQueries() });
}

export const useApproveRecruiterMutation = () => useDecisionMutation(approvalsApi.approveRecruiter);
export const useRejectRecruiterMutation = () => useDecisionMutation(approvalsApi.rejectRecruiter);
export const useRevokeRecruiterMutation = () => useDecisionMutation(approvalsApi.revokeRecruiter);
export const useApproveSchoolMutation = () => useDecisionMutation(approvalsApi.approveSchool);
export const useRejectSchoolMutation = () => useDecisionMutation(approvalsApi.rejectSchool);
