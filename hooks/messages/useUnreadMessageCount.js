import { useQuery } from '@tanstack/react-query';

import { fetchUnreadMessageCount } from '../../services/api/messages';
import { messagingKeys } from '../../services/realtime/messageCache';

/** For players and recruiters only. It is 0 until the count has loaded. */
export function useUnreadMessageCount() {
  const query = useQuery({
    queryKey: messagingKeys.unreadCount,
    queryFn: fetchUnreadMessageCount,
    meta: { persist: true },
  });
  return query.data ?? 0;
}
