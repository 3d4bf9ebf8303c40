import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import iconPaths from '../../assets/iconPaths.json';
import { resolveColor } from '../../styles';

/** `name` is one of the Material Design Icons. Screen readers skip it unless it has a `label`. */
export function Icon({ name, size = 20, color = 'text', label, style }) {
  if (__DEV__ && !(name in iconPaths)) {
    throw new Error(`Icon "${name}" is not in assets/iconPaths.json. Run npm run icons:generate.`);
  }

  // On Android, `accessible` would split the label from the row that holds the icon.
  const accessibilityProps = label
    ? { accessible: Platform.OS === 'ios', role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };
  return (
    <View style={[styles.icon, style]} {...accessibilityProps}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={iconPaths[name]} fill={resolveColor(color)} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { pointerEvents: 'none' },
});
