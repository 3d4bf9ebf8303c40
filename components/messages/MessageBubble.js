import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../../styles';
import { formatTime } from '../../utils/dates';
import { AppText, Icon, Row, Touchable } from '../ui';

export const REMOVED_MESSAGE_TEXT = 'Removed by FirstPick';

const STATUSES = {
  sending: { icon: 'clock-outline', iconColor: 'dim', label: 'Sending' },
  delivered: { icon: 'check', iconColor: 'dim', label: 'Delivered' },
  read: { icon: 'check-all', iconColor: 'teal', label: 'Read' },
};

/** An outbox entry has no `sent_at`. */
function getStatus(message) {
  if (!message.sent_at) return STATUSES.sending;
  return message.read_at ? STATUSES.read : STATUSES.delivered;
}

function MessageCaption({ message, isOwn }) {
  if (message.refusal) {
    return (
      <AppText role="alert" variant="small" color="error" align="right" style={styles.refusal}>
        Not sent. {message.refusal} Tap the message for options.
      </AppText>
    );
  }

  const status = isOwn && getStatus(message);
  return (
    <Row gap="xs">
      {message.sent_at && (
        <AppText variant="small" color="dim">
          {formatTime(message.sent_at)}
          {isOwn && ' ·'}
        </AppText>
      )}
      {status && (
        <>
          <Icon name={status.icon} size={14} color={status.iconColor} />
          <AppText variant="small" color="dim">
            {status.label}
          </AppText>
        </>
      )}
    </Row>
  );
}

/** `message` is a stored message or an outbox entry. `dayLabel` starts a new day above it. */
export const MessageBubble = memo(function MessageBubble({
  message,
  isOwn,
  senderName,
  dayLabel,
  onSelect,
}) {
  const isRemoved = message.body === '';
  const text = isRemoved ? REMOVED_MESSAGE_TEXT : message.body;

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {dayLabel && (
        <AppText variant="caption" color="dim" align="center" style={styles.day}>
          {dayLabel}
        </AppText>
      )}
      <Touchable
        aria-label={`${senderName}: ${text}`}
        accessibilityHint="Shows options for this message"
        disabled={isRemoved}
        onPress={() => onSelect(message)}
        onLongPress={() => onSelect(message)}
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.receivedBubble,
          isRemoved && styles.removedBubble,
          message.refusal && styles.refusedBubble,
        ]}
      >
        <AppText color={isRemoved ? 'dim' : 'text'}>{text}</AppText>
      </Touchable>
      <MessageCaption message={message} isOwn={isOwn} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: spacing.xs, paddingBottom: spacing.md },
  ownRow: { alignItems: 'flex-end' },
  day: { alignSelf: 'stretch', paddingBottom: spacing.sm },
  bubble: {
    maxWidth: '84%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderColor: colors.transparent,
    borderRadius: radii.card + spacing.xxs,
    borderWidth: 1,
  },
  ownBubble: { backgroundColor: colors.selected, borderBottomRightRadius: spacing.xs },
  receivedBubble: { backgroundColor: colors.card, borderBottomLeftRadius: spacing.xs },
  removedBubble: { backgroundColor: colors.transparent, borderColor: colors.borderStrong },
  refusedBubble: { backgroundColor: tones.danger.background, borderColor: tones.danger.border },
  refusal: { maxWidth: '84%' },
});
