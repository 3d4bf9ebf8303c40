import { describeScore } from '../../utils/matches';
import { Notice } from '../ui';

function describeDispute(match, viewerId) {
  const ownDispute = match.disputes.find(
    (dispute) => dispute.player_id === viewerId && dispute.status === 'open',
  );
  const effect = 'An organizer is reviewing the result. The next match waits for their decision.';
  if (!ownDispute) return { title: 'This result is disputed', message: effect };
  return {
    title: 'You disputed this result',
    message: `${effect}\nYour reason: ${ownDispute.reason}`,
  };
}

/** Why the match is not going ahead, and the Organizer's ruling. */
export function MatchNotices({ match, viewerId, isOrganizer }) {
  if (match.tournament_state === 'cancelled') {
    return <Notice tone="danger" title="This tournament was cancelled" />;
  }

  return (
    <>
      {match.state === 'disputed' && !isOrganizer && (
        <Notice tone="warning" {...describeDispute(match, viewerId)} />
      )}
      {match.is_on_hold && (
        <Notice
          tone="neutral"
          icon="pause-circle"
          title="Waiting for a ruling"
          message="An earlier match is disputed. This one goes ahead once an organizer decides it."
        />
      )}
      {Boolean(match.ruling_note) && (
        <Notice tone="accent" icon="gavel" title="Organizer's ruling" message={match.ruling_note} />
      )}
    </>
  );
}

/** How the viewer's score report compares with the opponent's. For the match's two players. */
export function ScoreReportNotice({ match, viewerId }) {
  const ownReport = match.score_reports.find((report) => report.player_id === viewerId);
  const opponentReport = match.score_reports.find((report) => report.player_id !== viewerId);
  if (!ownReport && !opponentReport) return null;

  const ownScore = ownReport && describeScore(match, ownReport);
  const opponentScore = opponentReport && describeScore(match, opponentReport);

  if (!ownReport) {
    const message = `They say ${opponentScore}. Report your score to speed up the result.`;
    return <Notice title="Your opponent has reported" message={message} />;
  }
  if (!opponentReport) {
    const message = `You said ${ownScore}. Your opponent hasn't reported yet.`;
    return <Notice title="Your score is in" message={message} />;
  }
  if (match.report_status === 'agreed') {
    const message = `You both said ${ownScore}. An organizer confirms it next.`;
    return <Notice tone="success" title="Your scores match" message={message} />;
  }
  const message = `You said ${ownScore}. Your opponent said ${opponentScore}. Fix a typo, or an organizer will decide.`;
  return <Notice tone="warning" title="Your scores differ" message={message} />;
}
