import { replaceEqualDeep, useQuery } from '@tanstack/react-query';

import { fetchBracket } from '../../services/api/tournaments';
import { fetchMatch, fetchUpcomingMatches } from '../../services/api/matches';
import { matchKeys, tournamentKeys } from './queryKeys';

/**
 * Returns the match with the higher version, and `cached` itself when nothing differs. At equal
 * versions `received` wins, because a gamer tag or a score report changes without a new version.
 */
function pickNewerMatch(cached, received) {
  return cached?.version > received.version ? cached : replaceEqualDeep(cached, received);
}

function mergeBracket(cachedMatches = [], receivedMatches) {
  const cachedById = new Map(cachedMatches.map((match) => [match.id, match]));
  return receivedMatches.map((match) => pickNewerMatch(cachedById.get(match.id), match));
}

export function useMatchQuery(matchId) {
  return useQuery({
    queryKey: matchKeys.detail(matchId),
    queryFn: () => fetchMatch(matchId),
    staleTime: 0,
    structuralSharing: pickNewerMatch,
  });
}

/** `data` holds the matches, ordered by round and slot. A reply never undoes a newer event. */
export function useBracketQuery(tournamentId) {
  return useQuery({
    queryKey: tournamentKeys.bracket(tournamentId),
    queryFn: () => fetchBracket(tournamentId),
    structuralSharing: mergeBracket,
  });
}

/** The signed-in player's unfinished, disputed and just-lost matches, most urgent first. */
export function useUpcomingMatchesQuery() {
  return useQuery({
    queryKey: matchKeys.upcoming,
    queryFn: fetchUpcomingMatches,
    meta: { persist: true },
  });
}
