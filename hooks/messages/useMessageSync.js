import { useEffect } from 'react';

import { openScreen } from '../../navigation/navigationRef';
import { queryClient, restartQueries } from '../../services/queryClient';
import {
  applyNewMessage,
  applyReadState,
  messagingKeys,
} from '../../services/realtime/messageCache';
import { outbox } from '../../stores/outbox';
import { showToast } from '../../stores/toast';
import { useSocketEvent } from '../realtime/useSocketEvent';
import { isConversationOnScreen } from './isConversationOnScreen';

function handleNewMessage({ message }) {
  applyNewMessage(message);
  // Nobody is told of an unblock, so a message is the first sign that replies work again.
  const queryKey = messagingKeys.conversation(message.conversation_id);
  if (queryClient.getQueryData(queryKey)?.send_refusal) restartQueries(queryKey);
}

function handleDelivered(message) {
  applyNewMessage(message);
  // A recruiter's message moves a saved player from Prospect to Contacted.
  queryClient.invalidateQueries({ queryKey: ['recruiting'] });
}

function handleRefused({ conversation_id: conversationId, refusal }) {
  restartQueries(messagingKeys.conversation(conversationId));
  if (isConversationOnScreen(conversationId)) return;
  showToast(`Message not sent. ${refusal}`, {
    tone: 'danger',
    onPress: () => openScreen('Conversation', { conversationId }),
  });
}

/** Runs the outbox, and applies message events to the cache. */
export function useMessageSync() {
  useSocketEvent('message.new', handleNewMessage);
  useSocketEvent('message.read', applyReadState);
  useSocketEvent('conversations.changed', () => restartQueries(messagingKeys.all));
  useEffect(() => outbox.start({ onDelivered: handleDelivered, onRefused: handleRefused }), []);
}
