const INBOX_ROLES = ['player', 'recruiter'];

export const messagesRoutes = [
  {
    name: 'Conversation',
    roles: INBOX_ROLES,
    path: 'conversations/:conversationId',
    getComponent: () => require('../../screens/messages/ConversationScreen').default,
  },
  {
    name: 'BlockedUsers',
    roles: INBOX_ROLES,
    path: 'settings/blocked-users',
    getComponent: () => require('../../screens/messages/BlockedUsersScreen').default,
  },
];
