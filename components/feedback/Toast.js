import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, ICON_SIZES, RADII, SIZES, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const ICONS = {
  success: { name: 'check-circle', color: COLORS.success },
  error: { name: 'alert-circle', color: COLORS.danger },
};

/** A short confirmation at the top of the screen, clear of the actions under the thumb. */
export function Toast({ message, variant }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.toast, { top: insets.top }]}>
      <Icon {...ICONS[variant]} size={ICON_SIZES.sm} />
      <AppText variant="captionStrong" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    minHeight: SIZES.navigationBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.controlSelected,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
