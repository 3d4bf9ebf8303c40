import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { View } from 'react-native';

export default function MaterialCommunityIcons({ name, size, color, ...props }) {
  if (!(name in glyphMap)) throw new Error(`name is not a MaterialCommunityIcons glyph: ${name}`);
  return <View testID={`icon-${name}`} {...props} />;
}
