import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles';
import { AppText, Column, Icon, Row, RowGroup, Section } from '../ui';

function Cell({ cell, playerName, rowLabel }) {
  const isLargeText = useIsLargeText();
  const { text, detail, isBest } = cell;
  const label = [`${playerName}, ${rowLabel}: ${text}`, detail, isBest && 'best']
    .filter(Boolean)
    .join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.cell, !isLargeText && styles.column]}
    >
      {isLargeText && (
        <AppText variant="small" color="accent" numberOfLines={1}>
          {playerName}
        </AppText>
      )}
      <Row gap="xxs" style={styles.fitted}>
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

/**
 * `rows` come from utils/comparison, with one cell for each of `playerNames`. With large text the
 * cells of a row stack, each under its player's name.
 */
export function ComparisonTable({ title, rows, playerNames }) {
  const Cells = useIsLargeText() ? Column : Row;
  return (
    <Section title={title}>
      <RowGroup>
        {rows.map(({ label, cells }, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <AppText variant="small" color="muted" align="center">
              {label}
            </AppText>
            <Cells gap="xs" style={styles.cells}>
              {cells.map((cell, index) => (
                <Cell key={index} cell={cell} playerName={playerNames[index]} rowLabel={label} />
              ))}
            </Cells>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingVertical: spacing.sm },
  cells: { alignItems: 'stretch' },
  column: { flex: 1 },
  cell: { alignItems: 'center', paddingHorizontal: spacing.xs },
  fitted: { maxWidth: '100%' },
  value: { flexShrink: 1, minWidth: 0 },
});
