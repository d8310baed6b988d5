import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { COLORS } from '../../constants/theme';

export function Toggle({ accessibilityLabel, value, onChange, isDisabled = false }) {
  return (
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
      style={styles.toggle}
    />
  );
}

const styles = StyleSheet.create({
  // On iOS the default is flex-start, whatever the row's alignItems.
  toggle: { alignSelf: 'center' },
});
