import { StyleSheet, View } from 'react-native';

import { colors, gradients, radii, spacing, tones } from '../../styles';
import { Gradient } from './Gradient';
import { Touchable } from './Touchable';

/** `tone` colours the border, and `highlighted` marks the viewer's own entry. */
export function Card({ onPress, tone, highlighted = false, padded = true, style, ...props }) {
  const cardStyle = [
    styles.card,
    padded && styles.padded,
    tone && { borderColor: tones[tone].border },
    highlighted && styles.highlighted,
    style,
  ];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

export function HeroCard({ style, ...props }) {
  return <Gradient colors={gradients.hero} style={[styles.hero, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  padded: { padding: 14, gap: spacing.md },
  highlighted: { backgroundColor: colors.highlight, borderColor: colors.focus },
  hero: {
    padding: 18,
    gap: spacing.md,
    borderColor: colors.heroBorder,
    borderRadius: radii.hero,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
