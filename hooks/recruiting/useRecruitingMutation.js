import { useMutation, useQueryClient } from '@tanstack/react-query';

import { recruitingKeys } from './useRecruitingQueries';

/** A mutation that refreshes every recruiting query when it ends. */
export function useRecruitingMutation(options) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: recruitingKeys.all });
    },
  });
}
