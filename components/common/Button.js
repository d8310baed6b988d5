import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  COLORS,
  getTintColor,
  ICON_SIZES,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
} from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const LABEL_COLORS = {
  primary: COLORS.textOnAccent,
  secondary: COLORS.text,
  light: COLORS.textOnAccent,
  danger: COLORS.danger,
  dashed: COLORS.primary,
  disabled: COLORS.textSecondary,
};

/**
 * variant is 'primary', 'secondary', 'light', 'danger' or 'dashed'; size is 'large', 'medium' or
 * 'pill'. While isLoading, the button shows a spinner and ignores presses.
 */
export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}) {
  const appearance = isDisabled ? 'disabled' : variant;
  const labelColor = LABEL_COLORS[appearance];

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[appearance], style]}
    >
      {isLoading && <ActivityIndicator color={labelColor} />}
      {icon && !isLoading && <Icon name={icon} size={ICON_SIZES.md} color={labelColor} />}
      <AppText
        variant="bodyStrong"
        color={labelColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },

  large: { minHeight: SIZES.button, paddingHorizontal: SPACING.lg, borderRadius: RADII.control },
  medium: { minHeight: 48, paddingHorizontal: SPACING.sm, borderRadius: RADII.control },
  pill: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg, borderRadius: RADII.pill },

  primary: { backgroundColor: COLORS.primary, boxShadow: SHADOWS.primaryGlow },
  secondary: { backgroundColor: COLORS.control },
  light: { backgroundColor: COLORS.text },
  danger: { backgroundColor: getTintColor(COLORS.danger) },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: COLORS.outline },
  disabled: { backgroundColor: COLORS.control },
});
