import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { AppText, Icon, Row, RowGroup, Section } from '../ui';

function Cell({ cell, description }) {
  const { text, detail, isBest } = cell;
  const label = [`${description}: ${text}`, detail, isBest && 'best'].filter(Boolean).join(', ');
  return (
    <View accessible role="group" aria-label={label} style={styles.cell}>
      <Row gap="xxs">
        {isBest && <Icon name="crown" size={14} color="gold" />}
        <AppText
          variant="bodyStrong"
          color={isBest ? 'gold' : 'text'}
          align="center"
          style={styles.value}
        >
          {text}
        </AppText>
      </Row>
      {Boolean(detail) && (
        <AppText variant="small" color="dim" align="center">
          {detail}
        </AppText>
      )}
    </View>
  );
}

/** `rows` come from utils/comparison, with one cell for each of `playerNames`. */
export function ComparisonTable({ title, rows, playerNames }) {
  return (
    <Section title={title}>
      <RowGroup>
        {rows.map(({ label, cells }, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <AppText variant="small" color="muted" align="center">
              {label}
            </AppText>
            <Row gap="xs" style={styles.cells}>
              {cells.map((cell, index) => (
                <Cell key={index} cell={cell} description={`${playerNames[index]}, ${label}`} />
              ))}
            </Row>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingVertical: spacing.sm },
  cells: { alignItems: 'flex-start' },
  cell: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  value: { flexShrink: 1 },
});
