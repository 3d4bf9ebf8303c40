import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { isOnPlayerPath } from '../../utils/bracket';
import { getGamerTag } from '../../utils/matches';
import { ChampionCard } from '../tournaments/ChampionCard';
import { Column } from '../ui';
import { BracketMatchCard, getCardHeight } from './BracketMatchCard';
import { Connector } from './Connector';

const CELL_PADDING = spacing.md;

export function getPairRowHeight(fontScale) {
  return 2 * (getCardHeight(fontScale) + 2 * CELL_PADDING);
}

/** Two matches, joined to the match of the next round that their winners meet in. */
export function PairRow({ row: { entries, nextEntry }, viewerId, cardWidth }) {
  const [upper, lower] = entries;

  return (
    <View style={styles.pair}>
      <View style={{ width: cardWidth }}>
        <View style={styles.cell}>
          <BracketMatchCard {...upper} viewerId={viewerId} />
        </View>
        <View style={styles.cell}>
          <BracketMatchCard {...lower} viewerId={viewerId} />
        </View>
      </View>
      <Connector
        isUpperHighlighted={isOnPlayerPath(upper.match, viewerId)}
        isLowerHighlighted={isOnPlayerPath(lower.match, viewerId)}
      />
      <View style={[styles.next, { width: cardWidth }]}>
        <BracketMatchCard {...nextEntry} viewerId={viewerId} />
      </View>
    </View>
  );
}

export function FinalRow({ row, viewerId }) {
  const [entry] = row.entries;
  const { state, winner } = entry.match;

  return (
    <Column gap="lg" style={[styles.cell, styles.final]}>
      <BracketMatchCard {...entry} viewerId={viewerId} />
      <ChampionCard
        gamerTag={state === 'done' && winner ? getGamerTag(entry.match, winner) : null}
        placeholder={state === 'done' ? 'No champion' : 'To be decided'}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  cell: { paddingVertical: CELL_PADDING },
  next: { justifyContent: 'center' },
  final: { paddingRight: spacing.gutter },
});
