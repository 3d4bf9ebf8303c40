import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchMatch } from '../../services/api/matches';
import { matchKeys } from '../tournaments/queryKeys';

/** The match for a form to open with. It is never served from the cache, which may be behind. */
export function useFreshMatchQuery(matchId) {
  return useQuery({
    queryKey: [...matchKeys.all, 'fresh', matchId],
    queryFn: () => fetchMatch(matchId),
    gcTime: 0,
  });
}

/**
 * Holds the match that a form opened with, so that a live update cannot swap a player or a result
 * unnoticed. Only a `stale_match` refusal, which the form shows, moves it to the newer version.
 *
 * `sendChange(send, body)` calls `send` with `body` and the held match's id and version.
 */
export function usePinnedMatch(openedMatch) {
  const [match, setMatch] = useState(openedMatch);

  async function sendChange(send, body) {
    try {
      await send({ matchId: match.id, version: match.version, ...body });
    } catch (error) {
      if (error.code === 'stale_match') setMatch(await fetchMatch(match.id));
      throw error;
    }
  }

  return { match, sendChange };
}
