import { useQuery } from '@tanstack/react-query';

import { fetchTournament } from '../../services/api/tournaments';
import { isUpcoming } from '../../utils/tournaments';
import { tournamentKeys } from './queryKeys';

// No event announces the time passing `reg_closes` or `check_in_opens`.
const UPCOMING_POLL_INTERVAL_MS = 30_000;

export function useTournamentQuery(tournamentId) {
  return useQuery({
    queryKey: tournamentKeys.detail(tournamentId),
    queryFn: () => fetchTournament(tournamentId),
    refetchInterval: ({ state }) =>
      state.data && isUpcoming(state.data) ? UPCOMING_POLL_INTERVAL_MS : false,
  });
}
