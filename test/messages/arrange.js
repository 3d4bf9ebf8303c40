import { storeConversation, storeMessage } from '../fake-api/handlers/messages';
import { buildPlayerUser, emitSocketFrame, fakeApi, renderApp } from '../support';

export function createConversation(overrides) {
  return storeConversation(fakeApi.state, overrides);
}

/** Stores a message, by default one from the other member. */
export function createMessage(conversation, fields) {
  const defaults = { conversation_id: conversation.id, sender_id: conversation.member.id };
  return storeMessage(fakeApi.state, { ...defaults, ...fields });
}

/** Stores a message from the other member and sends its `message.new`. */
export async function receiveMessage(conversation, body) {
  const message = createMessage(conversation, { body });
  const path = `/conversations/${conversation.id}`;
  const notice = { title: conversation.member.display_name, body, path };
  await emitSocketFrame({ type: 'message.new', message, notice });
  return message;
}

export function openConversation(conversation, options) {
  const params = { conversationId: conversation.id };
  return renderApp({ user: buildPlayerUser(), route: 'Conversation', params, ...options });
}
