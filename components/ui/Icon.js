import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { resolveColor } from '../../styles';

/** Screen readers skip the icon unless it has a `label`. */
export function Icon({ name, size = 20, color = 'text', label, style }) {
  const accessibilityProps = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={resolveColor(color)}
      style={style}
      {...accessibilityProps}
    />
  );
}
