import { useQueryClient } from '@tanstack/react-query';

/** Returns the `onRefresh` of a screen whose sections each fetch their own data. */
export function useRefetchActiveQueries() {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}
