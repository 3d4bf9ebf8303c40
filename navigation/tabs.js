const playerHome = {
  name: 'Home',
  icon: 'home',
  path: '',
  getComponent: () => require('../screens/home/PlayerHomeScreen').default,
};
const recruiterHome = {
  ...playerHome,
  getComponent: () => require('../screens/home/RecruiterHomeScreen').default,
};
const organizerConsole = {
  name: 'Console',
  icon: 'view-dashboard',
  path: '',
  getComponent: () => require('../screens/organizer/ConsoleScreen').default,
};
const rankings = {
  name: 'Rankings',
  icon: 'podium',
  path: 'rankings',
  getComponent: () => require('../screens/players/RankingsScreen').default,
};
const players = {
  name: 'Players',
  icon: 'account-search',
  path: 'players',
  getComponent: () => require('../screens/players/PlayersScreen').default,
};
const tournaments = {
  name: 'Tournaments',
  icon: 'tournament',
  path: 'tournaments',
  getComponent: () => require('../screens/tournaments/TournamentsScreen').default,
};
const schools = {
  name: 'Schools',
  icon: 'school',
  path: 'schools',
  getComponent: () => require('../screens/schools/SchoolsScreen').default,
};
const saved = {
  name: 'Saved',
  icon: 'bookmark',
  path: 'saved',
  getComponent: () => require('../screens/recruiting/SavedScreen').default,
};
const inbox = {
  name: 'Inbox',
  icon: 'message-text',
  path: 'inbox',
  getComponent: () => require('../screens/messages/InboxScreen').default,
};

export const TABS_BY_ROLE = {
  player: [playerHome, rankings, tournaments, schools, inbox],
  recruiter: [recruiterHome, players, tournaments, saved, inbox],
  organizer: [organizerConsole, tournaments, rankings, schools],
};
