import { StyleSheet, View } from 'react-native';

import { radii, tones } from '../../styles';
import { Icon } from './Icon';

/** An icon on a square tinted with its `tone`. */
export function IconTile({ icon, tone = 'accent' }) {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={22} color={tones[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
});
