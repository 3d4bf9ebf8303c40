import { useMutation, useQueryClient } from '@tanstack/react-query';

import { showErrorToast, showToast } from '../../stores/toast';

/**
 * Sends an Organizer's change. One can move brackets, scores, queues and counts, and a refusal
 * often means that another Organizer acted first, so either way everything is refetched.
 *
 * @returns The function that sends it, and rejects with the refusal.
 */
export function useOrganizerMutation(mutationFn) {
  const queryClient = useQueryClient();
  const { mutateAsync } = useMutation({
    mutationFn: (variables) => mutationFn(variables),
    onSettled: () => {
      queryClient.invalidateQueries();
    },
  });
  return mutateAsync;
}

/**
 * Like useOrganizerMutation, for a change without a form: the outcome is shown as a toast.
 *
 * @returns {(variables: unknown, successMessage: string) => Promise<boolean>} Whether it succeeded.
 */
export function useOrganizerAction(mutationFn) {
  const mutate = useOrganizerMutation(mutationFn);

  return async (variables, successMessage) => {
    try {
      await mutate(variables);
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    showToast(successMessage);
    return true;
  };
}
