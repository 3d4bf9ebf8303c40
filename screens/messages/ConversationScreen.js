import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { QueryScreen, Screen } from '../../components/layout';
import { Composer } from '../../components/messages/Composer';
import { ConversationHeader } from '../../components/messages/ConversationHeader';
import { MessageList } from '../../components/messages/MessageList';
import { MessagesSkeleton } from '../../components/messages/MessagesSkeleton';
import { Notice } from '../../components/ui';
import { useConversationQuery } from '../../hooks/messages/useConversationQueries';
import { useBottomInset } from '../../hooks/useBottomInset';

function Conversation({ conversation }) {
  const listRef = useRef(null);
  const bottomInset = useBottomInset();

  const footer = conversation.send_refusal ? (
    <Notice tone="neutral" icon="message-off" message={conversation.send_refusal} />
  ) : (
    <Composer
      conversationId={conversation.id}
      onSent={() => listRef.current.scrollToOffset({ offset: 0 })}
    />
  );

  return (
    // The keyboard covers the space that the footer keeps for the home bar.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <Screen
        scroll={false}
        header={<ConversationHeader member={conversation.member} />}
        offlineMessage="Messages send when you reconnect."
        footer={footer}
      >
        <MessageList ref={listRef} conversation={conversation} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

export default function ConversationScreen({ route }) {
  const query = useConversationQuery(route.params.conversationId);

  return (
    <QueryScreen title="Conversation" query={query} skeleton={<MessagesSkeleton />}>
      {(conversation) => <Conversation key={conversation.id} conversation={conversation} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
