import { ALL_ROLES } from '../audiences';

export const moderationRoutes = [
  {
    name: 'Report',
    roles: ALL_ROLES,
    getComponent: () => require('../../screens/moderation/FileReportScreen').default,
  },
  {
    name: 'Reports',
    roles: ['organizer'],
    path: 'reports',
    getComponent: () => require('../../screens/moderation/ReportsScreen').default,
  },
  {
    name: 'ReportDetail',
    roles: ['organizer'],
    path: 'reports/:reportId',
    getComponent: () => require('../../screens/moderation/ReportDetailScreen').default,
  },
  {
    name: 'Users',
    roles: ['organizer'],
    path: 'users',
    getComponent: () => require('../../screens/moderation/UsersScreen').default,
  },
  {
    name: 'UserDetail',
    roles: ['organizer'],
    path: 'users/:userId',
    getComponent: () => require('../../screens/moderation/UserDetailScreen').default,
  },
  {
    name: 'AuditLog',
    roles: ['organizer'],
    path: 'audit-log',
    getComponent: () => require('../../screens/moderation/AuditLogScreen').default,
  },
];
