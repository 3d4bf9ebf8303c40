import { ALL_ROLES } from '../audiences';

export const playersRoutes = [
  {
    name: 'PlayerProfile',
    roles: ALL_ROLES,
    path: 'players/:playerId',
    getComponent: () => require('../../screens/players/PlayerProfileScreen').default,
  },
  {
    name: 'EditProfile',
    roles: ['player'],
    path: 'profile/edit',
    getComponent: () => require('../../screens/players/EditProfileScreen').default,
  },
  {
    name: 'ProfilePreview',
    roles: ['player'],
    getComponent: () => require('../../screens/players/ProfilePreviewScreen').default,
  },
  {
    name: 'EditGameEntry',
    roles: ['player'],
    path: 'profile/games/:gameId?',
    getComponent: () => require('../../screens/players/EditGameEntryScreen').default,
  },
  {
    name: 'ScoreHistory',
    roles: ['player'],
    path: 'score',
    getComponent: () => require('../../screens/players/ScoreHistoryScreen').default,
  },
];
