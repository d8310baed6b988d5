import { ScrollView, StyleSheet } from 'react-native';

import { COLORS, ICON_SIZES, RADII, SIZES, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';

export function Chip({
  label,
  trailingIcon,
  isSelected = false,
  onPress,
  accessibilityLabel = label,
}) {
  const color = isSelected ? COLORS.textOnAccent : COLORS.text;
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={ICON_SIZES.sm} color={color} />}
    </PressableScale>
  );
}

/** A row of chips that scrolls to the screen's edges when it overflows. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    maxWidth: 200,
    minHeight: SIZES.touchTarget,
    // Four filter chips fit the content width of a 360 pt screen.
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.control,
  },
  selected: { backgroundColor: COLORS.primary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
