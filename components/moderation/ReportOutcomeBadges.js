import { Badge, Row } from '../ui';

export function ReportOutcomeBadges({ report }) {
  if (report.status === 'open') return <Badge label="Open" tone="warning" icon="flag" />;
  const isDismissed = !report.is_content_removed && !report.is_user_suspended;

  return (
    <Row wrap gap="xs">
      {isDismissed && <Badge label="Dismissed" />}
      {report.is_content_removed && <Badge label="Content removed" tone="danger" />}
      {report.is_user_suspended && <Badge label="User suspended" tone="danger" />}
    </Row>
  );
}
