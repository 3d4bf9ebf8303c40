import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { formatNumber } from '../../utils/numbers';
import { AppText, Card, Icon } from '../ui';
import { SeededPlayerRow } from './MatchupRows';

function EntrantLine({ entrant }) {
  return (
    <SeededPlayerRow seed={entrant.seed} gamerTag={entrant.gamer_tag}>
      {entrant.status === 'checked_in' && (
        <Icon name="check-circle" size={16} color="success" label="Checked in" />
      )}
      <AppText variant="label" color="gold" align="right" style={styles.score}>
        {formatNumber(entrant.varsity_score)}
      </AppText>
    </SeededPlayerRow>
  );
}

/** One first-round match of the seeding preview. */
export function PairingCard({ pairing }) {
  return (
    <Card style={styles.card}>
      <EntrantLine entrant={pairing.entrant_a} />
      {pairing.entrant_b ? (
        <EntrantLine entrant={pairing.entrant_b} />
      ) : (
        <SeededPlayerRow gamerTag="Bye" isDimmed />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  score: { minWidth: 38 },
});
