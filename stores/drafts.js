import { createUserStore } from './userStore';

const useDraftStore = createUserStore(() => ({ drafts: {} }), { name: 'drafts' });

export function useDraft(conversationId) {
  return useDraftStore(({ drafts }) => drafts[conversationId] ?? '');
}

export function getDraft(conversationId) {
  return useDraftStore.getState().drafts[conversationId] ?? '';
}

export function setDraft(conversationId, text) {
  // An undefined value is left out of the stored JSON.
  useDraftStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [conversationId]: text || undefined },
  }));
}
