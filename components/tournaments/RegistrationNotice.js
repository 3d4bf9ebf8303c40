import { formatDateTime, formatTime } from '../../utils/dates';
import { formatOrdinal } from '../../utils/numbers';
import { Notice } from '../ui';

function describeEntry(tournament) {
  const { status, seed, final_place: finalPlace, is_disqualified } = tournament.registration;

  if (is_disqualified) {
    const message = 'An organizer disqualified you. Your earlier results stand.';
    return { tone: 'danger', title: "You're out of this tournament", message };
  }
  if (finalPlace) {
    const title = `You placed ${formatOrdinal(finalPlace)} of ${tournament.registered_count}`;
    return { tone: 'accent', icon: 'medal', title };
  }
  if (seed) {
    const message = 'Open the bracket to follow your matches.';
    return { tone: 'accent', icon: 'tournament', title: `You're seed ${seed}`, message };
  }
  if (status === 'checked_in') {
    const message = "We'll tell you when your first match is ready.";
    return { tone: 'success', title: "You're checked in", message };
  }
  if (tournament.can_check_in) {
    const message = `Check in by ${formatTime(tournament.starts_at)}, or you may be left out of the bracket.`;
    return { tone: 'warning', icon: 'clock-alert', title: 'Check-in is open', message };
  }
  const message = `Check-in opens: ${formatDateTime(tournament.check_in_opens)}`;
  return { tone: 'success', title: "You're registered", message };
}

/** Where the viewer stands in `tournament`, or why it was cancelled. */
export function RegistrationNotice({ tournament }) {
  if (tournament.state === 'cancelled') {
    return (
      <Notice
        tone="danger"
        title="This tournament was cancelled"
        message={tournament.cancellation_reason}
      />
    );
  }
  return tournament.registration && <Notice {...describeEntry(tournament)} />;
}
