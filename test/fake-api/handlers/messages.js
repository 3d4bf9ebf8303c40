import { randomUUID } from 'node:crypto';

import { findOrRefuse, paginate } from '../replies';

export function buildRecruiterMember(overrides) {
  return {
    id: randomUUID(),
    role: 'recruiter',
    display_name: 'Coach Bell',
    is_deleted: false,
    recruiter: { title: 'Head coach', school_id: randomUUID(), school_name: 'Lakemont State' },
    ...overrides,
  };
}

export function buildPlayerMember(overrides) {
  return buildRecruiterMember({
    role: 'player',
    display_name: 'Maya O.',
    recruiter: null,
    ...overrides,
  });
}

/** Adds a conversation to `state` and returns it. */
export function storeConversation(state, overrides) {
  const conversation = {
    id: randomUUID(),
    member: buildRecruiterMember(),
    send_refusal: null,
    ...overrides,
  };
  state.conversations.push(conversation);
  return conversation;
}

function getMessages(state, conversationId) {
  return state.messages.filter((message) => message.conversation_id === conversationId).reverse();
}

/** Adds a message to `state` and returns it. `fields` has `conversation_id` and `sender_id`. */
export function storeMessage(state, fields) {
  const storedMessage = state.messages.find((message) => message.client_id === fields.client_id);
  if (storedMessage) return storedMessage;

  const message = {
    id: randomUUID(),
    client_id: randomUUID(),
    sequence: getMessages(state, fields.conversation_id).length + 1,
    body: 'Hello',
    sent_at: new Date().toISOString(),
    read_at: null,
    ...fields,
  };
  state.messages.push(message);
  return message;
}

function getUnreadMessages(state, { id, member }) {
  return getMessages(state, id).filter(
    ({ sender_id, read_at }) => sender_id === member.id && !read_at,
  );
}

function getVisibleConversations(state) {
  return state.conversations.filter(
    ({ member }) => !state.blocks.some((block) => block.user.id === member.id),
  );
}

function buildSummary(state, conversation) {
  const [lastMessage = null] = getMessages(state, conversation.id);
  return {
    id: conversation.id,
    member_ids: [state.user.id, conversation.member.id],
    member: conversation.member,
    last_message: lastMessage,
    last_message_at: lastMessage?.sent_at ?? null,
    unread_count: getUnreadMessages(state, conversation).length,
  };
}

function buildDetail(state, conversation) {
  return { ...buildSummary(state, conversation), send_refusal: conversation.send_refusal };
}

function findConversationWith(state, memberId) {
  return state.conversations.find(({ member }) => member.id === memberId);
}

export function createState() {
  return { conversations: [], messages: [], blocks: [] };
}

export const handlers = {
  'GET /conversations': ({ state, query }) => {
    const summaries = getVisibleConversations(state).map((each) => buildSummary(state, each));
    return paginate(
      summaries.filter((summary) => summary.last_message),
      query,
    );
  },
  'POST /conversations': ({ state, user, body }) => {
    const buildMember = user.role === 'player' ? buildRecruiterMember : buildPlayerMember;
    const conversation =
      findConversationWith(state, body.member_id) ??
      storeConversation(state, { member: buildMember({ id: body.member_id }) });
    return buildDetail(state, conversation);
  },
  'GET /conversations/unread': ({ state }) => ({
    unread_count: getVisibleConversations(state).flatMap((each) => getUnreadMessages(state, each))
      .length,
  }),
  'GET /conversations/{id}': ({ state, params }) =>
    buildDetail(state, findOrRefuse(getVisibleConversations(state), params.id)),
  'GET /conversations/{id}/messages': ({ state, params, query }) =>
    paginate(getMessages(state, findOrRefuse(getVisibleConversations(state), params.id).id), query),
  'POST /conversations/{id}/read': ({ state, params, body }) => {
    getUnreadMessages(state, findOrRefuse(state.conversations, params.id))
      .filter((message) => message.sequence <= body.sequence)
      .forEach((message) => Object.assign(message, { read_at: new Date().toISOString() }));
  },
  'GET /blocks': ({ state, query }) => paginate(state.blocks, query),
  'POST /blocks': ({ state, body }) => {
    const user =
      findConversationWith(state, body.user_id)?.member ?? buildPlayerMember({ id: body.user_id });
    state.blocks.unshift({ user, created_at: new Date().toISOString() });
    return state.blocks[0];
  },
  'DELETE /blocks/{id}': ({ state, params }) => {
    state.blocks = state.blocks.filter((block) => block.user.id !== params.id);
  },
  'POST /devices': () => undefined,
};
