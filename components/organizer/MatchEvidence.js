import { formatTimeAgo } from '../../utils/dates';
import { describeScore, getGamerTag } from '../../utils/organizerLabels';
import { Notice } from '../ui';

const REPORT_NOTICES = {
  partial: { tone: 'neutral', title: 'One player has reported' },
  agreed: { tone: 'success', title: 'Both players report the same score' },
  conflicting: { tone: 'danger', title: 'The players report different scores' },
};

/** What each player says the score was, one line each. */
function describeReports(match) {
  const reports = match.score_reports;
  if (match.report_status === 'agreed') return describeScore(match, reports[0]);
  return reports
    .map((report) => `${getGamerTag(match, report.player_id)} says ${describeScore(match, report)}`)
    .join('\n');
}

export function ScoreReports({ match }) {
  if (match.score_reports.length === 0) return null;
  return <Notice {...REPORT_NOTICES[match.report_status]} message={describeReports(match)} />;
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
