import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { COLORS, ICON_SIZES, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** The error beside a field, which screen readers announce. Renders nothing without a message. */
export function FieldError({ message }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={ICON_SIZES.sm} color={COLORS.danger} />
      <AppText role="alert" variant="caption" color={COLORS.danger} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  message: { flexShrink: 1 },
});
