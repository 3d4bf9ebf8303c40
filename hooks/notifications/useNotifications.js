import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchNotifications, markNotificationsRead } from '../../services/api/notifications';
import { useSocketEvent } from '../realtime/useSocketEvent';
import { recruitingKeys } from '../recruiting/useRecruitingQueries';
import { getPagedResults, usePagedQuery } from '../usePagedQuery';
import { UNREAD_NOTIFICATIONS_QUERY_KEY } from './useUnreadNotificationCount';

/** Keeps the bell and its list current. */
export function useNotificationSync() {
  const queryClient = useQueryClient();

  useSocketEvent('notification.new', ({ notification }) => {
    // This kind announces a change to the account or, for an Organizer, to a review queue.
    if (notification.kind === 'account') queryClient.invalidateQueries();
    else queryClient.invalidateQueries({ queryKey: ['notifications'] });
    if (notification.kind === 'saved_search') {
      queryClient.invalidateQueries({ queryKey: recruitingKeys.all });
    }
  });
  // The list is not refetched, so its rows stay marked as new while the user reads them.
  useSocketEvent('notification.read', () => {
    queryClient.invalidateQueries({ queryKey: UNREAD_NOTIFICATIONS_QUERY_KEY });
  });
}

/** The bell's list. Whatever it has loaded counts as read while its screen is in front. */
export function useNotificationList() {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const query = usePagedQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: fetchNotifications,
    staleTime: 0,
  });
  const { mutate: markRead } = useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UNREAD_NOTIFICATIONS_QUERY_KEY }),
  });

  const newestUnreadTime = getPagedResults(query.data).find((row) => !row.read_at)?.created_at;
  useEffect(() => {
    if (isFocused && newestUnreadTime) markRead(newestUnreadTime);
  }, [isFocused, newestUnreadTime, query.dataUpdatedAt, markRead]);

  return query;
}
