import { StyleSheet, View } from 'react-native';

import { colors, spacing, typography } from '../../styles';
import { AppText } from './AppText';

/** `stats` are `{ label, value, color, variant }`. `compact` suits values that are words. */
export function StatColumns({ stats, compact = false, style }) {
  return (
    <View style={[styles.row, style]}>
      {stats.map(({ label, value, color, variant = 'heading' }, index) => (
        <View key={label} accessible style={[styles.column, index > 0 && styles.divided]}>
          <AppText
            variant={compact ? 'label' : variant}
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
});
