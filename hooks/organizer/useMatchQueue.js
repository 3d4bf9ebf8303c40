import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { fetchMatchQueue, fetchQueueCounts } from '../../services/api/organizerMatches';
import { matchKeys } from '../tournaments/queryKeys';
import { usePagedQuery } from '../usePagedQuery';

// The queue spans tournaments and holds private fields, which socket events do not carry.
const POLL_INTERVAL_MS = 5000;

function usePollingOptions() {
  return { staleTime: 0, refetchInterval: useIsFocused() && POLL_INTERVAL_MS };
}

/** `filters` are the query parameters of GET /matches. */
export function useMatchQueueQuery(filters) {
  return usePagedQuery({
    queryKey: [...matchKeys.all, 'queue', filters],
    fetchPage: (cursor) => fetchMatchQueue({ ...filters, cursor }),
    ...usePollingOptions(),
  });
}

/** Counts one tournament's queues, or without `tournamentId` those of all. */
export function useQueueCountsQuery(tournamentId) {
  return useQuery({
    queryKey: [...matchKeys.all, 'counts', tournamentId],
    queryFn: () => fetchQueueCounts({ tournament_id: tournamentId }),
    ...usePollingOptions(),
  });
}
