import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, spacing, typography } from '../../styles';
import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';

// A longer value, such as "Unranked" or "#120,450", needs smaller type to fit a narrow phone.
const MAX_SHORT_VALUE_LENGTH = 6;

function getValueVariant(value) {
  return String(value).length > MAX_SHORT_VALUE_LENGTH ? 'subheading' : 'heading';
}

function StatLines({ stats, compact, style }) {
  return (
    <Column gap="sm" style={style}>
      {stats.map(({ label, value, color }) => (
        <Row key={label} accessible spread wrap style={styles.line}>
          <AppText variant="small" color="dim" style={styles.lineText}>
            {label}
          </AppText>
          <AppText variant={compact ? 'label' : 'bodyStrong'} color={color} style={styles.lineText}>
            {value}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

/**
 * `stats` are `{ label, value, color }`. `compact` suits values that are words. With large
 * text, each takes a line.
 */
export function StatColumns({ stats, compact = false, style }) {
  if (useIsLargeText()) return <StatLines stats={stats} compact={compact} style={style} />;

  return (
    <View style={[styles.row, style]}>
      {stats.map(({ label, value, color }, index) => (
        <View key={label} accessible style={[styles.column, index > 0 && styles.divided]}>
          <AppText
            variant={compact ? 'label' : getValueVariant(value)}
            color={color}
            align="center"
            style={!compact && styles.value}
          >
            {value}
          </AppText>
          <AppText variant="small" color="dim" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, gap: spacing.xxs, paddingHorizontal: spacing.xxs },
  value: { lineHeight: typography.heading.lineHeight },
  divided: { borderLeftColor: colors.border, borderLeftWidth: 1 },
  line: { rowGap: 0 },
  lineText: { flexShrink: 1 },
});
