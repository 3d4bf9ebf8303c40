import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, Column, Row } from '../ui';

const SEED_WIDTH = 26;

/** One line of a matchup. `children` follow the gamer tag. */
export function SeededPlayerRow({ seed, gamerTag, isDimmed = false, children }) {
  const { fontScale } = useWindowDimensions();

  return (
    <Row>
      <AppText variant="caption" color="dim" style={{ minWidth: SEED_WIDTH * fontScale }}>
        {seed}
      </AppText>
      <AppText
        variant={isDimmed ? 'body' : 'bodyStrong'}
        color={isDimmed ? 'dim' : 'text'}
        numberOfLines={1}
        style={styles.gamerTag}
      >
        {gamerTag}
      </AppText>
      {children}
    </Row>
  );
}

function SideRow({ match, side }) {
  const playerId = match[`player_${side}`];
  const isWinner = playerId !== null && playerId === match.winner;
  const isFinished = match.outcome !== null;
  const emptySlotLabel = isFinished ? 'No opponent' : 'To be decided';

  return (
    <SeededPlayerRow
      seed={match[`seed_${side}`]}
      gamerTag={match[`gamer_tag_${side}`] ?? emptySlotLabel}
      isDimmed={playerId === null || (isFinished && !isWinner)}
    >
      <AppText variant="bodyStrong" color={isWinner ? 'success' : 'muted'}>
        {match[`score_${side}`] ?? (isWinner ? 'Won' : '–')}
      </AppText>
    </SeededPlayerRow>
  );
}

export function MatchupRows({ match }) {
  return (
    <Column gap="sm">
      <SideRow match={match} side="a" />
      <SideRow match={match} side="b" />
    </Column>
  );
}

const styles = StyleSheet.create({
  gamerTag: { flex: 1 },
});
