import { recordForfeit, recordResult, startMatch } from '../../services/api/organizerMatches';
import { describeScore } from '../../utils/matches';
import { useConfirm } from '../useConfirm';
import { useOrganizerAction } from './useOrganizerMutation';

/** The changes to `match` that take no typing. Each is refused if the match has since changed. */
export function useMatchActions(match) {
  const confirm = useConfirm();
  const sendStart = useOrganizerAction(startMatch);
  const sendResult = useOrganizerAction(recordResult);
  const sendForfeit = useOrganizerAction(recordForfeit);
  const target = { matchId: match.id, version: match.version };

  function confirmAgreedScore() {
    const [{ score_a, score_b }] = match.score_reports;
    return sendResult({ ...target, score_a, score_b }, describeScore(match, { score_a, score_b }));
  }

  /** `option` is one of `getForfeitOptions`. */
  async function confirmForfeit(option) {
    const isConfirmed = await confirm({
      title: `${option.label}?`,
      message: `${option.effect} A forfeit has no score and pays no points.`,
      confirmLabel: 'Record forfeit',
      destructive: true,
    });
    if (isConfirmed) await sendForfeit({ ...target, forfeit: option.value }, 'Forfeit recorded');
  }

  return {
    startMatch: () => sendStart(target, `Match ${match.number} is live`),
    confirmAgreedScore,
    confirmForfeit,
  };
}
