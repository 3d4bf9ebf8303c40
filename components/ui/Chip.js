import { StyleSheet, View } from 'react-native';

import { colors, DISABLED_OPACITY, fonts, radii, sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;

/**
 * Static without `onPress`. With `selected` it is a checkbox, unless `role` says `radio` or `button`.
 */
export function Chip({
  label,
  icon,
  trailingIcon,
  selected,
  onPress,
  role = selected === undefined ? 'button' : 'checkbox',
  disabled = false,
  style,
  ...props
}) {
  const color = selected ? 'text' : 'muted';
  const Container = onPress ? Touchable : View;
  const pressableProps = onPress && {
    role,
    onPress,
    disabled,
    hitSlop: HIT_SLOP,
    'aria-label': label,
    'aria-checked': role === 'button' ? undefined : selected,
  };

  return (
    <Container
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled, style]}
      {...pressableProps}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color} style={[styles.label, !selected && styles.idleLabel]}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} style={styles.trailing} />}
    </Container>
  );
}

/** An applied filter. */
export function RemovableChip({ label, onRemove }) {
  return (
    <Chip
      role="button"
      label={label}
      aria-label={`Remove ${label}`}
      trailingIcon="close"
      selected
      onPress={onRemove}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.card,
    borderColor: colors.borderStrong,
    borderRadius: radii.chip,
    borderWidth: 1,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.selected },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
  idleLabel: { fontFamily: fonts.medium },
  trailing: { marginRight: -spacing.xxs },
});
