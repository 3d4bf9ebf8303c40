import { differenceInDays } from 'date-fns/differenceInDays';

import { formatDate, formatTimeUntil } from './dates';

export const FORMAT_LABELS = { single_elim: 'Single elim' };

export const LIVE_BADGE = { label: 'Live', tone: 'danger', icon: 'access-point' };

const CLOSING_SOON_DAYS = 3;
const MEDAL_COLORS = { 1: 'gold', 2: 'silver', 3: 'bronze' };

export function isUpcoming(tournament) {
  return ['draft', 'open', 'closed'].includes(tournament.state);
}

export function hasEnded(tournament) {
  return ['complete', 'cancelled'].includes(tournament.state);
}

export function hasBracket(tournament) {
  return tournament.round_count > 0;
}

export function countOpenSpots(tournament) {
  return tournament.capacity - tournament.registered_count;
}

/** The key of `colors` for a podium place, and undefined for any other. */
export function getMedalColor(finalPlace) {
  return MEDAL_COLORS[finalPlace];
}

/** Badge props for the tournament's state. */
export function getTournamentBadge(tournament) {
  switch (tournament.state) {
    case 'draft':
      return { label: `Draft · opens ${formatDate(tournament.reg_opens)}`, tone: 'neutral' };
    case 'open':
      return differenceInDays(tournament.reg_closes, Date.now()) < CLOSING_SOON_DAYS
        ? { label: `Closes in ${formatTimeUntil(tournament.reg_closes)}`, tone: 'warning' }
        : { label: 'Registration open', tone: 'success' };
    case 'closed':
      return { label: countOpenSpots(tournament) === 0 ? 'Full' : 'Registration closed' };
    case 'live':
      return LIVE_BADGE;
    case 'complete':
      return { label: 'Finished', tone: 'info' };
    default:
      return { label: 'Cancelled' };
  }
}
