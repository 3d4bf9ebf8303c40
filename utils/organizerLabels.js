import { OUTCOME_LABELS } from './matches';
import { LIVE_BADGE } from './tournaments';

/** Badge props for each tournament state, as Organizers see it. */
export const MANAGED_STATE_BADGES = {
  draft: { label: 'Draft', tone: 'neutral' },
  open: { label: 'Open', tone: 'success' },
  closed: { label: 'Not seeded', tone: 'warning' },
  live: LIVE_BADGE,
  complete: { label: 'Finished', tone: 'info' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

/** The lists of the match queue, most urgent first. */
export const MATCH_QUEUES = {
  disputed: { label: 'Disputes', icon: 'gavel', tone: 'warning', emptyTitle: 'No open disputes' },
  conflicting: {
    label: 'Conflicts',
    icon: 'compare-horizontal',
    tone: 'danger',
    emptyTitle: 'No conflicting scores',
  },
  agreed: {
    label: 'To confirm',
    icon: 'check-all',
    tone: 'success',
    emptyTitle: 'No scores to confirm',
  },
  ready: { label: 'Ready', icon: 'play', tone: 'accent', emptyTitle: 'No matches are ready' },
  live: { label: 'Live', icon: 'access-point', tone: 'danger', emptyTitle: 'No matches are live' },
  done: { label: 'Done', icon: 'flag-checkered', tone: 'neutral', emptyTitle: 'No results yet' },
};

/** Badge props for what the match needs from an Organizer, or else for its state. */
export function getQueueBadge(match) {
  if (match.state === 'disputed') return { label: 'Disputed', tone: 'warning', icon: 'alert' };
  if (match.state === 'done') return { label: OUTCOME_LABELS[match.outcome], tone: 'neutral' };
  if (match.is_on_hold) return { label: 'On hold', tone: 'warning', icon: 'pause' };
  if (match.state === 'pending') return { label: 'Waiting', tone: 'neutral' };
  if (match.report_status === 'conflicting') return { label: 'Conflict', tone: 'danger' };
  if (match.report_status === 'agreed') return { label: 'Both agree', tone: 'success' };
  const { label, tone, icon } = MATCH_QUEUES[match.state];
  return { label, tone, icon };
}

/** The choices of who forfeits, by the API's `forfeit` value. */
export function getForfeitOptions(match) {
  return [
    {
      value: 'a',
      label: `${match.gamer_tag_a} forfeits`,
      effect: `${match.gamer_tag_b} advances.`,
    },
    {
      value: 'b',
      label: `${match.gamer_tag_b} forfeits`,
      effect: `${match.gamer_tag_a} advances.`,
    },
    { value: 'both', label: 'Both forfeit', effect: 'Neither player advances.' },
  ];
}
