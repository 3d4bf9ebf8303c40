import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ZoomIn } from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { colors, spacing } from '../../styles';
import { GameGlyph, Icon, Logo } from '../ui';

// The drawing's own units. It is scaled to fit.
const WIDTH = 340;
const HEIGHT = 260;
const TILE_SIZE = 48;
const LOGO_SIZE = 116;
const CROWN_SIZE = 40;
const TILE_TOPS = [2, 68, 144, 210];
const TILE_DELAY_MS = 60;
const MIN_SCALE = 0.45;
const GAME_NAMES = [
  'Rocket League',
  'Valorant',
  'League of Legends',
  'Fortnite',
  'Apex Legends',
  'Call of Duty',
  'Marvel Rivals',
  'Overwatch',
];

const LEFT_BRACKET = 'M48 26H70V92H48M48 168H70V234H48M70 59H92V201H70M92 130H170';
const RIGHT_BRACKET = 'M292 26H270V92H292M292 168H270V234H292M270 59H248V201H270M248 130H170';
const WINNING_PATH = 'M48 92H70V59H92V130H170';

function BracketLines() {
  const line = { fill: 'none', strokeLinejoin: 'round' };

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Defs>
        <RadialGradient id="glow">
          <Stop offset="0.2" stopColor={colors.focus} stopOpacity={0.75} />
          <Stop offset="0.55" stopColor={colors.focus} stopOpacity={0.22} />
          <Stop offset="1" stopColor={colors.focus} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={HEIGHT / 2} fill="url(#glow)" />
      <Path
        {...line}
        d={LEFT_BRACKET + RIGHT_BRACKET}
        stroke={colors.accent}
        strokeOpacity={0.35}
        strokeWidth={2}
      />
      <Path {...line} d={WINNING_PATH} stroke={colors.gold} strokeOpacity={0.18} strokeWidth={9} />
      <Path {...line} d={WINNING_PATH} stroke={colors.gold} strokeWidth={3} />
    </Svg>
  );
}

function Drawing({ scale }) {
  return (
    <View style={{ width: WIDTH * scale, height: HEIGHT * scale }}>
      <BracketLines />
      {GAME_NAMES.map((gameName, index) => (
        <Animated.View
          key={gameName}
          entering={FadeIn.delay(index * TILE_DELAY_MS)}
          style={[
            styles.tile,
            index < TILE_TOPS.length ? styles.left : styles.right,
            { top: TILE_TOPS[index % TILE_TOPS.length] * scale },
          ]}
        >
          <GameGlyph gameName={gameName} size={TILE_SIZE * scale} />
        </Animated.View>
      ))}
      <Animated.View
        entering={ZoomIn}
        style={[StyleSheet.absoluteFill, styles.center, { bottom: CROWN_SIZE * scale }]}
      >
        <Icon name="crown" size={CROWN_SIZE * scale} color="gold" />
        <Logo size={LOGO_SIZE * scale} />
      </Animated.View>
    </View>
  );
}

/** Eight games in a bracket that leads to the logo. It fills spare height, and hides without any. */
export function BracketArt() {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const scale = Math.min(width / WIDTH, height / HEIGHT);

  return (
    <View aria-hidden onLayout={(event) => setLayout(event.nativeEvent.layout)} style={styles.area}>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        {scale >= MIN_SCALE && <Drawing scale={scale} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, marginHorizontal: spacing.sm },
  tile: { position: 'absolute' },
  left: { left: 0 },
  right: { right: 0 },
  center: { alignItems: 'center', justifyContent: 'center' },
});
