import { ALL_ROLES } from '../audiences';

export const tournamentsRoutes = [
  {
    name: 'TournamentDetail',
    roles: ALL_ROLES,
    path: 'tournaments/:tournamentId',
    getComponent: () => require('../../screens/tournaments/TournamentDetailScreen').default,
  },
  {
    name: 'Bracket',
    roles: ALL_ROLES,
    path: 'tournaments/:tournamentId/bracket',
    getComponent: () => require('../../screens/tournaments/BracketScreen').default,
  },
  {
    name: 'Participants',
    roles: ALL_ROLES,
    path: 'tournaments/:tournamentId/players',
    getComponent: () => require('../../screens/tournaments/ParticipantsScreen').default,
  },
  {
    name: 'ScoutingSchools',
    roles: ALL_ROLES,
    path: 'tournaments/:tournamentId/scouting',
    getComponent: () => require('../../screens/tournaments/ScoutingSchoolsScreen').default,
  },
  {
    name: 'MatchDetail',
    roles: ALL_ROLES,
    path: 'matches/:matchId',
    getComponent: () => require('../../screens/tournaments/MatchDetailScreen').default,
  },
  {
    name: 'TournamentHistory',
    roles: ALL_ROLES,
    path: 'players/:playerId/tournaments',
    getComponent: () => require('../../screens/tournaments/TournamentHistoryScreen').default,
  },
];
