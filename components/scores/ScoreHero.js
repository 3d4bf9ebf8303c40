import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { formatDay } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { formatNationalRank, formatRankChange } from '../../utils/players';
import { sampleDailyScores } from '../../utils/scores';
import { AppText, Badge, Column, HeroCard, Row, TextLink } from '../ui';
import { ScoreChart } from './ScoreChart';

// The hero numbers are already three times the body size.
const MAX_NUMBER_FONT_SCALE = 1.3;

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

  return (
    <HeroCard style={styles.card}>
      <Row spread wrap style={styles.numbers}>
        <View>
          <AppText variant="overline" color="muted">
            {selectedPoint ? formatDay(selectedPoint.date) : 'Varsity Score'}
          </AppText>
          <AppText variant="hero" maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}>
            {formatNumber(selectedPoint?.score ?? summary.varsity_score)}
          </AppText>
        </View>
        <Column gap="xxs" style={styles.rank}>
          <AppText variant="overline" color="muted">
            National rank
          </AppText>
          <AppText
            variant={ranking ? 'title' : 'heading'}
            color={ranking ? 'gold' : 'muted'}
            maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
          >
            {formatNationalRank(ranking?.national_rank)}
          </AppText>
          {ranking && <RankChangeBadge rankChange={ranking.rank_change} />}
        </Column>
      </Row>
      <ScoreChart
        points={points}
        selectedIndex={selectedPoint ? selectedIndex : null}
        onSelect={setSelectedIndex}
      />
      <Row spread wrap>
        <AppText variant="caption" color="dim">
          {format(points[0].date, 'MMM d')}
        </AppText>
        <TextLink label="How you earned it" onPress={() => navigation.navigate('ScoreHistory')} />
        <AppText variant="caption" color="dim">
          Today
        </AppText>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: 14 },
  numbers: { alignItems: 'flex-start' },
  rank: { flexGrow: 1, alignItems: 'flex-end' },
});
