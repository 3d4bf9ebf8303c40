import { Badge, Row } from '../ui';

/** For a resolved report. */
export function ReportOutcomeBadges({ report }) {
  const isDismissed = !report.is_content_removed && !report.is_user_suspended;

  return (
    <Row wrap gap="xs">
      {isDismissed && <Badge label="Dismissed" />}
      {report.is_content_removed && <Badge label="Content removed" tone="danger" />}
      {report.is_user_suspended && <Badge label="User suspended" tone="danger" />}
    </Row>
  );
}
