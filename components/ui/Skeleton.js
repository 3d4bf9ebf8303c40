import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, sizes, spacing } from '../../styles';
import { Card } from './Card';
import { Column } from './Column';
import { Row } from './Row';

const PULSE_DURATION_MS = 800;
const MIN_HEIGHT_WITH_BODY = 100;

/** One pulsing block that stands for content of the same shape. */
export function Skeleton({ width = '100%', height = 14, radius = radii.badge, style }) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      testID="skeleton"
      style={[styles.block, { width, height, borderRadius: radius }, style, pulseStyle]}
    />
  );
}

/** Announces its Skeleton children as one "Loading" element. */
export function SkeletonGroup({ gap = 'md', ...props }) {
  return <Column accessible role="progressbar" aria-label="Loading" gap={gap} {...props} />;
}

function SkeletonTitle() {
  return (
    <Row gap="md">
      <Skeleton width={40} height={40} radius={radii.round} />
      <View style={styles.lines}>
        <Skeleton width="55%" />
        <Skeleton width="80%" height={10} />
      </View>
    </Row>
  );
}

export function SkeletonRows({ count = 6 }) {
  return (
    <SkeletonGroup gap="sm">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonTitle />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function SkeletonCards({ count = 3, height = 140 }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={{ height }}>
          <SkeletonTitle />
          {height >= MIN_HEIGHT_WITH_BODY && <Skeleton style={styles.body} />}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** Stands for the labels and inputs of a form. */
export function SkeletonFields({ count = 4 }) {
  return (
    <SkeletonGroup gap="lg">
      {Array.from({ length: count }, (_, index) => (
        <Column key={index} gap="sm">
          <Skeleton width="30%" />
          <Skeleton height={sizes.control} radius={radii.chip} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.raised },
  body: { flexGrow: 1 },
  lines: { flex: 1, gap: spacing.sm },
});
