import { Screen, ScreenTitle } from '../../components/layout';
import { ConversationRow } from '../../components/messages/ConversationRow';
import { AppText, EmptyState, PagedList } from '../../components/ui';
import { useInboxQuery } from '../../hooks/messages/useConversationQueries';
import { useUnreadMessageCount } from '../../hooks/messages/useUnreadMessageCount';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { openScreen } from '../../navigation/navigationRef';
import { formatNumber } from '../../utils/numbers';

function getEmptyStateProps(recruiter) {
  if (!recruiter) {
    return {
      message: 'Coaches who like your profile write to you here. You can also write first.',
      action: { label: 'Browse schools', icon: 'school', onPress: () => openScreen('Schools') },
    };
  }
  return {
    message:
      recruiter.status === 'verified'
        ? 'Find a player who fits your program, then tap Message on their profile.'
        : 'You can message players once FirstPick verifies you. You can browse until then.',
    action: { label: 'Find players', icon: 'account-search', onPress: () => openScreen('Players') },
  };
}

export default function InboxScreen({ navigation }) {
  const query = useInboxQuery();
  const unreadCount = useUnreadMessageCount();
  const { recruiter } = useCurrentUser();

  const unreadCaption = unreadCount > 0 && (
    <AppText variant="caption" color="dim">
      {formatNumber(unreadCount)} unread
    </AppText>
  );

  return (
    <Screen scroll={false} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        header={<ScreenTitle title="Inbox" right={unreadCaption} />}
        empty={
          <EmptyState
            icon="message-text"
            title="No messages yet"
            {...getEmptyStateProps(recruiter)}
          />
        }
        renderItem={({ item }) => (
          <ConversationRow
            conversation={item}
            onPress={() => navigation.navigate('Conversation', { conversationId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
