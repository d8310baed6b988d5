import { useState } from 'react';
import { Animated, Pressable } from 'react-native';

import { MOTION } from '../../constants/theme';
import { useReducedMotion } from '../../contexts/ReducedMotionContext';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;

/** The base of every control: a button that dims and shrinks while it is pressed. */
export function PressableScale({ style, ...pressableProps }) {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const [opacity] = useState(() =>
    scale.interpolate({ inputRange: [MOTION.pressScale, 1], outputRange: [PRESSED_OPACITY, 1] }),
  );

  function animateScale(toValue) {
    Animated.timing(scale, {
      toValue,
      duration: MOTION.pressDurationMs,
      useNativeDriver: true,
    }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animateScale(MOTION.pressScale)}
      onPressOut={() => animateScale(1)}
      style={[style, { opacity }, !isMotionReduced && { transform: [{ scale }] }]}
      {...pressableProps}
    />
  );
}
