import { StyleSheet, View } from 'react-native';

import { artOverlays, getGameArt, spacing } from '../../styles';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

const STRIPE_COUNT = 8;

/** A game's glyph on its gradient, sized like a square Avatar. */
export function GameGlyph({ gameName, size = 40, style }) {
  const { gradient, glyph } = getGameArt(gameName);

  return (
    <Gradient
      colors={gradient}
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.26 }, style]}
    >
      <Icon name={glyph} size={size * 0.6} />
    </Gradient>
  );
}

/** A game's striped artwork behind `children`, for tournament cards and clips without a picture. */
export function GameBanner({ gameName, style, children }) {
  const { gradient, glyph } = getGameArt(gameName);

  return (
    <Gradient colors={gradient} style={[styles.banner, style]}>
      <View style={[StyleSheet.absoluteFill, styles.stripes]}>
        {Array.from({ length: STRIPE_COUNT }, (_, index) => (
          <View key={index} style={styles.stripe} />
        ))}
      </View>
      <Icon name={glyph} size={128} color={artOverlays.glyph} style={styles.glyph} />
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  banner: {
    minHeight: 104,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: 14,
    overflow: 'hidden',
  },
  stripes: { flexDirection: 'row', gap: 30, pointerEvents: 'none' },
  stripe: {
    width: 26,
    marginVertical: -40,
    backgroundColor: artOverlays.stripe,
    transform: [{ rotate: '24deg' }],
  },
  glyph: { position: 'absolute', right: -10, top: -8 },
});
