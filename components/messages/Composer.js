import { randomUUID } from 'expo-crypto';
import { StyleSheet } from 'react-native';

import { useAskForPushPermission } from '../../hooks/notifications/useAskForPushPermission';
import { getDraft, setDraft, useDraft } from '../../stores/drafts';
import { outbox } from '../../stores/outbox';
import { sizes, spacing } from '../../styles';
import { playImpactHaptic } from '../../utils/haptics';
import { formatCount } from '../../utils/numbers';
import { AppText, IconButton, Input, Row } from '../ui';

const MAX_BODY_LENGTH = 2000;
const COUNTER_THRESHOLD = 200;
const BAR_HEIGHT = 48;

function LengthCounter({ remainingCount }) {
  if (remainingCount > COUNTER_THRESHOLD) return null;
  const isTooLong = remainingCount < 0;

  return (
    <AppText
      accessibilityLiveRegion="polite"
      variant="small"
      color={isTooLong ? 'error' : 'dim'}
      align="right"
    >
      {formatCount(Math.abs(remainingCount), 'character')} {isTooLong ? 'too long' : 'left'}
    </AppText>
  );
}

/** It alone subscribes to the draft, so that typing renders nothing else. */
export function Composer({ conversationId, onSent }) {
  const draft = useDraft(conversationId);
  const askForPushPermission = useAskForPushPermission();
  // The server counts code points. TextInput's maxLength would count an emoji twice and cut a paste.
  const bodyLength = [...draft.trim()].length;

  function sendDraft() {
    // Read from the store, which a first tap has emptied even before the next render.
    const body = getDraft(conversationId).trim();
    if (!body) return;
    outbox.enqueue({ client_id: randomUUID(), conversation_id: conversationId, body });
    setDraft(conversationId, '');
    playImpactHaptic();
    onSent();
    askForPushPermission();
  }

  return (
    <>
      <LengthCounter remainingCount={MAX_BODY_LENGTH - bodyLength} />
      <Row style={styles.row}>
        <Input
          multiline
          aria-label="Message"
          placeholder="Message"
          value={draft}
          onChangeText={(text) => setDraft(conversationId, text)}
          style={styles.frame}
          inputStyle={styles.input}
        />
        <IconButton
          filled
          icon="send"
          label="Send"
          size={22}
          disabled={bodyLength === 0 || bodyLength > MAX_BODY_LENGTH}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  frame: { flex: 1, minHeight: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    // Grows with its text. Do not set numberOfLines: once unset, Android clips to one line.
    fieldSizing: 'content',
    paddingTop: spacing.md - 1,
    paddingBottom: spacing.md - 1,
  },
  sendButton: { width: BAR_HEIGHT, height: BAR_HEIGHT },
});
