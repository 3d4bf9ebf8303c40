import { apiClient } from './client';

export async function fetchConversations(cursor) {
  const { data } = await apiClient.get('/conversations', { params: { cursor } });
  return data;
}

export async function fetchConversation(conversationId) {
  const { data } = await apiClient.get(`/conversations/${conversationId}`);
  return data;
}

/** Resolves to the existing conversation when there is one. */
export async function createConversation(memberId) {
  const { data } = await apiClient.post('/conversations', { member_id: memberId });
  return data;
}

export async function fetchUnreadMessageCount() {
  const { data } = await apiClient.get('/conversations/unread');
  return data.unread_count;
}

export async function fetchMessages(conversationId, cursor) {
  const { data } = await apiClient.get(`/conversations/${conversationId}/messages`, {
    params: { cursor },
  });
  return data;
}

export async function markMessagesRead(conversationId, sequence) {
  await apiClient.post(`/conversations/${conversationId}/read`, { sequence });
}

export async function fetchBlocks(cursor) {
  const { data } = await apiClient.get('/blocks', { params: { cursor } });
  return data;
}

export async function blockUser(userId) {
  await apiClient.post('/blocks', { user_id: userId });
}

export async function unblockUser(userId) {
  await apiClient.delete(`/blocks/${userId}`);
}
