import { useQuery } from '@tanstack/react-query';

import { fetchUnreadNotificationCount } from '../../services/api/notifications';

export const UNREAD_NOTIFICATIONS_QUERY_KEY = ['notifications', 'unread'];

/** Feeds the dot on the header's bell. */
export function useUnreadNotificationCount() {
  const query = useQuery({
    queryKey: UNREAD_NOTIFICATIONS_QUERY_KEY,
    queryFn: fetchUnreadNotificationCount,
  });
  return query.data ?? 0;
}
