import { isSameDay } from 'date-fns/isSameDay';
import { FlatList, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useMessagesQuery } from '../../hooks/messages/useConversationQueries';
import { useMarkMessagesRead } from '../../hooks/messages/useMarkMessagesRead';
import { getPagedResults } from '../../hooks/usePagedQuery';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { useOutboxStore } from '../../stores/outbox';
import { spacing } from '../../styles';
import { formatDay } from '../../utils/dates';
import { Column, EmptyState } from '../ui';
import { loadNextPage, PageStatus } from '../ui/PagedList';
import { QueryFallback } from '../ui/QueryView';
import { MessageBubble } from './MessageBubble';
import { MessageMenu } from './MessageMenu';
import { MessagesSkeleton } from './MessagesSkeleton';
import { SafetyNote } from './SafetyNote';

// A new message scrolls into view only when the user is already near the newest one.
const POSITION_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

/** Returns the outbox's entries and then `messages`, newest first. */
function useRows(conversationId, messages, member) {
  const entries = useOutboxStore(
    useShallow((state) =>
      state.entries.filter((entry) => entry.conversation_id === conversationId),
    ),
  );
  // A message whose ack was lost is both stored and still in the outbox.
  const ownMessages = messages.filter((message) => message.sender_id !== member.id);
  const storedClientIds = new Set(ownMessages.map((message) => message.client_id));
  const unsentEntries = entries.filter((entry) => !storedClientIds.has(entry.client_id));
  return [...unsentEntries.reverse(), ...messages];
}

function getDayLabel(row, olderRow) {
  if (!row.sent_at || (olderRow && isSameDay(row.sent_at, olderRow.sent_at))) return null;
  return formatDay(row.sent_at);
}

function HistoryStart({ query, member, isEmpty }) {
  if (!query.data) return <QueryFallback query={query} skeleton={<MessagesSkeleton />} compact />;
  if (query.hasNextPage) return <PageStatus query={query} />;

  return (
    <Column gap="xl">
      <SafetyNote member={member} />
      {isEmpty && (
        <EmptyState
          icon="message-text"
          title="Start the conversation"
          message={
            member.role === 'player'
              ? 'Introduce your program and say what caught your eye.'
              : 'Say who you are, what you play and when you graduate.'
          }
        />
      )}
    </Column>
  );
}

export function MessageList({ conversation, ref }) {
  const { id: conversationId, member } = conversation;
  const query = useMessagesQuery(conversationId);
  const messages = getPagedResults(query.data);
  const rows = useRows(conversationId, messages, member);
  const menu = useSheetTarget();
  useMarkMessagesRead(conversationId, messages);

  const isOwn = (row) => row.sender_id !== member.id;

  return (
    <>
      <FlatList
        ref={ref}
        inverted
        testID="message-list"
        data={rows}
        // The key survives the change from an outbox entry to a stored message.
        keyExtractor={(row) => (isOwn(row) ? row.client_id : row.id)}
        renderItem={({ item, index }) => (
          <MessageBubble
            message={item}
            isOwn={isOwn(item)}
            senderName={isOwn(item) ? 'You' : member.display_name}
            dayLabel={getDayLabel(item, rows[index + 1])}
            onSelect={menu.open}
          />
        )}
        ListFooterComponent={
          <HistoryStart query={query} member={member} isEmpty={rows.length === 0} />
        }
        ListFooterComponentStyle={styles.historyStart}
        initialNumToRender={15}
        onEndReached={() => loadNextPage(query)}
        maintainVisibleContentPosition={POSITION_ANCHOR}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      <MessageMenu
        message={menu.target}
        visible={menu.isOpen}
        member={member}
        canEdit={!conversation.send_refusal}
        onClose={menu.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so this puts a short conversation at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.gutter },
  historyStart: { paddingVertical: spacing.lg },
});
