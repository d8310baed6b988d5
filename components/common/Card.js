import { StyleSheet, View } from 'react-native';

import { applyOpacity, COLORS, RADII, SPACING } from '../../constants/theme';
import { PressableScale } from './PressableScale';

/** isHero adds the orange left edge, accentColor tints the card, and onPress makes it a button. */
export function Card({ isHero = false, accentColor, style, ...containerProps }) {
  const Container = containerProps.onPress ? PressableScale : View;
  const accentStyle = accentColor && {
    borderWidth: 1,
    borderColor: applyOpacity(accentColor, 0.35),
    backgroundColor: applyOpacity(accentColor, 0.1),
  };
  return (
    <Container
      style={[styles.card, isHero && styles.hero, accentStyle, style]}
      {...containerProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
  },
  hero: {
    borderWidth: 1,
    borderColor: COLORS.divider,
    borderLeftWidth: 3,
    borderLeftColor: COLORS.primary,
  },
});
