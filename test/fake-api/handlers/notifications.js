import { randomUUID } from 'node:crypto';

import { paginate } from '../replies';

export function buildNotification(overrides) {
  return {
    id: randomUUID(),
    kind: 'match',
    title: 'Your match is ready',
    body: 'Winter Open · Final',
    path: '',
    created_at: new Date().toISOString(),
    read_at: null,
    ...overrides,
  };
}

export function createState() {
  return {
    notifications: [],
    notificationSettings: {
      tournament: true,
      match: true,
      clip: true,
      saved_search: true,
      message: true,
      message_email: true,
    },
  };
}

export const handlers = {
  'GET /notifications': ({ state, query }) => paginate(state.notifications, query),
  'GET /notifications/unread': ({ state }) => ({
    unread_count: state.notifications.filter((row) => !row.read_at).length,
  }),
  'POST /notifications/read': ({ state, body }) => {
    for (const row of state.notifications) {
      if (row.created_at <= body.created_until) row.read_at ??= new Date().toISOString();
    }
  },
  'GET /me/notification-settings': ({ state }) => state.notificationSettings,
  'PATCH /me/notification-settings': ({ state, body }) =>
    Object.assign(state.notificationSettings, body),
};
