export const organizerTournamentsRoutes = [
  {
    name: 'NewTournament',
    roles: ['organizer'],
    path: 'console/new-tournament',
    getComponent: () => require('../../screens/organizer/NewTournamentScreen').default,
  },
  {
    name: 'ManageTournament',
    roles: ['organizer'],
    path: 'console/tournaments/:tournamentId',
    getComponent: () => require('../../screens/organizer/ManageTournamentScreen').default,
  },
  {
    name: 'EditTournament',
    roles: ['organizer'],
    path: 'console/tournaments/:tournamentId/edit',
    getComponent: () => require('../../screens/organizer/EditTournamentScreen').default,
  },
  {
    name: 'TournamentEntrants',
    roles: ['organizer'],
    path: 'console/tournaments/:tournamentId/entrants',
    getComponent: () => require('../../screens/organizer/TournamentEntrantsScreen').default,
  },
  {
    name: 'SeedTournament',
    roles: ['organizer'],
    path: 'console/tournaments/:tournamentId/seed',
    getComponent: () => require('../../screens/organizer/SeedTournamentScreen').default,
  },
  {
    name: 'MatchQueue',
    roles: ['organizer'],
    path: 'console/matches',
    getComponent: () => require('../../screens/organizer/MatchQueueScreen').default,
  },
  {
    name: 'ScheduleMatch',
    roles: ['organizer'],
    path: 'console/matches/:matchId/schedule',
    getComponent: () => require('../../screens/organizer/ScheduleMatchScreen').default,
  },
  {
    name: 'ResolveMatch',
    roles: ['organizer'],
    path: 'console/matches/:matchId/resolve',
    getComponent: () => require('../../screens/organizer/ResolveMatchScreen').default,
  },
];
