import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { COLORS, ICON_SIZES, RADII, SPACING } from '../../constants/theme';
import { useReducedMotion } from '../../contexts/ReducedMotionContext';
import { AppText } from '../common/AppText';
import { Figure, PercentageFigure } from '../common/Figure';
import { Icon } from '../common/Icon';

const BADGE_SIZE = 72;
const ANIMATION_DURATION_MS = 700;
const RAY_ANGLES = Array.from({ length: 12 }, (_, index) => `${index * 30}deg`);

function CheckBadge({ progress }) {
  const scale = progress.interpolate({ inputRange: [0, 0.6, 1], outputRange: [0.3, 1.15, 1] });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [0, -52] });
  return (
    <View style={styles.badgeFrame}>
      {RAY_ANGLES.map((rotate, index) => (
        <Animated.View
          key={rotate}
          style={[
            styles.ray,
            index % 2 === 1 && styles.shortRay,
            { transform: [{ rotate }, { translateY }] },
          ]}
        />
      ))}
      <Animated.View style={[styles.badge, { transform: [{ scale }] }]}>
        <Icon name="check-bold" size={ICON_SIZES.xl} color={COLORS.textOnAccent} />
      </Animated.View>
    </View>
  );
}

/** Covers the court when a drill or workout is complete. Touches pass through it to the zones. */
export function CompletionOverlay({ completion }) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    if (isMotionReduced) return;
    progress.setValue(0);
    Animated.timing(progress, {
      toValue: 1,
      duration: ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [completion, isMotionReduced, progress]);

  const { title, totals, hint } = completion;
  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0, 1, 1] });
  return (
    <Animated.View style={[styles.overlay, { opacity }]}>
      <View accessible style={styles.card}>
        <CheckBadge progress={progress} />
        <AppText variant="heading">{title}</AppText>
        <View style={styles.result}>
          <Figure value={totals.makes} suffix={`/${totals.attempts}`} size="lg" />
          <PercentageFigure totals={totals} size="lg" color={COLORS.success} />
        </View>
        <AppText
          variant="captionStrong"
          color={COLORS.textSecondary}
          align="center"
          numberOfLines={2}
        >
          {hint}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  card: {
    width: 220,
    alignItems: 'center',
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: COLORS.divider,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.background,
    pointerEvents: 'none',
  },
  badgeFrame: { width: 128, height: 128, alignItems: 'center', justifyContent: 'center' },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.success,
  },
  ray: {
    position: 'absolute',
    width: SPACING.xs,
    height: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.success,
  },
  shortRay: { height: 6, backgroundColor: COLORS.primary },
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
});
