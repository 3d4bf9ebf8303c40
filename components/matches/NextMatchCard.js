import { useNavigation } from '@react-navigation/native';
import { isAfter } from 'date-fns/isAfter';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useTournamentSubscription } from '../../hooks/realtime/useTournamentSubscription';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../styles';
import { formatTimeUntil } from '../../utils/dates';
import { getContestant, getMatchStatus, getPlayerSide } from '../../utils/matches';
import { AppText, Badge, Card, Row } from '../ui';
import { ContestantAvatar } from './ContestantAvatar';

const CLOCK_INTERVAL_MS = 20_000;
// Below this window width, in points at the default text size, a gamer tag goes under its avatar.
const MIN_INLINE_WIDTH = 360;

function getBadge(match, now) {
  if (match.state !== 'ready') return getMatchStatus(match);
  if (!match.scheduled_at || !isAfter(match.scheduled_at, now)) {
    return { label: 'Ready to play', tone: 'success' };
  }
  const label = `In ${formatTimeUntil(match.scheduled_at, now)}`;
  return { label, tone: 'warning', icon: 'clock-outline' };
}

function Contestant({ contestant, style }) {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;

  return (
    <Row style={[styles.contestant, style, isStacked && styles.stacked]}>
      <ContestantAvatar contestant={contestant} size={38} />
      <AppText
        variant={contestant.id ? 'bodyStrong' : 'caption'}
        color={contestant.id ? 'text' : 'dim'}
        numberOfLines={contestant.id ? 1 : 2}
        align={isStacked ? 'center' : undefined}
        style={styles.name}
      >
        {contestant.name}
      </AppText>
    </Row>
  );
}

/** One of the viewer's own matches, with the viewer on the left. */
export function NextMatchCard({ match }) {
  const navigation = useNavigation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const ownSide = getPlayerSide(match, useCurrentUser().id);
  const viewer = getContestant(match, ownSide);
  const opponent = getContestant(match, ownSide === 'a' ? 'b' : 'a');
  useTournamentSubscription(match.tournament_id);

  return (
    <Card onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}>
      <Row spread>
        <AppText variant="caption" color="dim" style={styles.shrink}>
          {match.tournament_name} · {match.round_name}
        </AppText>
        <Badge {...getBadge(match, now)} />
      </Row>
      <Row>
        <Contestant contestant={viewer} />
        {viewer.score === null ? (
          <AppText variant="overline" color="muted">
            vs
          </AppText>
        ) : (
          <AppText variant="subheading">
            {viewer.score}–{opponent.score}
          </AppText>
        )}
        <Contestant contestant={opponent} style={styles.reversed} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  contestant: { flex: 1 },
  reversed: { flexDirection: 'row-reverse' },
  stacked: { flexDirection: 'column', gap: spacing.xs },
  name: { flexShrink: 1, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
});
