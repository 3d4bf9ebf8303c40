import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '../../styles';
import { formatDay } from '../../utils/dates';
import { playSelectionHaptic } from '../../utils/haptics';
import { formatNumber } from '../../utils/numbers';

const HEIGHT = 92;
// Leaves room for the marker at the edges.
const INSET = 8;
// Keeps a loss of 5 points from filling the whole height.
const MIN_SCORE_SPAN = 60;
const GRID_LINE_FRACTIONS = [1 / 3, 2 / 3, 1];
const SCRUB_DISTANCE = 8;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function getCoordinates(points, width) {
  const scores = points.map((point) => point.score);
  const [lowest, highest] = [Math.min(...scores), Math.max(...scores)];
  const span = Math.max(highest - lowest, MIN_SCORE_SPAN);
  const top = (lowest + highest + span) / 2;
  return scores.map((score, index) => ({
    x: (index / (points.length - 1)) * (width - INSET),
    y: INSET + ((top - score) / span) * (HEIGHT - 3 * INSET),
  }));
}

function Plot({ points, width, selectedIndex }) {
  const gradientId = useId();
  const coordinates = getCoordinates(points, width);
  const linePath = `M${coordinates.map(({ x, y }) => `${x},${y}`).join('L')}`;
  const marker = coordinates.at(selectedIndex ?? -1);

  return (
    <Svg width={width} height={HEIGHT} style={styles.plot}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.focus} stopOpacity={0.45} />
          <Stop offset="1" stopColor={colors.focus} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {GRID_LINE_FRACTIONS.map((fraction) => {
        const y = fraction * (HEIGHT - 1);
        return <Line key={fraction} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />;
      })}
      <Path d={`${linePath}V${HEIGHT}H0Z`} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {selectedIndex !== null && (
        <Line x1={marker.x} x2={marker.x} y1={0} y2={HEIGHT} stroke={colors.dim} />
      )}
      <Circle
        cx={Math.max(marker.x, INSET)}
        cy={marker.y}
        r={5}
        fill={colors.text}
        stroke={colors.focus}
        strokeWidth={3}
      />
    </Svg>
  );
}

/**
 * Draws two or more `points` (`{ date, score }`). Dragging sideways, or a screen reader's adjust
 * gesture, calls `onSelect(index)`. Lifting the finger calls `onSelect(null)`.
 */
export function ScoreChart({ points, selectedIndex, onSelect }) {
  const [width, setWidth] = useState(0);
  const lastIndex = points.length - 1;
  const currentIndex = selectedIndex ?? lastIndex;
  const { date, score } = points[currentIndex];

  function selectIndex(index) {
    const nextIndex = Math.min(Math.max(index, 0), lastIndex);
    if (nextIndex === selectedIndex) return;
    playSelectionHaptic();
    onSelect(nextIndex);
  }

  const scrubGesture = Gesture.Pan()
    .withTestId('score-chart-scrub')
    .runOnJS(true)
    .activeOffsetX([-SCRUB_DISTANCE, SCRUB_DISTANCE])
    .failOffsetY([-SCRUB_DISTANCE, SCRUB_DISTANCE])
    .onUpdate(({ x }) => selectIndex(Math.round((x / (width - INSET)) * lastIndex)))
    .onFinalize(() => onSelect(null));

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label="Score history"
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={currentIndex}
        aria-valuetext={`${formatDay(date)}: ${formatNumber(score)}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(currentIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && <Plot points={points} width={width} selectedIndex={selectedIndex} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  plot: { position: 'absolute' },
});
