import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { colors, motion, radii } from '../../styles';
import { GameBanner } from '../ui';

export const CLIP_ASPECT_RATIO = 16 / 9;

/** The clip's thumbnail, or its game's art, under `children`. */
export function ClipArt({ clip, dimmed = false, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      <GameBanner gameName={clip.game_name} style={[StyleSheet.absoluteFill, styles.banner]} />
      {Boolean(clip.thumbnail_url) && (
        <Image
          // The signature in the URL changes, and the picture does not.
          source={{ uri: clip.thumbnail_url, cacheKey: clip.thumbnail_url.split('?')[0] }}
          accessibilityLabel=""
          contentFit="cover"
          transition={motion.fadeDurationMs}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[StyleSheet.absoluteFill, dimmed && styles.dimmed]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: CLIP_ASPECT_RATIO,
    borderRadius: radii.row,
    overflow: 'hidden',
  },
  banner: { minHeight: 0 },
  dimmed: { backgroundColor: colors.overlay },
});
