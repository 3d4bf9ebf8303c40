import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getPlayerQueryKey } from './usePlayerQuery';

/**
 * Calls `changeProfile(playerId, variables)`, a function of services/api/players. A profile shows
 * in the header, scores, rankings, school fit and registration, so every other query goes stale.
 */
export function useProfileMutation(playerId, changeProfile) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (variables) => changeProfile(playerId, variables),
    onSuccess: (profile) => {
      queryClient.invalidateQueries();
      queryClient.setQueryData(getPlayerQueryKey(playerId), profile);
    },
  });
}
