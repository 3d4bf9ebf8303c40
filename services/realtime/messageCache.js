// Applies socket events to the cached conversations and messages.
import { queryClient, restartQueries } from '../queryClient';

// Android's AsyncStorage cannot read a value over 2 MB, and the whole cache is one value.
const MAX_CACHED_CONVERSATION_COUNT = 15;

export const messagingKeys = {
  all: ['messaging'],
  overview: ['messaging', 'overview'],
  inbox: ['messaging', 'overview', 'inbox'],
  unreadCount: ['messaging', 'overview', 'unreadCount'],
  blocks: ['messaging', 'blocks'],
  conversation: (conversationId) => ['messaging', 'conversation', conversationId],
  allMessages: ['messaging', 'messages'],
  messages: (conversationId) => ['messaging', 'messages', conversationId],
};

function updateMessagePages(conversationId, updateMessages) {
  const queryKey = messagingKeys.messages(conversationId);
  const state = queryClient.getQueryState(queryKey);
  if (!state) return;

  if (state.data) {
    const pages = state.data.pages.map((page, pageIndex) => ({
      ...page,
      results: updateMessages(page.results, pageIndex),
    }));
    // Keeps the age of the data: one event does not make a stale list fresh.
    queryClient.setQueryData(
      queryKey,
      { ...state.data, pages },
      { updatedAt: state.dataUpdatedAt },
    );
  }
  // The reply of a fetch in progress would overwrite this change.
  if (state.fetchStatus === 'fetching') restartQueries(queryKey);
}

/** Adds a message from `message.new` or `message.ack`. The sender receives both. */
export function applyNewMessage(message) {
  const queryKey = messagingKeys.messages(message.conversation_id);
  const newestMessages = queryClient.getQueryData(queryKey)?.pages[0].results ?? [];
  if (newestMessages.some(({ id }) => id === message.id)) return;

  updateMessagePages(message.conversation_id, (messages, pageIndex) =>
    pageIndex === 0 ? [message, ...messages].sort((a, b) => b.sequence - a.sequence) : messages,
  );
  const hasGap = message.sequence !== (newestMessages[0]?.sequence ?? 0) + 1;
  if (hasGap) restartQueries(queryKey);
  restartQueries(messagingKeys.overview);
}

/** Takes the fields of a `message.read` frame. */
export function applyReadState({ conversation_id, reader_id, sequence, read_at }) {
  const isNewlyRead = (message) =>
    !message.read_at && message.sender_id !== reader_id && message.sequence <= sequence;

  updateMessagePages(conversation_id, (messages) =>
    messages.map((message) => (isNewlyRead(message) ? { ...message, read_at } : message)),
  );
  restartQueries(messagingKeys.overview);
}

/** Drops the older pages of closed conversations, and all but the most recent of them. */
export function trimMessageCache() {
  const closedQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: messagingKeys.allMessages, type: 'inactive' })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);

  closedQueries.forEach(({ queryKey, state }, index) => {
    if (index >= MAX_CACHED_CONVERSATION_COUNT) {
      queryClient.removeQueries({ queryKey });
      queryClient.removeQueries({ queryKey: messagingKeys.conversation(queryKey.at(-1)) });
    } else if (state.data?.pages.length > 1) {
      const firstPageData = { pages: state.data.pages.slice(0, 1), pageParams: [null] };
      queryClient.setQueryData(queryKey, firstPageData, { updatedAt: state.dataUpdatedAt });
    }
  });
}
