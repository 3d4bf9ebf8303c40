import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { motion } from '../../styles';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of everything tappable: it dims while pressed, and springs unless motion is reduced. */
export function Touchable({ role = 'button', style, ...props }) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function updatePressed(nextIsPressed) {
    setIsPressed(nextIsPressed);
    if (isMotionReduced) return;
    scale.set(withSpring(nextIsPressed ? motion.pressedScale : 1, motion.pressSpring));
  }

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => updatePressed(true)}
      onPressOut={() => updatePressed(false)}
      style={[style, isPressed && styles.pressed, scaleStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: motion.pressedOpacity },
});
