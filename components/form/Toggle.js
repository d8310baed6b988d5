import { Switch } from 'react-native-paper';

import { COLORS } from '../../constants/theme';

export function Toggle({ accessibilityLabel, value, onChange, isDisabled = false }) {
  return (
    <Switch
      aria-label={accessibilityLabel}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      color={COLORS.text}
      thumbColor={COLORS.text}
      trackColor={{ false: COLORS.outline, true: COLORS.primary }}
      ios_backgroundColor={COLORS.outline}
    />
  );
}
