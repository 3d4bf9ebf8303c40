import { useQuery } from '@tanstack/react-query';

import { fetchTournament } from '../../services/api/tournaments';
import { tournamentKeys } from './queryKeys';

export function useTournamentQuery(tournamentId) {
  return useQuery({
    queryKey: tournamentKeys.detail(tournamentId),
    queryFn: () => fetchTournament(tournamentId),
  });
}
