import { StyleSheet, View } from 'react-native';

import { STAGES } from '../../constants/stages';
import { openPlayerSearch } from '../../hooks/recruiting/openPlayerSearch';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { openScreen } from '../../navigation/navigationRef';
import { colors, radii, spacing, tones } from '../../styles';
import { formatNumber } from '../../utils/numbers';
import { AppText, Button, HeroCard, Row, Touchable } from '../ui';

function StageBar({ stageCounts }) {
  return (
    <View style={styles.bar}>
      {STAGES.filter(({ value }) => stageCounts[value] > 0).map(({ value, tone }) => (
        <View
          key={value}
          style={{ flex: stageCounts[value], backgroundColor: tones[tone].color }}
        />
      ))}
    </View>
  );
}

function StageCount({ stage, count }) {
  const minWidth = useIsLargeText() ? '50%' : '33%';

  return (
    <Touchable
      aria-label={`${stage.label}: ${formatNumber(count)}`}
      onPress={() => openScreen('Saved', { view: 'players', stage: stage.value })}
      style={[styles.stage, { minWidth }]}
    >
      <AppText variant="heading">{formatNumber(count)}</AppText>
      <Row gap="xs">
        <View style={[styles.dot, { backgroundColor: tones[stage.tone].color }]} />
        <AppText variant="small" color="muted">
          {stage.label}
        </AppText>
      </Row>
    </Touchable>
  );
}

function EmptyPipeline({ schoolName }) {
  return (
    <HeroCard>
      <View>
        <AppText role="heading" variant="overline" color="muted">
          {schoolName}
        </AppText>
        <AppText variant="title">Build your pipeline</AppText>
      </View>
      <AppText color="muted">Bookmark players to track them from prospect to commitment.</AppText>
      <Button compact icon="magnify" label="Search players" onPress={() => openPlayerSearch()} />
    </HeroCard>
  );
}

/** The hero of Recruiter Home. Each count opens that stage. */
export function PipelineSummary({ schoolName, stageCounts }) {
  const playerCount = STAGES.reduce((sum, { value }) => sum + stageCounts[value], 0);
  if (playerCount === 0) return <EmptyPipeline schoolName={schoolName} />;

  return (
    <HeroCard style={styles.card}>
      <View>
        <AppText role="heading" variant="overline" color="muted">
          {schoolName}
        </AppText>
        <Row wrap style={styles.total}>
          <AppText variant="hero">{formatNumber(playerCount)}</AppText>
          <AppText color="muted">
            {playerCount === 1 ? 'player' : 'players'} in your pipeline
          </AppText>
        </Row>
      </View>
      <StageBar stageCounts={stageCounts} />
      <View style={styles.stages}>
        {STAGES.map((stage) => (
          <StageCount key={stage.value} stage={stage} count={stageCounts[stage.value]} />
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14 },
  total: { alignItems: 'baseline' },
  bar: {
    flexDirection: 'row',
    gap: spacing.xxs,
    height: spacing.sm,
    backgroundColor: colors.track,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  stages: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  stage: { paddingRight: spacing.xs, paddingVertical: spacing.xxs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
});
