import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';

import { COLORS, SPACING } from '../../constants/theme';

/**
 * A switch inside a Pressable that extends its target to 44 pt. Placed directly in a row, the iOS
 * switch would also ignore the row's alignItems.
 */
export function Toggle({ accessibilityLabel, value, onChange, isDisabled = false }) {
  return (
    <Pressable
      accessible={false}
      focusable={false}
      disabled={isDisabled}
      hitSlop={SPACING.sm}
      onPress={() => onChange(!value)}
    >
      <Switch
        // The native switch ignores aria-label.
        accessibilityLabel={accessibilityLabel}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        color={COLORS.text}
        thumbColor={COLORS.text}
        trackColor={{ false: COLORS.outline, true: COLORS.primary }}
        ios_backgroundColor={COLORS.outline}
      />
    </Pressable>
  );
}
