import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { createConversation } from '../../services/api/messages';
import { queryClient } from '../../services/queryClient';
import { messagingKeys } from '../../services/realtime/messageCache';
import { showErrorToast } from '../../stores/toast';

/** `startConversation(userId)` opens the conversation with that user, or shows why it cannot. */
export function useStartConversation() {
  const navigation = useNavigation();
  const mutation = useMutation({ mutationFn: createConversation, onError: showErrorToast });

  function openConversation(conversation) {
    queryClient.setQueryData(messagingKeys.conversation(conversation.id), conversation);
    navigation.navigate('Conversation', { conversationId: conversation.id });
  }

  return {
    // A callback of `mutate` does not run once the user has left the screen.
    startConversation: (memberId) => mutation.mutate(memberId, { onSuccess: openConversation }),
    isStarting: mutation.isPending,
  };
}
