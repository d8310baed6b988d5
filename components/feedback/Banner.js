import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { COLORS, getTintColor, ICON_SIZES, RADII, SIZES, SPACING } from '../../constants/theme';
import { preventOrphan } from '../../utils/lineBreaks';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TextButton } from '../common/TextButton';

const VARIANTS = {
  offline: { icon: 'cloud-off-outline', color: COLORS.warning },
  warning: { icon: 'alert-outline', color: COLORS.warning },
  error: { icon: 'alert-circle-outline', color: COLORS.danger },
  info: { icon: 'information-outline', color: COLORS.assigned },
};

/** An inline message, which screen readers announce. variant is 'offline', 'warning', 'error' or 'info'. */
export function Banner({ variant, message, actionLabel, onAction, style }) {
  const { icon, color } = VARIANTS[variant];
  const navigation = useNavigation();

  useEffect(() => {
    // Other tabs and covered screens stay mounted, and show their banners at the same moment.
    if (navigation.isFocused()) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);

  return (
    <View style={[styles.banner, style]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: getTintColor(color) }]} />
      <Icon name={icon} size={ICON_SIZES.sm} color={color} />
      <AppText role="alert" variant="captionStrong" color={color} style={styles.message}>
        {preventOrphan(message)}
      </AppText>
      {actionLabel && <TextButton label={actionLabel} color={COLORS.text} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    overflow: 'hidden',
    // The tint is translucent, and Home's court lines must not show through the message.
    backgroundColor: COLORS.background,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
});
