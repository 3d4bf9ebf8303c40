import { useQuery } from '@tanstack/react-query';

import { fetchPlayer } from '../../services/api/players';
import { useCurrentUser } from '../useCurrentUser';

/** The prefix of every profile and search query. */
export const PLAYERS_QUERY_KEY = ['players'];

export function getPlayerQueryKey(playerId) {
  return [...PLAYERS_QUERY_KEY, 'profile', playerId];
}

/** Only the user's own profile is stored on the device. */
export function usePlayerQuery(playerId) {
  const user = useCurrentUser();
  return useQuery({
    queryKey: getPlayerQueryKey(playerId),
    queryFn: () => fetchPlayer(playerId),
    meta: { persist: playerId === user.id },
  });
}

export function useOwnProfileQuery() {
  return usePlayerQuery(useCurrentUser().id);
}
