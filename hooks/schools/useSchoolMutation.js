import { useMutation, useQueryClient } from '@tanstack/react-query';

import { schoolKeys } from './useSchoolQueries';

/** A mutation that stays pending until every school query on screen shows its result. */
export function useSchoolMutation(options) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSettled: () => queryClient.invalidateQueries({ queryKey: schoolKeys.all }),
  });
}
