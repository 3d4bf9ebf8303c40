import { useQuery } from '@tanstack/react-query';

import { fetchEntrants, fetchSeedingPreview } from '../../services/api/organizerTournaments';
import { tournamentKeys } from '../tournaments/queryKeys';
import { usePagedQuery } from '../usePagedQuery';

export function useEntrantsQuery(tournamentId, searchText) {
  return usePagedQuery({
    queryKey: [...tournamentKeys.detail(tournamentId), 'entrants', searchText],
    fetchPage: (cursor) => fetchEntrants(tournamentId, { q: searchText || null, cursor }),
    staleTime: 0,
  });
}

export function useSeedingPreviewQuery(tournamentId, isCheckedInOnly) {
  return useQuery({
    queryKey: [...tournamentKeys.detail(tournamentId), 'seeding', isCheckedInOnly],
    queryFn: () => fetchSeedingPreview(tournamentId, { checked_in_only: isCheckedInOnly }),
    staleTime: 0,
  });
}
