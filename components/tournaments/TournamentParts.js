import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles';
import { formatDateTime, formatDay, formatTime } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import { countOpenSpots, FORMAT_LABELS, getTournamentBadge } from '../../utils/tournaments';
import { AppText, Badge, Column, GameBanner, ProgressBar, Row, StatColumns } from '../ui';

const FEW_SPOTS_COUNT = 3;

/** The game's art with the tournament's state and name. `large` is for the detail screen. */
export function TournamentBanner({ tournament, large = false }) {
  return (
    <GameBanner gameName={tournament.game_name} style={large && styles.largeBanner}>
      <Badge onArt {...getTournamentBadge(tournament)} style={styles.badge} />
      <View>
        <AppText variant="overline">{tournament.game_name}</AppText>
        <AppText role={large ? 'heading' : undefined} variant={large ? 'title' : 'heading'}>
          {tournament.name}
        </AppText>
      </View>
    </GameBanner>
  );
}

export function TournamentFacts({ tournament }) {
  const isLargeText = useIsLargeText();
  const startsAt = tournament.starts_at;
  const startStat = isLargeText
    ? { label: 'Starts', value: formatDateTime(startsAt) }
    : { label: formatTime(startsAt), value: formatDay(startsAt) };

  return (
    <StatColumns
      compact
      style={!isLargeText && styles.facts}
      stats={[
        startStat,
        { label: 'Format', value: FORMAT_LABELS[tournament.format] },
        { label: 'Scouting', value: formatCount(tournament.scouting_count, 'school') },
      ]}
    />
  );
}

function describeSpots(tournament) {
  const spotCount = countOpenSpots(tournament);
  if (tournament.state === 'draft') return { text: 'Not open yet', color: 'dim' };
  if (tournament.state === 'closed') {
    return { text: spotCount === 0 ? 'No spots left' : 'Closed', color: 'dim' };
  }
  return {
    text: `${formatCount(spotCount, 'spot')} left`,
    color: spotCount <= FEW_SPOTS_COUNT ? 'gold' : 'success',
  };
}

/** For a tournament that has not started. */
export function CapacityBar({ tournament, style }) {
  const { registered_count: registeredCount, capacity, state } = tournament;
  const { text, color } = describeSpots(tournament);

  return (
    <Column gap="xs" style={style}>
      <ProgressBar
        progress={registeredCount / capacity}
        label={`${registeredCount} of ${capacity} spots filled`}
        color={state === 'open' ? 'register' : 'dim'}
      />
      <Row spread wrap gap="xs">
        <AppText variant="caption" color={color}>
          {text}
        </AppText>
        <AppText variant="caption" color="dim">
          {registeredCount}/{capacity}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  largeBanner: { minHeight: 132 },
  badge: { alignSelf: 'flex-start' },
  facts: { marginHorizontal: -spacing.sm },
});
