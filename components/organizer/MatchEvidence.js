import { formatTimeAgo } from '../../utils/dates';
import { describeScore, getGamerTag } from '../../utils/matches';
import { Notice } from '../ui';

const REPORT_NOTICES = {
  partial: { tone: 'neutral', title: 'One player has reported' },
  conflicting: { tone: 'danger', title: 'The players disagree' },
};

/** "voltage says they won 2–1" */
function describeReport(match, { player_id, score_a, score_b }) {
  const [ownScore, otherScore] =
    player_id === match.player_a ? [score_a, score_b] : [score_b, score_a];
  const verb = ownScore > otherScore ? 'won' : 'lost';
  return `${getGamerTag(match, player_id)} says they ${verb} ${ownScore}–${otherScore}`;
}

export function ScoreReports({ match }) {
  const reports = match.score_reports;
  if (reports.length === 0) return null;
  if (match.report_status === 'agreed') {
    return (
      <Notice
        tone="success"
        title={describeScore(match, reports[0])}
        message="Both players report this score."
      />
    );
  }
  const message = reports.map((report) => describeReport(match, report)).join('\n');
  return <Notice {...REPORT_NOTICES[match.report_status]} message={message} />;
}

export function OpenDispute({ match }) {
  const dispute = match.disputes.find(({ status }) => status === 'open');
  if (!dispute) return null;

  return (
    <Notice
      tone="warning"
      title={`${getGamerTag(match, dispute.player_id)} disputed ${formatTimeAgo(dispute.created_at)}`}
      message={dispute.reason}
    />
  );
}
