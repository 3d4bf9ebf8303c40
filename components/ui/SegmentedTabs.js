import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../styles';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

// The tabs share one line.
const MAX_FONT_SCALE = 1.5;

/** `options` are `{ value, label }`. */
export function SegmentedTabs({ options, value, onChange, style }) {
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'muted'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    backgroundColor: colors.row,
    borderRadius: radii.row,
  },
  tab: {
    flex: 1,
    minHeight: sizes.chip + spacing.xxs,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.chip,
  },
  selected: { backgroundColor: colors.selected },
});
