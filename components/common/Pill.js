import { StyleSheet, View } from 'react-native';

import { COLORS, getTintColor, ICON_SIZES, RADII, SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Pulse } from './Pulse';

/** A tinted status label. isLive draws a pulsing dot before it. */
export function Pill({ label, icon, color = COLORS.textSecondary, isLive = false, style }) {
  return (
    <View style={[styles.pill, { backgroundColor: getTintColor(color) }, style]}>
      {isLive && <Pulse style={[styles.dot, { backgroundColor: color }]} />}
      {icon && <Icon name={icon} size={ICON_SIZES.xs} color={color} />}
      <AppText variant="captionStrong" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SPACING.xl,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill },
});
