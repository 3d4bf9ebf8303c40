import { useQuery } from '@tanstack/react-query';

import { fetchCurrentUser } from '../services/api/session';
import { CURRENT_USER_QUERY_KEY } from '../services/queryClient';
import { useSessionStore } from '../stores/session';

export function useCurrentUserQuery() {
  const isSignedIn = useSessionStore((session) => session.status === 'signedIn');
  return useQuery({
    queryKey: CURRENT_USER_QUERY_KEY,
    queryFn: fetchCurrentUser,
    enabled: isSignedIn,
    meta: { persist: true },
  });
}

/** The body of `GET /me`. It is defined on every screen that needs a session. */
export function useCurrentUser() {
  return useCurrentUserQuery().data;
}
