export const tournamentKeys = {
  all: ['tournaments'],
  list: (filters) => ['tournaments', 'list', filters],
  /** Also the prefix of the keys of the tournament's bracket and lists. */
  detail: (tournamentId) => ['tournaments', 'detail', tournamentId],
};

export const matchKeys = {
  all: ['matches'],
  detail: (matchId) => ['matches', 'detail', matchId],
};
