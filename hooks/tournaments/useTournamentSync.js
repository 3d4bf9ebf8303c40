import { isPast } from 'date-fns/isPast';

import { queryClient, restartQueries } from '../../services/queryClient';
import { refreshCurrentUser } from '../../services/session';
import { getPlayerSide } from '../../utils/matches';
import { useSocketEvent } from '../realtime/useSocketEvent';
import { useCurrentUser } from '../useCurrentUser';
import { matchKeys, tournamentKeys } from './queryKeys';

const TOURNAMENT_NOTIFICATION_KINDS = ['tournament', 'match'];
// Up to this count, a new entrant changes the players that the detail screen previews.
const MAX_PREVIEWED_ENTRANT_COUNT = 5;

function applyToBracket(tournamentId, match) {
  const queryKey = tournamentKeys.bracket(tournamentId);
  const matches = queryClient.getQueryData(queryKey);
  const cached = matches?.find(({ id }) => id === match.id);

  if (!cached) {
    restartQueries(queryKey);
  } else if (match.version > cached.version) {
    const { isInvalidated } = queryClient.getQueryState(queryKey);
    queryClient.setQueryData(
      queryKey,
      matches.map((candidate) => (candidate === cached ? match : candidate)),
    );
    // setQueryData marks the query fresh, but one event does not make up for missed ones.
    if (isInvalidated) queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}

/** The event lacks the private fields, and at an equal version it announces a score report. */
function refetchMatchDetail(match) {
  const queryKey = matchKeys.detail(match.id);
  const isOlder = match.version < queryClient.getQueryData(queryKey)?.version;
  if (!isOlder) restartQueries(queryKey);
}

function refetchTournament(tournamentId) {
  restartQueries(tournamentKeys.detail(tournamentId));
  restartQueries(matchKeys.details);
}

/** Applying an event restarts the poll's timer, so the poll may never notice that check-in opened. */
function isCheckInOutdated({ registration, can_check_in, check_in_opens }) {
  return registration?.status === 'registered' && !can_check_in && isPast(check_in_opens);
}

/** Each registration reaches every viewer, so most of them take its counts without a request. */
function applyEntrantCounts(frame, user) {
  const { tournament_id: tournamentId, state, registered_count, checked_in_count } = frame;
  const queryKey = tournamentKeys.detail(tournamentId);
  const cached = queryClient.getQueryData(queryKey);
  const isPreviewAffected = registered_count <= MAX_PREVIEWED_ENTRANT_COUNT;
  const isOutdated = cached?.state !== state || isCheckInOutdated(cached);

  if (user.role === 'organizer' || isOutdated || isPreviewAffected) {
    restartQueries(queryKey);
  } else {
    queryClient.setQueryData(queryKey, { ...cached, registered_count, checked_in_count });
    queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
  queryClient.invalidateQueries({ queryKey: tournamentKeys.lists, refetchType: 'none' });
}

/** Refetches what a result changes for its player: next match, history and Varsity Score. */
function refetchOwnProgress() {
  restartQueries(matchKeys.upcoming);
  restartQueries(tournamentKeys.histories);
  refreshCurrentUser();
}

/** Keeps cached tournaments current. A screen receives events with `useTournamentSubscription`. */
export function useTournamentSync() {
  const user = useCurrentUser();

  useSocketEvent('subscribed', (frame) => {
    refetchTournament(frame.tournament_id);
    restartQueries(matchKeys.upcoming);
  });

  useSocketEvent('match.updated', ({ tournament_id: tournamentId, match }) => {
    applyToBracket(tournamentId, match);
    refetchMatchDetail(match);
    if (getPlayerSide(match, user.id)) refetchOwnProgress();
  });

  useSocketEvent('entrants.changed', (frame) => applyEntrantCounts(frame, user));

  useSocketEvent('bracket.changed', (frame) => {
    refetchTournament(frame.tournament_id);
    restartQueries(tournamentKeys.lists);
    if (user.role === 'player') refetchOwnProgress();
  });

  useSocketEvent('notification.new', ({ notification }) => {
    if (user.role !== 'player' || !TOURNAMENT_NOTIFICATION_KINDS.includes(notification.kind))
      return;
    restartQueries(tournamentKeys.lists);
    refetchOwnProgress();
  });
}
