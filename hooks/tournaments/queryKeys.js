export const tournamentKeys = {
  all: ['tournaments'],
  lists: ['tournaments', 'list'],
  list: (filters) => [...tournamentKeys.lists, filters],
  /** Also the prefix of the keys of the tournament's bracket and lists. */
  detail: (tournamentId) => ['tournaments', 'detail', tournamentId],
  bracket: (tournamentId) => [...tournamentKeys.detail(tournamentId), 'bracket'],
  participants: (tournamentId, q) => [...tournamentKeys.detail(tournamentId), 'participants', q],
  scouting: (tournamentId) => [...tournamentKeys.detail(tournamentId), 'scouting'],
  histories: ['tournaments', 'history'],
  history: (playerId) => [...tournamentKeys.histories, playerId],
};

export const matchKeys = {
  all: ['matches'],
  details: ['matches', 'detail'],
  detail: (matchId) => [...matchKeys.details, matchId],
  upcoming: ['matches', 'upcoming'],
};
