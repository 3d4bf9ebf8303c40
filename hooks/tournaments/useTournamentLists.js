import {
  fetchParticipants,
  fetchScoutingSchools,
  fetchTournamentHistory,
} from '../../services/api/tournaments';
import { useCurrentUser } from '../useCurrentUser';
import { usePagedQuery } from '../usePagedQuery';
import { tournamentKeys } from './queryKeys';

/** `q` is part of a gamer tag, or null for every participant. */
export function useParticipantsQuery(tournamentId, q = null) {
  return usePagedQuery({
    queryKey: tournamentKeys.participants(tournamentId, q),
    fetchPage: (cursor) => fetchParticipants(tournamentId, { q, cursor }),
  });
}

export function useScoutingSchoolsQuery(tournamentId) {
  return usePagedQuery({
    queryKey: tournamentKeys.scouting(tournamentId),
    fetchPage: (cursor) => fetchScoutingSchools(tournamentId, { cursor }),
  });
}

export function useTournamentHistoryQuery(playerId) {
  const user = useCurrentUser();
  return usePagedQuery({
    queryKey: tournamentKeys.history(playerId),
    fetchPage: (cursor) => fetchTournamentHistory(playerId, { cursor }),
    meta: { persist: playerId === user.id },
  });
}
