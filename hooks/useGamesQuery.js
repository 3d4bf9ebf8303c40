import { useQuery } from '@tanstack/react-query';

import { fetchGames } from '../services/api/games';

const GAMES_QUERY_KEY = ['games'];
const GAMES_STALE_TIME_MS = 10 * 60 * 1000;

/** `data` is the array of all games. */
export function useGamesQuery() {
  return useQuery({
    queryKey: GAMES_QUERY_KEY,
    queryFn: fetchGames,
    staleTime: GAMES_STALE_TIME_MS,
    meta: { persist: true },
  });
}
