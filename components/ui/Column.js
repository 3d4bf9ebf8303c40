import { View } from 'react-native';

import { spacing } from '../../styles';

/** Lays children out vertically. `gap` is a key of `spacing`. */
export function Column({ gap = 'md', style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, style]} {...props} />;
}
