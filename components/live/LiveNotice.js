import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Pill } from '../common/Pill';
import { PressableScale } from '../common/PressableScale';
import { BottomSheet } from '../overlay/BottomSheet';

/** A warning in the court's empty corner, where it moves nothing. A tap explains it. */
export function LiveNotice({ notice: { label, title, message }, onAcknowledge }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  function closeSheet() {
    setIsSheetOpen(false);
    onAcknowledge();
  }

  return (
    <>
      <PressableScale aria-label={label} onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <Pill icon="alert" label={label} color={COLORS.textOnAccent} style={styles.pill} />
      </PressableScale>
      {isSheetOpen && (
        <BottomSheet
          title={title}
          onDismiss={closeSheet}
          footer={<Button label="Got it" variant="secondary" onPress={closeSheet} />}
        >
          <AppText color={COLORS.textSecondary}>{message}</AppText>
        </BottomSheet>
      )}
    </>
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
