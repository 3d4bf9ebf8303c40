import { useMutation, useQueryClient } from '@tanstack/react-query';

import { matchKeys } from './queryKeys';

/** Returns a function that calls `request(matchId, input)`, and rejects with its refusal. */
export function useMatchMutation(matchId, request) {
  const queryClient = useQueryClient();
  const queryKey = matchKeys.detail(matchId);

  return useMutation({
    mutationFn: (input) => request(matchId, input),
    onSuccess: (match) => queryClient.setQueryData(queryKey, match),
    // The opponent may have reported meanwhile, which does not raise the version.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey });
    },
  }).mutateAsync;
}
