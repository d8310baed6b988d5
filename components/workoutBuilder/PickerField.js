import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { PressableScale } from '../common/PressableScale';

/** Looks like a TextField, but opens a picker. With onClear, a button labeled clearLabel replaces icon. */
export function PickerField({ label, value, icon, isInvalid, clearLabel, onPress, onClear }) {
  return (
    <View style={[styles.frame, isInvalid && styles.invalid]}>
      <PressableScale
        aria-label={`${label}, ${value}`}
        onPress={() => onPress()}
        style={styles.button}
      >
        <View style={styles.text}>
          <AppText variant="caption" color={COLORS.textSecondary}>
            {label}
          </AppText>
          <AppText numberOfLines={2}>{value}</AppText>
        </View>
        {!onClear && <Icon name={icon} color={COLORS.textSecondary} />}
      </PressableScale>
      {onClear && (
        <IconButton
          icon="close"
          accessibilityLabel={clearLabel}
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: COLORS.outline,
    borderRadius: RADII.control,
    backgroundColor: COLORS.card,
  },
  invalid: { borderColor: COLORS.danger },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  clearButton: { marginRight: SPACING.xs },
});
