import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';

/** Lays children out horizontally, centred. `gap` is a key of `spacing`. */
export function Row({ gap = 'sm', wrap = false, spread = false, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
