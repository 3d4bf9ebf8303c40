import { useMatchMutation } from '../../hooks/tournaments/useMatchMutation';
import { useNow } from '../../hooks/useNow';
import { disputeMatch } from '../../services/api/matches';
import { showToast } from '../../stores/toast';
import { getCountdown } from '../../utils/dates';
import { ReasonDialog } from '../forms';
import { AppText, Button } from '../ui';

const REASON_PRESETS = [
  { label: 'Wrong score', reason: 'The score that was entered is wrong.' },
  { label: 'I was there', reason: 'I was in the lobby and ready to play.' },
  { label: 'Rule broken', reason: 'My opponent broke a tournament rule.' },
];

export function DisputeButton({ deadline, onPress }) {
  const countdown = getCountdown(deadline, useNow());

  return (
    <>
      <AppText variant="caption" color="muted" align="center">
        {countdown
          ? `${countdown.minutes}:${String(countdown.seconds).padStart(2, '0')} left to dispute`
          : 'The time to dispute has ended'}
      </AppText>
      <Button
        variant="danger"
        icon="alert-outline"
        label="Dispute result"
        disabled={!countdown}
        onPress={onPress}
      />
    </>
  );
}

/** Mount it to show it. */
export function DisputeDialog({ matchId, onClose }) {
  const sendDispute = useMatchMutation(matchId, disputeMatch);

  async function submit(reason) {
    await sendDispute(reason);
    onClose();
    showToast('Dispute sent');
  }

  return (
    <ReasonDialog
      title="Dispute this result?"
      message="You can dispute a match once. Only organizers read your reason, and the next match waits for their decision."
      submitLabel="Send dispute"
      requiredMessage="Say what went wrong."
      presets={REASON_PRESETS}
      onSubmit={submit}
      onClose={onClose}
    />
  );
}
