import { StyleSheet } from 'react-native';

import { COLORS, SIZES } from '../../constants/theme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

export function TextButton({ label, onPress, color = COLORS.primary, accessibilityLabel = label }) {
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
