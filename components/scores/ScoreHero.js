import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, radii, spacing } from '../../styles';
import { formatDay } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { formatNationalRank, formatRankChange } from '../../utils/players';
import { sampleDailyScores } from '../../utils/scores';
import { AppText, Badge, Column, HeroCard, Row, Skeleton, SkeletonGroup, TextLink } from '../ui';
import { ScoreChart } from './ScoreChart';

// Five digits at the hero size leave no room for the rank on a narrow phone.
const MIN_LONG_SCORE = 10_000;

function RankChangeBadge({ rankChange }) {
  if (rankChange === 0) return <Badge label={formatRankChange(0)} />;
  const isImprovement = rankChange > 0;

  return (
    <Badge
      role="img"
      aria-label={formatRankChange(rankChange)}
      label={`${formatNumber(Math.abs(rankChange))} in 30 days`}
      icon={isImprovement ? 'arrow-up' : 'arrow-down'}
      tone={isImprovement ? 'success' : 'danger'}
    />
  );
}

/** The score, the rank and the chart. While the chart is scrubbed, the score is that day's. */
export function ScoreHero({ summary }) {
  const navigation = useNavigation();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const points = sampleDailyScores(summary.history);
  const selectedPoint = points[selectedIndex];
  const { ranking } = summary;
  const isLargeText = useIsLargeText();
  const historyLink = (
    <TextLink label="How you earned it" onPress={() => navigation.navigate('ScoreHistory')} />
  );

  return (
    <HeroCard style={styles.card}>
      <View style={[styles.numbers, !isLargeText && styles.inline]}>
        <View>
          <AppText variant="overline" color="muted">
            {selectedPoint ? formatDay(selectedPoint.date) : 'Varsity Score'}
          </AppText>
          <AppText variant={summary.varsity_score < MIN_LONG_SCORE ? 'hero' : 'display'}>
            {formatNumber(selectedPoint?.score ?? summary.varsity_score)}
          </AppText>
        </View>
        <Column gap="xxs" style={isLargeText ? styles.stackedRank : styles.inlineRank}>
          <AppText variant="overline" color="muted" align="right">
            National rank
          </AppText>
          <AppText variant={ranking ? 'title' : 'heading'} color={ranking ? 'gold' : 'muted'}>
            {formatNationalRank(ranking?.national_rank)}
          </AppText>
          {ranking && <RankChangeBadge rankChange={ranking.rank_change} />}
        </Column>
      </View>
      <ScoreChart
        points={points}
        selectedIndex={selectedPoint ? selectedIndex : null}
        onSelect={setSelectedIndex}
      />
      <Row spread wrap>
        <AppText variant="caption" color="dim">
          {format(points[0].date, 'MMM d')}
        </AppText>
        {!isLargeText && historyLink}
        <AppText variant="caption" color="dim">
          Today
        </AppText>
      </Row>
      {isLargeText && historyLink}
    </HeroCard>
  );
}

export function ScoreHeroSkeleton() {
  return (
    <SkeletonGroup>
      <HeroCard>
        <Row spread>
          <Skeleton width="38%" height={12} style={styles.skeleton} />
          <Skeleton width="38%" height={12} style={styles.skeleton} />
        </Row>
        <Row spread>
          <Skeleton width="46%" height={48} style={styles.skeleton} />
          <Skeleton width="24%" height={28} style={styles.skeleton} />
        </Row>
        <Skeleton height={114} radius={radii.row} style={styles.skeleton} />
      </HeroCard>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: 14 },
  numbers: { gap: spacing.xs },
  inline: { flexDirection: 'row' },
  inlineRank: { flex: 1, alignItems: 'flex-end' },
  skeleton: { backgroundColor: colors.track },
  stackedRank: { alignItems: 'flex-start' },
});
