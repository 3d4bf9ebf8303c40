import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['NotificationPage']>} */
export async function fetchNotifications(cursor) {
  const { data } = await apiClient.get('/notifications', { params: { cursor } });
  return data;
}

export async function fetchUnreadNotificationCount() {
  const { data } = await apiClient.get('/notifications/unread');
  return data.unread_count;
}

export async function markNotificationsRead(createdUntil) {
  await apiClient.post('/notifications/read', { created_until: createdUntil });
}

/** @returns {Promise<Schemas['NotificationSettings']>} */
export async function fetchNotificationSettings() {
  const { data } = await apiClient.get('/me/notification-settings');
  return data;
}

export async function updateNotificationSettings(toggles) {
  const { data } = await apiClient.patch('/me/notification-settings', toggles);
  return data;
}
