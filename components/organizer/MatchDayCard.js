import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useQueueCountsQuery } from '../../hooks/organizer/useMatchQueue';
import { colors, spacing, tones } from '../../styles';
import { formatNumber } from '../../utils/numbers';
import { MATCH_QUEUES } from '../../utils/organizerLabels';
import { AppText, HeroCard, Icon, QueryView, Row, SkeletonCards, Touchable } from '../ui';
import { CountTiles } from './CountTiles';

// No match is in two of these, so their counts add up.
const DECISION_QUEUES = ['disputed', 'conflicting', 'agreed'];
const STATE_QUEUES = ['ready', 'live', 'done'];
const CARD_HEIGHT = 250;

function Headline({ decisionCount }) {
  if (decisionCount === 0) return <AppText variant="heading">Nothing to decide</AppText>;

  return (
    <Row wrap accessible style={styles.headline}>
      <AppText variant="hero">{formatNumber(decisionCount)}</AppText>
      <AppText color="muted">
        {decisionCount === 1 ? 'match needs you' : 'matches need you'}
      </AppText>
    </Row>
  );
}

function StateCount({ label, count, icon, tone, onPress }) {
  return (
    <Touchable aria-label={`${label}: ${count}`} onPress={onPress} style={styles.state}>
      <AppText variant="subheading">{formatNumber(count)}</AppText>
      <Row gap="xs">
        <Icon name={icon} size={14} color={tones[tone].color} />
        <AppText variant="small" color="muted">
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** The length of each match queue, for one tournament or without `tournamentId` for all. */
export function MatchDayCard({ tournamentId }) {
  const navigation = useNavigation();
  const query = useQueueCountsQuery(tournamentId);

  function buildTile(queue) {
    const { label, icon, tone } = MATCH_QUEUES[queue];
    const params = { queue, ...(tournamentId && { tournamentId }) };
    const onPress = () => navigation.navigate('MatchQueue', params);
    return { label, icon, tone, count: query.data[queue], onPress };
  }

  return (
    <QueryView compact query={query} skeleton={<SkeletonCards count={1} height={CARD_HEIGHT} />}>
      {(counts) => (
        <HeroCard style={styles.card}>
          <View>
            <AppText role="heading" variant="overline" color="muted">
              Match day
            </AppText>
            <Headline
              decisionCount={DECISION_QUEUES.reduce((sum, queue) => sum + counts[queue], 0)}
            />
          </View>
          <CountTiles tiles={DECISION_QUEUES.map(buildTile)} tileStyle={styles.tile} />
          <Row wrap>
            {STATE_QUEUES.map((queue) => (
              <StateCount key={queue} {...buildTile(queue)} />
            ))}
          </Row>
        </HeroCard>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  headline: { alignItems: 'baseline', rowGap: 0 },
  tile: { backgroundColor: colors.page },
  state: { flexBasis: '28%', flexGrow: 1, alignItems: 'center', paddingVertical: spacing.xxs },
});
