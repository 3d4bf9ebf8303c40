import { useEffect } from 'react';

import { socketClient } from '../../services/realtime/socketClient';

/** Receives the tournament's events while mounted. `useTournamentSync` applies them. */
export function useTournamentSubscription(tournamentId) {
  useEffect(() => socketClient.subscribeToTournament(tournamentId), [tournamentId]);
}
