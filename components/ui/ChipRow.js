import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../styles';

/** One line of chips that scrolls sideways. It extends through its parent's gutter. */
export function ChipRow({ style, ...props }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs,
  },
  // The vertical padding leaves room for the chips' hitSlop.
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
