import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Pill } from '../common/Pill';
import { PressableScale } from '../common/PressableScale';
import { BottomSheet } from '../overlay/BottomSheet';

/** A warning in the court's empty corner, where it moves nothing. */
export function LiveNotice({ notice: { label, title }, onPress }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <PressableScale aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Pill icon="alert" label={label} color={COLORS.textOnAccent} style={styles.pill} />
    </PressableScale>
  );
}

export function LiveNoticeSheet({ notice: { title, message }, onDismiss }) {
  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label="Got it" variant="secondary" onPress={onDismiss} />}
    >
      <AppText color={COLORS.textSecondary}>{message}</AppText>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: 0,
    justifyContent: 'center',
    height: SIZES.touchTarget,
  },
  pill: { backgroundColor: COLORS.warning },
});
