import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchConversation, fetchConversations, fetchMessages } from '../../services/api/messages';
import { queryClient } from '../../services/queryClient';
import { messagingKeys, trimMessageCache } from '../../services/realtime/messageCache';
import { getPagedResults, usePagedQuery } from '../usePagedQuery';

export function useInboxQuery() {
  return usePagedQuery({
    queryKey: messagingKeys.inbox,
    fetchPage: fetchConversations,
    meta: { persist: true },
  });
}

function findInboxRow(conversationId) {
  const rows = getPagedResults(queryClient.getQueryData(messagingKeys.inbox));
  return rows.find((row) => row.id === conversationId);
}

/** Starts from the inbox's row, so that any listed conversation opens at once, offline too. */
export function useConversationQuery(conversationId) {
  return useQuery({
    queryKey: messagingKeys.conversation(conversationId),
    queryFn: () => fetchConversation(conversationId),
    initialData: () => findInboxRow(conversationId),
    refetchOnMount: 'always',
    meta: { persist: true },
  });
}

/** Pages backwards: the first row is the newest message. */
export function useMessagesQuery(conversationId) {
  const query = usePagedQuery({
    queryKey: messagingKeys.messages(conversationId),
    fetchPage: (cursor) => fetchMessages(conversationId, cursor),
    refetchOnMount: 'always',
    meta: { persist: true },
  });
  useEffect(() => trimMessageCache, []);
  return query;
}
