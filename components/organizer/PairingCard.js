import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { formatNumber } from '../../utils/numbers';
import { AppText, Badge, Card, Icon } from '../ui';
import { SeededPlayerRow } from './MatchupRows';

function EntrantLine({ entrant, hasBye = false }) {
  return (
    <SeededPlayerRow seed={entrant.seed} gamerTag={entrant.gamer_tag}>
      {hasBye && <Badge label="Bye" tone="accent" />}
      {entrant.status === 'checked_in' && (
        <Icon name="check-circle" size={16} color="success" label="Checked in" />
      )}
      <AppText variant="label" color="gold">
        {formatNumber(entrant.varsity_score)}
      </AppText>
    </SeededPlayerRow>
  );
}

/** One first-round match of the seeding preview. */
export function PairingCard({ pairing }) {
  return (
    <Card style={styles.card}>
      <EntrantLine entrant={pairing.entrant_a} hasBye={!pairing.entrant_b} />
      {pairing.entrant_b && <EntrantLine entrant={pairing.entrant_b} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
