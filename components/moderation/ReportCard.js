import { StyleSheet, View } from 'react-native';

import { REPORT_TARGETS } from '../../constants/reports';
import { formatTimeAgo } from '../../utils/dates';
import { AppText, Card, Icon, IconTile, Row } from '../ui';
import { ReportOutcomeBadges } from './ReportOutcomeBadges';

/** With `onPress` it is a list row, and cuts a long reason short. */
export function ReportCard({ report, onPress }) {
  const target = REPORT_TARGETS[report.target_type];

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon={target.icon} tone={report.status === 'open' ? 'warning' : 'neutral'} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{report.title}</AppText>
          <AppText variant="caption" color="dim">
            {target.name} · reported {formatTimeAgo(report.created_at)}
          </AppText>
        </View>
        {onPress && <Icon name="chevron-right" size={22} color="dim" />}
      </Row>
      <AppText color="muted" numberOfLines={onPress ? 2 : undefined}>
        {report.reason}
      </AppText>
      {report.status === 'resolved' && <ReportOutcomeBadges report={report} />}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
