import { useMutation, useQueryClient } from '@tanstack/react-query';

import { createGame, updateGame } from '../../services/api/games';

/** Adds a game when `gameId` is undefined. */
export function useSaveGameMutation(gameId) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body) => (gameId ? updateGame(gameId, body) : createGame(body)),
    // Profiles, rankings, tournaments and schools all show the names of games and tiers.
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
