import { focusManager } from '@tanstack/react-query';

import { navigationRef } from '../../navigation/navigationRef';

export function isConversationOnScreen(conversationId) {
  const route = navigationRef.getCurrentRoute();
  return (
    focusManager.isFocused() &&
    route?.name === 'Conversation' &&
    route.params.conversationId === conversationId
  );
}
