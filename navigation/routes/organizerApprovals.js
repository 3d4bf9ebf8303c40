export const organizerApprovalsRoutes = [
  {
    name: 'Approvals',
    roles: ['organizer'],
    path: 'approvals',
    getComponent: () => require('../../screens/organizer/ApprovalsScreen').default,
  },
  {
    name: 'Games',
    roles: ['organizer'],
    path: 'games',
    getComponent: () => require('../../screens/organizer/GamesScreen').default,
  },
  {
    name: 'GameEditor',
    roles: ['organizer'],
    path: 'games/editor/:gameId?',
    getComponent: () => require('../../screens/organizer/GameEditorScreen').default,
  },
];
