import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { spacing } from '../../styles';
import { describeResult, getContestant, getMatchStatus } from '../../utils/matches';
import { AppText, Badge, Divider, HeroCard, Row, Touchable } from '../ui';
import { ContestantAvatar } from './ContestantAvatar';

const AVATAR_SIZE = 64;

function ContestantColumn({ contestant }) {
  const navigation = useNavigation();
  const { id, name, seed, isEliminated } = contestant;
  const isViewer = useCurrentUser().id === id;
  const Container = id ? Touchable : View;
  const pressableProps = id && {
    'aria-label': `${name}, seed ${seed}. Open profile`,
    onPress: () => navigation.navigate('PlayerProfile', { playerId: id }),
  };

  return (
    <Container style={styles.contestant} {...pressableProps}>
      <ContestantAvatar contestant={contestant} size={AVATAR_SIZE} />
      <AppText
        variant="bodyStrong"
        color={id && !isEliminated ? 'text' : 'muted'}
        align="center"
        style={styles.name}
      >
        {name}
      </AppText>
      {id !== null && (
        <AppText variant="caption" color={isViewer ? 'accent' : 'muted'} align="center">
          {isViewer ? `You · Seed ${seed}` : `Seed ${seed}`}
        </AppText>
      )}
    </Container>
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

export function Scoreboard({ match }) {
  const first = getContestant(match, 'a');
  const second = getContestant(match, 'b');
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
      <Row style={styles.matchup}>
        <ContestantColumn contestant={first} />
        <View style={styles.score}>
          <Score first={first} second={second} />
        </View>
        <ContestantColumn contestant={second} />
      </Row>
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
  contestant: { flex: 1, alignItems: 'center', gap: spacing.xs },
  name: { alignSelf: 'stretch' },
  score: { minHeight: AVATAR_SIZE, justifyContent: 'center' },
});
