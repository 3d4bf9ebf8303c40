import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { fetchScoreEvents, fetchScoreSummary } from '../../services/api/scores';
import { refreshCurrentUser } from '../../services/session';
import { getPlayerQueryKey } from '../players/usePlayerQuery';
import { useCurrentUser } from '../useCurrentUser';
import { usePagedQuery } from '../usePagedQuery';

/** The prefix of the queries about the player's own score. */
const SCORE_QUERY_KEY = ['score'];

export function useScoreSummaryQuery() {
  return useQuery({
    queryKey: [...SCORE_QUERY_KEY, 'summary'],
    queryFn: fetchScoreSummary,
    meta: { persist: true },
  });
}

export function useScoreEventsQuery() {
  return usePagedQuery({ queryKey: [...SCORE_QUERY_KEY, 'events'], fetchPage: fetchScoreEvents });
}

/** When `GET /me` and the summary disagree, one is stale: refetches all that show the score. */
export function useScoreSync() {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const userScore = user.player.varsity_score;
  const summaryScore = useScoreSummaryQuery().data?.varsity_score ?? userScore;

  useEffect(() => {
    if (summaryScore === userScore) return;
    refreshCurrentUser();
    queryClient.invalidateQueries({ queryKey: SCORE_QUERY_KEY });
    queryClient.invalidateQueries({ queryKey: getPlayerQueryKey(user.id) });
  }, [queryClient, summaryScore, user.id, userScore]);
}

/** Refetches the player's own rank once for each `computedAt` of the rankings. */
export function useRankSync(computedAt) {
  const queryClient = useQueryClient();
  const playerId = useCurrentUser().id;
  const syncedAtRef = useRef(null);

  useEffect(() => {
    if (!computedAt || computedAt === syncedAtRef.current) return;
    syncedAtRef.current = computedAt;
    queryClient.invalidateQueries({ queryKey: SCORE_QUERY_KEY });
    queryClient.invalidateQueries({ queryKey: getPlayerQueryKey(playerId) });
  }, [computedAt, playerId, queryClient]);
}
