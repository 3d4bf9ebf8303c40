import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../styles';
import { formatTimeUntil, getCountdown } from '../../utils/dates';
import { AppText, HeroCard, StatColumns } from '../ui';

const UNIT_LABELS = { days: 'Days', hours: 'Hours', minutes: 'Min', seconds: 'Sec' };

export function StartCountdown({ startsAt }) {
  const now = useNow();
  const isLargeText = useIsLargeText();
  const countdown = getCountdown(startsAt, now);

  if (!countdown) {
    return (
      <HeroCard style={styles.card}>
        <AppText variant="overline" color="teal" align="center">
          Starting soon
        </AppText>
        <AppText color="muted" align="center">
          The bracket appears here once the organizer seeds it.
        </AppText>
      </HeroCard>
    );
  }

  return (
    <HeroCard
      accessible
      role="timer"
      aria-label={`Starts in ${formatTimeUntil(startsAt, now)}`}
      style={styles.card}
    >
      <AppText variant="overline" color="teal" align="center">
        Starts in
      </AppText>
      {isLargeText ? (
        <AppText variant="title" align="center">
          {formatTimeUntil(startsAt, now)}
        </AppText>
      ) : (
        <StatColumns
          stats={Object.entries(UNIT_LABELS).map(([unit, label]) => ({
            label,
            value: String(countdown[unit]).padStart(2, '0'),
          }))}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 14 },
});
