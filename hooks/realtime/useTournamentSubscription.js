import { useEffect } from 'react';

import { socketClient } from '../../services/realtime/socketClient';
import { useSocketEvent } from './useSocketEvent';

/**
 * Receives the tournament's `match.updated` and `bracket.changed` frames while mounted.
 *
 * @param {string | undefined} tournamentId
 * @param {() => void} [onSubscribed] Refetch here: events before this call were not received.
 */
export function useTournamentSubscription(tournamentId, onSubscribed) {
  useSocketEvent('subscribed', (frame) => {
    if (frame.tournament_id === tournamentId) onSubscribed?.();
  });

  useEffect(() => {
    if (!tournamentId) return undefined;
    return socketClient.subscribeToTournament(tournamentId);
  }, [tournamentId]);
}
