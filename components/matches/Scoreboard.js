import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { sizes, spacing } from '../../styles';
import { describeResult, getContestant, getMatchStatus } from '../../utils/matches';
import { AppText, Badge, Divider, HeroCard, Row, Touchable } from '../ui';
import { ContestantAvatar } from './ContestantAvatar';

const AVATAR_SIZE = 64;
const LINE_AVATAR_SIZE = 40;
// The window width, in points, that each character of the longer name needs side by side.
const WIDTH_PER_CHARACTER = 27;

/** Opens the contestant's profile. An empty side is not pressable. */
function ProfileLink({ contestant: { id, name, seed, score }, ...props }) {
  const navigation = useNavigation();
  if (id === null) return <View {...props} />;

  const details = [name, `seed ${seed}`, score !== null && `score ${score}`];
  return (
    <Touchable
      aria-label={`${details.filter(Boolean).join(', ')}. Open profile`}
      onPress={() => navigation.navigate('PlayerProfile', { playerId: id })}
      {...props}
    />
  );
}

function NameAndSeed({ contestant: { id, name, seed, isEliminated }, align, style }) {
  const isViewer = useCurrentUser().id === id;

  return (
    <View style={style}>
      <AppText variant="bodyStrong" color={id && !isEliminated ? 'text' : 'muted'} align={align}>
        {name}
      </AppText>
      {id !== null && (
        <AppText variant="caption" color={isViewer ? 'accent' : 'muted'} align={align}>
          {isViewer ? `You · Seed ${seed}` : `Seed ${seed}`}
        </AppText>
      )}
    </View>
  );
}

function ContestantColumn({ contestant }) {
  return (
    <ProfileLink contestant={contestant} style={styles.column}>
      <ContestantAvatar contestant={contestant} size={AVATAR_SIZE} />
      <NameAndSeed contestant={contestant} align="center" style={styles.columnName} />
    </ProfileLink>
  );
}

function ContestantLine({ contestant }) {
  return (
    <ProfileLink contestant={contestant} style={styles.line}>
      <ContestantAvatar contestant={contestant} size={LINE_AVATAR_SIZE} />
      <NameAndSeed contestant={contestant} style={styles.lineName} />
      {contestant.score !== null && (
        <AppText variant="title" color={contestant.isWinner ? 'success' : 'text'}>
          {contestant.score}
        </AppText>
      )}
    </ProfileLink>
  );
}

function Score({ first, second }) {
  if (first.score === null) {
    return (
      <AppText variant="heading" color="muted">
        VS
      </AppText>
    );
  }
  return (
    <AppText variant="display" maxFontSizeMultiplier={1.3}>
      {first.score}–{second.score}
    </AppText>
  );
}

/** The players face each other, or take a line each when a name would break. */
function Matchup({ match }) {
  const { width, fontScale } = useWindowDimensions();
  const first = getContestant(match, 'a');
  const second = getContestant(match, 'b');
  const nameLength = Math.max(first.name.length, second.name.length);

  if (nameLength * WIDTH_PER_CHARACTER * fontScale > width) {
    return (
      <>
        <ContestantLine contestant={first} />
        <ContestantLine contestant={second} />
      </>
    );
  }
  return (
    <Row style={styles.matchup}>
      <ContestantColumn contestant={first} />
      <View style={styles.score}>
        <Score first={first} second={second} />
      </View>
      <ContestantColumn contestant={second} />
    </Row>
  );
}

export function Scoreboard({ match }) {
  const status =
    match.state === 'ready' ? { label: 'Ready', tone: 'success' } : getMatchStatus(match);

  return (
    <HeroCard style={styles.card}>
      <Row spread>
        <AppText variant="overline" color="muted" style={styles.round}>
          {match.round_name}
        </AppText>
        <Badge {...status} />
      </Row>
      <Matchup match={match} />
      {match.state === 'done' && match.winner !== null && (
        <>
          <Divider />
          <AppText variant="bodyStrong" color="success" align="center">
            {describeResult(match)}
          </AppText>
        </>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  round: { flexShrink: 1 },
  matchup: { alignItems: 'flex-start' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  columnName: { alignSelf: 'stretch' },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  lineName: { flex: 1 },
  score: { minHeight: AVATAR_SIZE, justifyContent: 'center' },
});
