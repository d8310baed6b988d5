import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';

/** A large section title, with either a caption or an action at its right. */
export function SectionHeader({ title, caption, actionLabel, actionAccessibilityLabel, onAction }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {caption && (
        <AppText variant="caption" color={COLORS.textSecondary}>
          {caption}
        </AppText>
      )}
      {actionLabel && (
        <TextButton
          label={actionLabel}
          accessibilityLabel={actionAccessibilityLabel}
          onPress={onAction}
        />
      )}
    </View>
  );
}

/** A small upper-case title above a group of rows. */
export function SectionLabel({ title, style }) {
  return (
    <AppText
      role="heading"
      variant="overline"
      color={COLORS.textSecondary}
      style={[styles.label, style]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    marginBottom: -SPACING.md,
  },
  title: { flex: 1 },
  label: { marginTop: SPACING.sm },
});
