import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useQueueCountsQuery } from '../../hooks/organizer/useMatchQueue';
import { spacing, tones } from '../../styles';
import { formatNumber } from '../../utils/numbers';
import { MATCH_QUEUES } from '../../utils/organizerLabels';
import { AppText, Card, Icon, QueryView, Row, SkeletonCards } from '../ui';

const URGENT_QUEUES = ['disputed', 'conflicting', 'agreed'];
const GRID_HEIGHT = 164;

function QueueTile({ queue, count, onPress }) {
  const { label, icon, tone } = MATCH_QUEUES[queue];
  const color = count > 0 ? tones[tone].color : 'dim';
  const needsAttention = count > 0 && URGENT_QUEUES.includes(queue);

  return (
    <Card
      aria-label={`${label}: ${count}`}
      tone={needsAttention ? tone : undefined}
      onPress={onPress}
      style={styles.tile}
    >
      <Row spread gap="xs">
        <AppText variant="title" color={needsAttention || count === 0 ? color : 'text'}>
          {formatNumber(count)}
        </AppText>
        <Icon name={icon} size={18} color={color} />
      </Row>
      <AppText variant="small" color="muted">
        {label}
      </AppText>
    </Card>
  );
}

/** The length of each match queue, for one tournament or without `tournamentId` for all. */
export function QueueTiles({ tournamentId }) {
  const navigation = useNavigation();
  const query = useQueueCountsQuery(tournamentId);

  return (
    <QueryView compact query={query} skeleton={<SkeletonCards count={1} height={GRID_HEIGHT} />}>
      {(counts) => (
        <Row wrap style={styles.grid}>
          {Object.keys(MATCH_QUEUES).map((queue) => (
            <QueueTile
              key={queue}
              queue={queue}
              count={counts[queue]}
              onPress={() =>
                navigation.navigate('MatchQueue', { queue, ...(tournamentId && { tournamentId }) })
              }
            />
          ))}
        </Row>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '30%', gap: spacing.xxs, padding: spacing.md },
});
