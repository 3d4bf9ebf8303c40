import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, spacing } from '../../styles';
import { describeBracketMatch } from '../../utils/bracket';
import { AppText, Badge, Card, Icon, Row } from '../ui';

const HEADER_HEIGHT = 34;
const CONTESTANT_HEIGHT = 33;
const SEED_WIDTH = 26;
const BORDER_WIDTH = 1;

export function getCardHeight(fontScale) {
  return Math.ceil((HEADER_HEIGHT + 2 * CONTESTANT_HEIGHT) * fontScale) + 2 * BORDER_WIDTH;
}

function ContestantScore({ contestant: { id, score, isWinner, isEliminated } }) {
  if (id === null) return null;
  if (score === null && isWinner) return <Icon name="check-bold" size={16} color="success" />;
  const idleColor = isEliminated ? 'dim' : 'text';

  return (
    <AppText variant="bodyStrong" color={isWinner ? 'success' : idleColor}>
      {score ?? '–'}
    </AppText>
  );
}

function ContestantRow({ contestant, fontScale }) {
  const { id, name, seed, isViewer, isEliminated } = contestant;
  const isDimmed = id === null || isEliminated;

  return (
    <Row
      gap="xs"
      style={[styles.row, { height: CONTESTANT_HEIGHT * fontScale }, isViewer && styles.viewerRow]}
    >
      <AppText variant="small" color="dim" style={{ minWidth: SEED_WIDTH * fontScale }}>
        {seed}
      </AppText>
      <Row gap="xs" style={styles.nameCell}>
        <AppText
          variant={isDimmed ? 'body' : 'bodyStrong'}
          color={isDimmed ? 'dim' : 'text'}
          numberOfLines={1}
          style={styles.shrink}
        >
          {name}
        </AppText>
        {isViewer && (
          <AppText variant="label" color="accent">
            (you)
          </AppText>
        )}
      </Row>
      <ContestantScore contestant={contestant} />
    </Row>
  );
}

/** Every card has the same height, so that the connectors meet their centres. */
export const BracketMatchCard = memo(function BracketMatchCard({
  match,
  firstFeederNumber,
  viewerId,
}) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { status, contestants, label } = describeBracketMatch(match, {
    viewerId,
    firstFeederNumber,
  });
  const hasViewer = contestants.some(({ isViewer }) => isViewer);

  return (
    <Card
      aria-label={label}
      padded={false}
      tone={status.tone}
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      style={[
        { height: getCardHeight(fontScale) },
        hasViewer && styles.viewerCard,
        match.state === 'disputed' && styles.disputedCard,
      ]}
    >
      <Row spread style={[styles.row, { height: HEADER_HEIGHT * fontScale }]}>
        <AppText variant="caption" color="dim" numberOfLines={1} style={styles.shrink}>
          Match {match.number}
        </AppText>
        {status.tone ? (
          <Badge {...status} />
        ) : (
          <AppText variant="caption" color="dim" numberOfLines={1} style={styles.shrink}>
            {status.label}
          </AppText>
        )}
      </Row>
      <ContestantRow contestant={contestants[0]} fontScale={fontScale} />
      <ContestantRow contestant={contestants[1]} fontScale={fontScale} />
    </Card>
  );
});

const styles = StyleSheet.create({
  viewerCard: { borderColor: colors.focus },
  disputedCard: { borderColor: colors.gold },
  row: { paddingHorizontal: spacing.md },
  viewerRow: { backgroundColor: colors.highlight },
  nameCell: { flex: 1 },
  shrink: { flexShrink: 1 },
});
