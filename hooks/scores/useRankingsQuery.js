import { fetchRankings } from '../../services/api/scores';
import { usePagedQuery } from '../usePagedQuery';

export const NO_RANKING_FILTERS = { game_id: null, grad_year: null, state: null };

export function hasRankingFilters(filters) {
  return Object.values(filters).some((value) => value !== null);
}

/** The unfiltered list is stored on the device, because that is what a cold start shows. */
export function useRankingsQuery(filters) {
  return usePagedQuery({
    queryKey: ['rankings', filters],
    fetchPage: (cursor) => fetchRankings({ ...filters, cursor }),
    meta: { persist: !hasRankingFilters(filters) },
  });
}
