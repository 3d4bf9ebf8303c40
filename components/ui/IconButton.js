import { StyleSheet } from 'react-native';

import { colors, DISABLED_OPACITY, radii, sizes } from '../../styles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is what screen readers announce. `children` are drawn over the icon. */
export function IconButton({
  icon,
  label,
  color = 'text',
  size = 24,
  filled = false,
  disabled = false,
  style,
  children,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, filled && styles.filled, disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  filled: { backgroundColor: colors.primary },
  disabled: { opacity: DISABLED_OPACITY },
});
