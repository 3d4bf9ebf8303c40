import { useQuery } from '@tanstack/react-query';

import { countPlayers, searchPlayers } from '../../services/api/players';
import { usePagedQuery } from '../usePagedQuery';
import { PLAYERS_QUERY_KEY } from './usePlayerQuery';

// Each keystroke makes a new query, so they are not kept as long as other data.
const SEARCH_CACHE_TIME_MS = 5 * 60 * 1000;

export function usePlayerSearchQuery(criteria) {
  return usePagedQuery({
    queryKey: [...PLAYERS_QUERY_KEY, 'search', criteria],
    fetchPage: (cursor) => searchPlayers(criteria, cursor),
    gcTime: SEARCH_CACHE_TIME_MS,
  });
}

/** A separate request, so that counting never delays the list. */
export function usePlayerCountQuery(criteria, { enabled = true } = {}) {
  return useQuery({
    queryKey: [...PLAYERS_QUERY_KEY, 'count', criteria],
    queryFn: () => countPlayers(criteria),
    gcTime: SEARCH_CACHE_TIME_MS,
    enabled,
  });
}
