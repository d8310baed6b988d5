import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { MOTION } from '../../constants/theme';
import { useReducedMotion } from '../../contexts/ReducedMotionContext';

/** A view that fades out and in for as long as it is mounted. */
export function Pulse({ style, ...viewProps }) {
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  const [opacity] = useState(() =>
    phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.4, 1] }),
  );

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: MOTION.pulseDurationMs,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  return <Animated.View style={[style, { opacity }]} {...viewProps} />;
}
