import { isToday } from 'date-fns/isToday';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useDraft } from '../../stores/drafts';
import { useOutboxStore } from '../../stores/outbox';
import { fonts } from '../../styles';
import { formatDay, formatTime } from '../../utils/dates';
import { AppText, Card, CountBadge, Row } from '../ui';
import { MemberAvatar } from './MemberAvatar';
import { MemberName } from './MemberName';
import { REMOVED_MESSAGE_TEXT } from './MessageBubble';

/** What needs the user's attention comes first: a refusal, then an unread message, then a draft. */
function usePreview({ id, member, last_message: lastMessage, unread_count: unreadCount }) {
  const draft = useDraft(id).trim();
  const entry = useOutboxStore(({ entries }) => {
    const ownEntries = entries.filter((candidate) => candidate.conversation_id === id);
    return ownEntries.find((candidate) => candidate.refusal) ?? ownEntries.at(-1);
  });

  if (entry?.refusal) return { prefix: 'Not sent: ', color: 'error', text: entry.body };
  if (entry && unreadCount === 0) return { prefix: 'Sending: ', color: 'gold', text: entry.body };
  if (draft && unreadCount === 0) return { prefix: 'Draft: ', color: 'accent', text: draft };
  return {
    prefix: lastMessage.sender_id === member.id ? '' : 'You: ',
    color: 'muted',
    text: lastMessage.body || REMOVED_MESSAGE_TEXT,
  };
}

export function ConversationRow({ conversation, onPress }) {
  const { member, last_message: lastMessage, unread_count: unreadCount } = conversation;
  const preview = usePreview(conversation);
  const isLargeText = useIsLargeText();
  const isUnread = unreadCount > 0;
  const time = (isToday(lastMessage.sent_at) ? formatTime : formatDay)(lastMessage.sent_at);
  const label = [member.display_name, isUnread && `${unreadCount} unread`, time]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      aria-label={`${label}. ${preview.prefix}${preview.text}`}
      tone={isUnread ? 'accent' : undefined}
      onPress={onPress}
    >
      <Row gap="md">
        <MemberAvatar member={member} size={46} />
        <View style={styles.fill}>
          <Row spread wrap={isLargeText} style={styles.nameRow}>
            <MemberName member={member} />
            <AppText variant="small" color={isUnread ? 'accent' : 'dim'} style={styles.time}>
              {time}
            </AppText>
          </Row>
          {member.recruiter && (
            <AppText variant="small" color="dim" numberOfLines={1}>
              {member.recruiter.school_name}
            </AppText>
          )}
          <Row style={styles.previewRow}>
            <AppText
              variant="caption"
              color={isUnread ? 'text' : 'muted'}
              numberOfLines={isLargeText ? 2 : 1}
              style={[styles.fill, isUnread && styles.unread]}
            >
              <AppText variant="caption" color={preview.color}>
                {preview.prefix}
              </AppText>
              {preview.text.replace(/\s+/g, ' ')}
            </AppText>
            <CountBadge count={unreadCount} />
          </Row>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  nameRow: { rowGap: 0 },
  time: { flexShrink: 0 },
  previewRow: { marginTop: 3 },
  unread: { fontFamily: fonts.semibold },
});
