import { apiClient } from './client';

const MAX_PAGE_SIZE = 100;

/** Follows every page, because each game picker needs the whole list. */
export async function fetchGames() {
  const games = [];
  let cursor;
  do {
    const { data } = await apiClient.get('/games', { params: { cursor, limit: MAX_PAGE_SIZE } });
    games.push(...data.results);
    cursor = data.next;
  } while (cursor);
  return games;
}

export async function createGame(body) {
  await apiClient.post('/games', body);
}

export async function updateGame(gameId, body) {
  await apiClient.put(`/games/${gameId}`, body);
}
