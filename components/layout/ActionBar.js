import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { colors, spacing } from '../../styles';

/** The bar at the bottom of a screen that holds its main action. */
export function ActionBar({ style, ...props }) {
  const paddingBottom = useBottomInset() + spacing.md;
  return <View style={[styles.bar, { paddingBottom }, style]} {...props} />;
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.bar,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
});
