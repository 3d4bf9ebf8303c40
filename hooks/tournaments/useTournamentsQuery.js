import { fetchTournaments } from '../../services/api/tournaments';
import { usePagedQuery } from '../usePagedQuery';
import { tournamentKeys } from './queryKeys';

/** `filters` are the query parameters of GET /tournaments. */
export function useTournamentsQuery(filters) {
  return usePagedQuery({
    queryKey: tournamentKeys.list(filters),
    fetchPage: (cursor) => fetchTournaments({ ...filters, cursor }),
    // Home shows the player's own registrations offline.
    meta: { persist: filters.registered === true },
  });
}
