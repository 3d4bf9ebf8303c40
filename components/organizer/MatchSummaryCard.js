import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatDateTime } from '../../utils/dates';
import { describePosition } from '../../utils/matches';
import { getQueueBadge } from '../../utils/organizerLabels';
import { AppText, Badge, Card, Column, Row } from '../ui';
import { MatchupRows } from './MatchupRows';

/** The heading and the two players of a match. `trailing` follows the badge. */
export function MatchSummary({ match, showsTournament = true, trailing }) {
  const isLargeText = useIsLargeText();
  const badge = <Badge {...getQueueBadge(match)} />;

  return (
    <Column>
      <Row gap="xs">
        <Column gap="xxs" style={styles.title}>
          {showsTournament && (
            <AppText variant="overline" color="teal" numberOfLines={1}>
              {match.tournament_name}
            </AppText>
          )}
          <AppText variant="caption" color="muted">
            {describePosition(match)}
          </AppText>
          {match.state === 'ready' && (
            <AppText variant="caption" color="dim">
              {formatDateTime(match.scheduled_at)}
            </AppText>
          )}
          {isLargeText && <Row>{badge}</Row>}
        </Column>
        {!isLargeText && badge}
        {trailing}
      </Row>
      <MatchupRows match={match} />
    </Column>
  );
}

export function MatchSummaryCard({ match }) {
  return (
    <Card>
      <MatchSummary match={match} />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
