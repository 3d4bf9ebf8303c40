import { useMutation, useQueryClient } from '@tanstack/react-query';

import { matchKeys } from './queryKeys';

/** Returns a function that calls `request(matchId, input)`, and rejects with its refusal. */
export function useMatchMutation(matchId, request) {
  const queryClient = useQueryClient();
  const queryKey = matchKeys.detail(matchId);

  return useMutation({
    mutationFn: (input) => request(matchId, input),
    onSuccess: (match) => queryClient.setQueryData(queryKey, match),
    onError: () => {
      queryClient.invalidateQueries({ queryKey });
    },
  }).mutateAsync;
}
