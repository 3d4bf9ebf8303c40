import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  fetchComparison,
  fetchNewMatches,
  fetchPipeline,
  fetchRecruiterHome,
  fetchSavedFilters,
  fetchSavedPlayer,
  fetchSavedPlayers,
} from '../../services/api/recruiting';
import { useSocketEvent } from '../realtime/useSocketEvent';
import { usePagedQuery } from '../usePagedQuery';

export const recruitingKeys = {
  all: ['recruiting'],
  home: ['recruiting', 'home'],
  pipeline: ['recruiting', 'pipeline'],
  savedPlayers: (stage) => ['recruiting', 'savedPlayers', stage],
  savedPlayer: (playerId) => ['recruiting', 'savedPlayer', playerId],
  comparison: (playerIds) => ['recruiting', 'comparison', playerIds],
  savedFilters: ['recruiting', 'savedFilters'],
  newMatches: (savedFilterId) => ['recruiting', 'newMatches', savedFilterId],
};

export function useRecruiterHomeQuery() {
  const queryClient = useQueryClient();
  // The server looks for new players after each fetch, and sends this if it finds a difference.
  useSocketEvent('new_matches.changed', () => {
    queryClient.invalidateQueries({ queryKey: recruitingKeys.home });
  });

  return useQuery({
    queryKey: recruitingKeys.home,
    queryFn: fetchRecruiterHome,
    meta: { persist: true },
  });
}

/** The counts by stage and the ids of all saved players. */
export function usePipelineQuery() {
  return useQuery({
    queryKey: recruitingKeys.pipeline,
    queryFn: fetchPipeline,
    meta: { persist: true },
  });
}

/** A null `stage` lists every stage. */
export function useSavedPlayersQuery(stage) {
  return usePagedQuery({
    queryKey: recruitingKeys.savedPlayers(stage),
    fetchPage: (cursor) => fetchSavedPlayers({ stage, cursor }),
    meta: { persist: stage === null },
  });
}

/** Not cached between visits, so that the form never starts from an older note. */
export function useSavedPlayerQuery(playerId) {
  return useQuery({
    queryKey: recruitingKeys.savedPlayer(playerId),
    queryFn: () => fetchSavedPlayer(playerId),
    gcTime: 0,
  });
}

export function useComparisonQuery(playerIds) {
  return useQuery({
    queryKey: recruitingKeys.comparison(playerIds),
    queryFn: () => fetchComparison(playerIds),
  });
}

export function useSavedFiltersQuery() {
  return usePagedQuery({
    queryKey: recruitingKeys.savedFilters,
    fetchPage: (cursor) => fetchSavedFilters({ cursor }),
  });
}

/** Not cached between visits, because leaving the screen marks these players as seen. */
export function useNewMatchesQuery(savedFilterId) {
  return usePagedQuery({
    queryKey: recruitingKeys.newMatches(savedFilterId),
    fetchPage: (cursor) => fetchNewMatches({ saved_filter_id: savedFilterId, cursor }),
    gcTime: 0,
  });
}
