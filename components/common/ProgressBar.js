import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { COLORS, MOTION, RADII } from '../../constants/theme';
import { useReducedMotion } from '../../contexts/ReducedMotionContext';

/** A bar filled to value / max. It is decorative: the text beside it states the numbers. */
export function ProgressBar({ value, max, color = COLORS.primary, style }) {
  const isMotionReduced = useReducedMotion();
  const fraction = max > 0 ? Math.min(value / max, 1) : 0;
  const [scaleX] = useState(() => new Animated.Value(fraction));

  useEffect(() => {
    const duration = isMotionReduced ? 0 : MOTION.easeDurationMs;
    Animated.timing(scaleX, { toValue: fraction, duration, useNativeDriver: true }).start();
  }, [fraction, isMotionReduced, scaleX]);

  return (
    <View aria-hidden style={[styles.track, style]}>
      <Animated.View style={[styles.fill, { backgroundColor: color, transform: [{ scaleX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.controlSelected,
  },
  fill: { flex: 1, borderRadius: RADII.pill, transformOrigin: 'left' },
});
