import { fetchApprovalQueue } from '../../services/api/approvals';
import { usePagedQuery } from '../usePagedQuery';

/** @param {'recruiters' | 'schools'} queue */
export function useApprovalQueueQuery(queue) {
  return usePagedQuery({
    queryKey: ['approvals', queue],
    fetchPage: (cursor) => fetchApprovalQueue(queue, cursor),
    // New applications send no event.
    staleTime: 0,
  });
}
