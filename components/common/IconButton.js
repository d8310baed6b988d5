import { StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES } from '../../constants/theme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

export function IconButton({
  icon,
  iconSize,
  accessibilityLabel,
  onPress,
  isFilled = false,
  isDisabled = false,
  style,
}) {
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled, style]}
    >
      <Icon name={icon} size={iconSize} color={isDisabled ? COLORS.outline : COLORS.text} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  filled: { backgroundColor: COLORS.control },
});
