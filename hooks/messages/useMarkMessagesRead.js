import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { markMessagesRead } from '../../services/api/messages';
import { applyReadState } from '../../services/realtime/messageCache';
import { useCurrentUser } from '../useCurrentUser';
import { useIsInForeground } from '../useIsInForeground';
import { useIsOnline } from '../useIsOnline';

const RETRY_COUNT = 3;

/** Reports `messages` (newest first) as read while the user is looking at the screen. */
export function useMarkMessagesRead(conversationId, messages) {
  const userId = useCurrentUser().id;
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  const newestUnread = messages.find(({ sender_id, read_at }) => sender_id !== userId && !read_at);
  const sequenceToMark = isFocused && isInForeground && isOnline ? newestUnread?.sequence : null;

  const { mutate: markRead } = useMutation({
    mutationFn: (sequence) => markMessagesRead(conversationId, sequence),
    retry: (failureCount, error) => failureCount < RETRY_COUNT && error.status >= 500,
    // The badge must clear even when the socket is down and brings no message.read.
    onSuccess: (_, sequence) =>
      applyReadState({
        conversation_id: conversationId,
        reader_id: userId,
        sequence,
        read_at: new Date().toISOString(),
      }),
  });

  useEffect(() => {
    if (sequenceToMark) markRead(sequenceToMark);
  }, [sequenceToMark, markRead]);
}
