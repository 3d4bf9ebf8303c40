import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY, sizes, spacing } from '../../styles';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function Checkbox({ label, checked, onChange, disabled = false, style }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!checked);
      }}
      style={[styles.checkbox, disabled && styles.disabled, style]}
    >
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={checked ? 'accent' : 'dim'}
      />
      <AppText color="muted" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flex: 1 },
});
