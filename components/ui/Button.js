import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useSingleFlight } from '../../hooks/useSingleFlight';
import { colors, DISABLED_OPACITY, radii, sizes, spacing, tones } from '../../styles';
import { playImpactHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: colors.primary, color: colors.text, hasHaptic: true },
  register: { background: colors.register, color: colors.page, hasHaptic: true },
  selected: { background: colors.selected, color: colors.text },
  secondary: { background: colors.raised, color: colors.text, border: colors.border },
  danger: {
    background: tones.danger.background,
    color: colors.error,
    border: tones.danger.border,
    hasHaptic: true,
  },
  text: { background: colors.transparent, color: colors.accent },
};

/** When `onPress` returns a promise, the button shows a spinner and ignores taps until it settles. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = variant === 'text',
  loading = false,
  disabled = false,
  style,
  ...props
}) {
  const { background, color, border = colors.transparent, hasHaptic } = VARIANTS[variant];
  const { run, isRunning } = useSingleFlight(() => {
    if (hasHaptic) playImpactHaptic();
    return onPress?.();
  });
  const isBusy = loading || isRunning;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => {
        run();
      }}
      style={[
        styles.button,
        { backgroundColor: background, borderColor: border },
        compact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} color={color} />}
        {Boolean(label) && (
          <AppText variant="bodyStrong" color={color} align="center" style={styles.label}>
            {label}
          </AppText>
        )}
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
