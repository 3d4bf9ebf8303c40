import { recordResult, startMatch } from '../../services/api/organizerMatches';
import { describeScore } from '../../utils/matches';
import { useOrganizerAction } from './useOrganizerMutation';

/** The changes to `match` that take no typing. Each is refused if the match has since changed. */
export function useMatchActions(match) {
  const sendStart = useOrganizerAction(startMatch);
  const sendResult = useOrganizerAction(recordResult);
  const target = { matchId: match.id, version: match.version };

  function confirmAgreedScore() {
    const [{ score_a, score_b }] = match.score_reports;
    return sendResult({ ...target, score_a, score_b }, describeScore(match, { score_a, score_b }));
  }

  return {
    startMatch: () => sendStart(target, `Match ${match.number} is live`),
    confirmAgreedScore,
  };
}
