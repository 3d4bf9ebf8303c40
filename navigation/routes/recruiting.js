export const recruitingRoutes = [
  {
    name: 'SavedPlayer',
    roles: ['recruiter'],
    path: 'saved/:playerId',
    getComponent: () => require('../../screens/recruiting/SavedPlayerScreen').default,
  },
  {
    name: 'ComparePlayers',
    roles: ['recruiter'],
    path: 'compare/:playerIds',
    getComponent: () => require('../../screens/recruiting/ComparePlayersScreen').default,
  },
  {
    name: 'NewMatches',
    roles: ['recruiter'],
    path: 'new-matches',
    getComponent: () => require('../../screens/recruiting/NewMatchesScreen').default,
  },
];
