import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles';
import { AppText } from './AppText';

/** `stats` are `{ label, value, color }`. `compact` suits values that are words. */
export function StatColumns({ stats, compact = false, style }) {
  return (
    <View style={[styles.row, style]}>
      {stats.map(({ label, value, color }, index) => (
        <View key={label} accessible style={[styles.column, index > 0 && styles.divided]}>
          <AppText variant={compact ? 'label' : 'heading'} color={color} align="center">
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
  divided: { borderLeftColor: colors.border, borderLeftWidth: 1 },
});
