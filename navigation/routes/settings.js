import { ALL_ROLES } from '../audiences';

export const settingsRoutes = [
  {
    name: 'Notifications',
    roles: ALL_ROLES,
    path: 'notifications',
    getComponent: () => require('../../screens/settings/NotificationsScreen').default,
  },
  {
    name: 'Settings',
    roles: ALL_ROLES,
    path: 'settings',
    getComponent: () => require('../../screens/settings/SettingsScreen').default,
  },
  {
    name: 'NotificationSettings',
    roles: ALL_ROLES,
    path: 'settings/notifications',
    getComponent: () => require('../../screens/settings/NotificationSettingsScreen').default,
  },
  {
    name: 'DeleteAccount',
    roles: ALL_ROLES,
    path: 'settings/delete-account',
    getComponent: () => require('../../screens/settings/DeleteAccountScreen').default,
  },
];
