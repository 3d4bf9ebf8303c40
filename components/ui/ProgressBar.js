import { StyleSheet, View } from 'react-native';

import { colors, radii, resolveColor } from '../../styles';

/** `progress` runs from 0 to 1. `label` is what screen readers announce. */
export function ProgressBar({ progress, label, color = 'register', style }) {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: resolveColor(color) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, backgroundColor: colors.track, borderRadius: radii.round },
  fill: { height: '100%', borderRadius: radii.round },
});
